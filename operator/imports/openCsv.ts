import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { OperatorError } from '../OperatorError';
import {
  bestHeaders,
  MOST_COLUMNS,
  MOST_TITLE_ROWS,
  type Table,
  type Wanted,
} from './Table';

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_ROW_CHARACTERS = 100_000;

type Pieces = AsyncIterable<string> | Iterable<string>;

async function startOf(pieces: Pieces) {
  let start = '';
  for await (const piece of pieces) {
    start += piece;
    if (start.length > MOST_ROW_CHARACTERS) {
      break;
    }
  }
  return start.slice(0, MOST_ROW_CHARACTERS);
}

async function* after(characters: number, pieces: Pieces) {
  let left = characters;
  for await (const piece of pieces) {
    yield piece.slice(left);
    left = Math.max(0, left - piece.length);
  }
}

/** The parser keeps a quote that it could not pair up, along with the rows that followed it. */
const swallowedRows = (cell: string) => /^".*[\r\n]/.test(cell);

async function* parseRows(text: Pieces, delimiter: string, headerRow: number) {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    ignore_last_delimiters: MOST_COLUMNS + 1,
    max_record_size: MOST_ROW_CHARACTERS,
  });
  pipeline(text, parser, () => {});
  const unreadable = (row: number) =>
    new OperatorError(
      `row ${row}: has a quote that is never closed, or over ${MOST_ROW_CHARACTERS} characters\nNothing was imported.`,
    );
  let row = headerRow;
  try {
    for await (const cells of parser as AsyncIterable<string[]>) {
      if (cells.some(swallowedRows)) {
        throw unreadable(row);
      }
      row++;
      yield cells;
    }
  } catch (error) {
    throw error instanceof CsvError
      ? unreadable(headerRow + parser.info.records)
      : error;
  }
}

/** Finds the line that names most columns, below any title, and what separates them. */
export async function openCsv(
  text: () => Pieces,
  bytes: number,
  wanted: Wanted,
): Promise<Table> {
  const start = await startOf(text());
  const lines = [...start.matchAll(/.*(?:\r\n?|\n|$)/g)];
  const { offset, delimiter, headerRow } = bestHeaders(
    lines.slice(0, MOST_TITLE_ROWS + 1).flatMap((line, at) =>
      DELIMITERS.map(mark => ({
        header: line[0].split(mark, MOST_COLUMNS),
        headerRow: at + 1,
        offset: line.index,
        delimiter: mark,
      })),
    ),
    wanted,
  ).best;

  async function open() {
    const rows = parseRows(after(offset, text()), delimiter, headerRow);
    return { header: (await rows.next()).value ?? [], rows };
  }
  const first = await open();
  await first.rows.return();
  return {
    header: first.header,
    headerRow,
    hasSemicolons: delimiter === ';',
    rowCount: (lines.length * bytes) / start.length,
    async *rows() {
      yield* (await open()).rows;
    },
  };
}
