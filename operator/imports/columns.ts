import { isDataUnit, keyOf, wordsOf, type Cell } from '../csv/cells';
import { SPANISH_COLUMNS } from '../csv/spanish';
import { OperatorError } from '../OperatorError';
import { printNote, quoted } from '../output';
import { RowList } from './RowList';
import { MOST_COLUMNS, type Table, type Wanted } from './Table';

const MOST_NAMED = 20;

/** One of an import's columns, and where the file has it. */
export interface Column {
  field: string;
  name: string;
  cell: Cell<unknown>;
  index: number;
  /** The file's name for it. */
  heading: string;
  isSpanish: boolean;
}

/** `amountCents` is the column `amount`, and `dueDate` is `due_date`. */
export const columnOf = (field: string) =>
  field
    .replace(/Cents$/, '')
    .replace(/[A-Z]+/g, '_$&')
    .toLowerCase();

/** "Nro. de línea" and "Datos (MB)" give "linea" and "datos". */
const gistOf = (heading: string) =>
  wordsOf(heading)
    .filter(word => !isDataUnit(word) && !/^(del?|en|ars|pesos)$/.test(word))
    .join(' ')
    .replace(/^(n|no|nro|num|numero|fecha) /, '')
    .replaceAll(' ', '') || keyOf(heading);

/**
 * Tells which of a file's columns are an import's.
 *
 * @param renamed By our name for a column, the file's. An empty one leaves it out.
 */
export function columnFinder(
  cells: Record<string, Cell<unknown>>,
  renamed: Record<string, string> = {},
) {
  const names = Object.keys(cells).map(columnOf);
  const unknown = Object.keys(renamed).find(name => !names.includes(name));
  if (unknown !== undefined) {
    throw new OperatorError(
      `--column: ${quoted(unknown)} is not one of ${names.join(', ')}.`,
    );
  }
  const free = names.filter(name => !(name in renamed));
  const spanish = Object.entries(SPANISH_COLUMNS)
    .filter(([name]) => free.includes(name))
    .map(([name, theirs]) => ({ name, gists: theirs.map(gistOf) }));

  /** The lower the rank, the surer the match. */
  function match(heading: string) {
    const [key, gist] = [keyOf(heading), gistOf(heading)];
    const matches = [
      names.find(name => key && key === keyOf(renamed[name] ?? '')),
      free.find(name => key === keyOf(name)),
      free.find(name => gist === gistOf(name)),
      spanish.find(({ gists }) => gists.includes(gist))?.name,
    ];
    const rank = matches.findIndex(Boolean);
    return { name: matches[rank], rank, isSpanish: rank === 3 };
  }

  const wanted: Wanted = {
    names,
    countIn: row =>
      new Set(row.flatMap(heading => match(heading).name ?? [])).size,
  };

  /** The columns that the file has. It throws if one is missing or unclear. */
  function place({ header, headerRow }: Table): Column[] {
    if (header.slice(MOST_COLUMNS).some(keyOf)) {
      throw new OperatorError(`The file has over ${MOST_COLUMNS} columns.`);
    }
    const all = header.map((heading, index) => ({
      ...match(heading),
      heading,
      index,
    }));
    const problems = new RowList();
    const columns = Object.entries(cells).flatMap(([field, cell]) => {
      const name = columnOf(field);
      const [found, next] = all
        .filter(one => one.name === name)
        .sort((a, b) => a.rank - b.rank);
      const advice = `name it with --column ${name}=THEIRS`;
      if (!found && (!cell.isOptional || renamed[name])) {
        problems.add(headerRow, name, `is missing from the header: ${advice}`);
      } else if (found && next?.rank === found.rank) {
        const cause =
          keyOf(found.heading) === keyOf(next.heading)
            ? 'is in the header twice'
            : `could be ${quoted(found.heading)} or ${quoted(next.heading)}: ${advice}`;
        problems.add(headerRow, name, cause);
      }
      return found ? { ...found, field, name, cell } : [];
    });
    problems.refuse();

    const unread = header.filter(
      (heading, at) => keyOf(heading) && !columns.some(one => one.index === at),
    );
    if (unread.length > 0) {
      const named = unread.slice(0, MOST_NAMED).map(quoted).join(', ');
      printNote(
        `Columns that are not imported: ${named}${unread.length > MOST_NAMED ? ', and more' : ''}`,
      );
    }
    return columns;
  }

  return { wanted, place };
}
