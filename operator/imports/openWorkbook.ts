import { readFile } from 'node:fs/promises';
import { read, type CellObject } from '@e965/xlsx';
import { OperatorError } from '../OperatorError';
import { quoted } from '../output';
import { bestHeaders, MOST_TITLE_ROWS, type Table, type Wanted } from './Table';

/** A cell's value, whatever its format shows, as text that has only one reading. */
function textOf({ t: type, v: value, w: shown }: CellObject = { t: 'z' }) {
  if (type === 'e') {
    return shown ?? '#N/A';
  }
  if (value instanceof Date) {
    return value.toJSON()?.slice(0, 10) ?? '';
  }
  return typeof value === 'number' && !Number.isInteger(value)
    ? value.toFixed(6)
    : `${value ?? ''}`;
}

const textsOf = (row: CellObject[] = []) =>
  Array.from(row, cell => textOf(cell));

async function readSheets(path: string) {
  const bytes = await readFile(path);
  try {
    const { SheetNames, Sheets, Workbook } = read(bytes, {
      dense: true,
      cellDates: true,
      cellHTML: false,
      // For text under a workbook's name, which would be read month first.
      raw: true,
    });
    return SheetNames.filter((_, at) => !Workbook?.Sheets?.[at]?.Hidden).map(
      name => ({ name, cells: Sheets[name]?.['!data'] ?? [] }),
    );
  } catch {
    throw new OperatorError(
      `${path} is damaged or has a password: save it again, or as CSV.`,
    );
  }
}

/** Finds the sheet and the row that name most columns. */
export async function openWorkbook(
  path: string,
  wanted: Wanted,
): Promise<Table> {
  const { best, asGood } = bestHeaders(
    (await readSheets(path)).flatMap(sheet =>
      Array.from(sheet.cells.slice(0, MOST_TITLE_ROWS + 1), (row, at) => ({
        ...sheet,
        header: textsOf(row),
        headerRow: at + 1,
      })),
    ),
    wanted,
  );
  const { name, cells, header, headerRow } = best;
  const rival = asGood.find(other => other.name !== name);
  if (rival) {
    throw new OperatorError(
      `The sheets ${quoted(name)} and ${quoted(rival.name)} both have these columns: hide or remove all but one.`,
    );
  }
  return {
    header,
    headerRow,
    rowCount: cells.length,
    *rows() {
      for (const row of cells.slice(headerRow)) {
        yield textsOf(row);
      }
    },
  };
}
