import type { Schema } from '@domain/collection';
import type { Import } from '../../functions/src/imports/Import';
import type { Cell } from '../csv/cells';
import { refuseProblems, type Problem } from '../csv/problems';
import { readCsv } from '../csv/readCsv';
import { withoutRepeats } from '../csv/withoutRepeats';
import { OperatorError } from '../OperatorError';
import { printNote } from '../output';
import { readText } from '../readText';
import { tally } from '../tally';

/** A file's text, or where the file is. */
export type Source = string | { path: string };

export interface FileOptions {
  dryRun?: boolean;
}

/** How the rows of a file become the records of an import. */
export interface FileKind<R, Outcome extends string> {
  record: Schema<R>;
  /** By the record's field. `amountCents` is the column `amount`, and `dueDate` is `due_date`. */
  cells: { [Field in keyof R]-?: Cell<R[Field]> };
  /** What a row is about, such as "bill 7". Two rows about one thing must agree. */
  thingOf(record: R): string;
  /** Rows with one key reach `apply` together. */
  keyOf(record: R): string;
  apply: Import<R, Outcome>;
  /** What the result counts, in order. */
  outcomes: readonly Outcome[];
}

const columnOf = (field: string) =>
  field
    .replace(/Cents$/, '')
    .replace(/[A-Z]+/g, '_$&')
    .toLowerCase();

/** Makes the function that imports a kind of file. It writes nothing if a row is bad. */
export const fileImport =
  <R extends object, Outcome extends string>(kind: FileKind<R, Outcome>) =>
  async (source: Source, nowMs: number, { dryRun }: FileOptions = {}) => {
    const cells = Object.entries<Cell<unknown>>(kind.cells);
    const invalid: Problem[] = [];
    const parsed = readCsv(
      typeof source === 'string' ? source : await readText(source.path),
      Object.fromEntries(cells.map(([field, cell]) => [columnOf(field), cell])),
    ).flatMap(({ row, ...values }) => {
      const { data, error } = kind.record.safeParse(
        Object.fromEntries(
          cells.map(([field]) => [field, values[columnOf(field)]]),
        ),
      );
      for (const { path, message } of error?.issues ?? []) {
        invalid.push({ row, column: columnOf(`${path[0]}`), cause: message });
      }
      return data ? [{ ...data, row }] : [];
    });
    const { rows, problems } = withoutRepeats(parsed, kind.thingOf);
    const run = async (isRehearsal: boolean) =>
      (await kind.apply(rows, { nowMs, isRehearsal })).map((verdict, at) => ({
        ...verdict,
        row: rows[at]?.row ?? 0,
      }));
    const rehearsed = await run(true);
    refuseProblems([
      ...invalid,
      ...problems,
      ...rehearsed.flatMap(one =>
        one.status === 'refused' ? { ...one, column: columnOf(one.field) } : [],
      ),
    ]);
    const outcomes = (dryRun ? rehearsed : await run(false)).map(verdict => {
      if (verdict.status === 'refused') {
        throw new OperatorError(
          `row ${verdict.row}, column ${columnOf(verdict.field)}: ${verdict.cause}\nImport the same file again to finish.`,
        );
      }
      if (verdict.note) {
        printNote(`row ${verdict.row}: ${verdict.note}`);
      }
      return verdict.outcome;
    });
    return tally(kind.outcomes, outcomes);
  };
