import { OperatorError } from '../OperatorError';

export const MOST_TITLE_ROWS = 50;
export const MOST_COLUMNS = 1000;

/** A CSV file or a sheet, from its header down. */
export interface Table {
  header: string[];
  /** As a spreadsheet numbers it. */
  headerRow: number;
  hasSemicolons?: boolean;
  /** Roughly. */
  rowCount: number;
  /** Every row below the header, empty ones too. It can be read more than once. */
  rows(): AsyncIterable<string[]> | Iterable<string[]>;
}

/** The columns that an import looks for. */
export interface Wanted {
  names: string[];
  /** How many of them a row names. */
  countIn(row: string[]): number;
}

/** Of the rows that could be the header, those that name the most columns. */
export function bestHeaders<T extends { header: string[] }>(
  candidates: T[],
  wanted: Wanted,
) {
  const counts = candidates.map(({ header }) => wanted.countIn(header));
  const most = Math.max(1, ...counts);
  const [best, ...asGood] = candidates.filter((_, at) => counts[at] === most);
  if (!best) {
    throw new OperatorError(
      `The file has no header row. Its columns are: ${wanted.names.join(', ')}.`,
    );
  }
  return { best, asGood };
}
