import type { Verdict } from '@domain/imports/verdict';
import { dayOf } from '@domain/time';
import type { Check, Run } from '../../functions/src/imports/Import';
import { OperatorError } from '../OperatorError';
import { printNote, trackProgress } from '../output';
import { columnOf } from './columns';
import type { Source } from './openTable';
import {
  readRecords,
  type Layout,
  type ReadOptions,
  type Row,
} from './readRecords';
import { RowList } from './RowList';
import type { Spool } from './Spool';

const MOST_ROWS_TOGETHER = 100_000;

export interface FileOptions extends ReadOptions {
  dryRun?: boolean;
}

interface FileKind<R, Outcome extends string, Whole> extends Layout<R> {
  /** What each part of the file must know of the others. */
  survey?(all: Iterable<R>): Whole;
  check?: Check<R>;
  apply(records: R[], run: Run, whole?: Whole): Promise<Verdict<Outcome>[]>;
  /** What the result counts, in order. */
  outcomes: readonly Outcome[];
}

function* recordsOf<R>(spool: Spool<Row<R>>) {
  for (const part of spool.parts()) {
    for (const [, record] of part) {
      yield record;
    }
  }
}

function inFileOrder<R>(part: Iterable<Row<R>>) {
  const rows: Row<R>[] = [];
  for (const row of part) {
    if (rows.push(row) > MOST_ROWS_TOGETHER) {
      throw new OperatorError(
        `About ${MOST_ROWS_TOGETHER} rows or more are for one number or holder: split the file.`,
      );
    }
  }
  return rows.sort(([a], [b]) => a - b);
}

/** Makes the function that imports a kind of file. It rehearses first, so as to write nothing if a row is bad. */
export function fileImport<R extends object, Outcome extends string, Whole>(
  kind: FileKind<R, Outcome, Whole>,
) {
  async function goThrough(
    spool: Spool<Row<R>>,
    decide: (
      records: R[],
      run: Run,
    ) => Promise<(Verdict<Outcome> | undefined)[]>,
    run: Run,
  ) {
    const counts = Object.fromEntries(
      kind.outcomes.map(outcome => [outcome, 0]),
    ) as Record<Outcome, number>;
    const refusals = new RowList();
    const changes = new RowList();
    const notes = new RowList();
    const advance = trackProgress(
      run.isRehearsal ? 'rows checked' : 'rows imported',
      spool.count,
    );
    for (const part of spool.parts()) {
      const rows = inFileOrder(part);
      const records = rows.map(([, record]) => record);
      const verdicts = await decide(records, run);
      verdicts.forEach((verdict, at) => {
        if (!verdict) {
          return;
        }
        const [row, record] = rows[at]!;
        if (verdict.status === 'refused') {
          const about = run.isRehearsal ? '' : ` (${kind.thingOf(record)})`;
          refusals.add(row, columnOf(verdict.field), verdict.cause + about);
          return;
        }
        counts[verdict.outcome]++;
        if (verdict.status === 'recorded') {
          changes.add(row, null, `${kind.thingOf(record)}: ${verdict.outcome}`);
        }
        if (verdict.note) {
          notes.add(row, null, verdict.note);
        }
      });
      advance(rows.length);
    }
    return { counts, refusals, changes, notes };
  }

  return async (source: Source, nowMs: number, options: FileOptions = {}) => {
    const spool = await readRecords(source, kind, dayOf(nowMs), options);
    try {
      const whole = kind.survey?.(recordsOf(spool));
      const apply = (records: R[], run: Run) => kind.apply(records, run, whole);
      const check = options.dryRun ? undefined : kind.check;
      const rehearsal = await goThrough(spool, check ?? apply, {
        nowMs,
        isRehearsal: true,
      });
      rehearsal.refusals.refuse();
      const hasWork = check || rehearsal.changes.count > 0;
      const { counts, refusals, changes, notes } =
        hasWork && !options.dryRun
          ? await goThrough(spool, apply, { nowMs })
          : rehearsal;
      for (const list of options.dryRun ? [changes, notes] : [notes]) {
        if (list.count > 0) {
          printNote(`${list}`);
        }
      }
      refusals.refuse(
        'Every other row was imported. Import the same file again to finish.',
      );
      return counts;
    } finally {
      spool.close();
    }
  };
}
