import { sizeOf, streamText } from '../readText';
import { openCsv } from './openCsv';
import type { Table, Wanted } from './Table';

const MOST_CSV_MB = 500;
/** A workbook is compressed, and is read whole. */
const MOST_WORKBOOK_MB = 10;

/** A CSV file's text, or where a file is. */
export type Source = string | { path: string };

export async function openTable(
  source: Source,
  wanted: Wanted,
): Promise<Table> {
  if (typeof source === 'string') {
    return openCsv(() => [source], source.length, wanted);
  }
  const { path } = source;
  if (/\.(xls[xmb]?|ods)$/i.test(path)) {
    await sizeOf(path, MOST_WORKBOOK_MB);
    const { openWorkbook } = await import('./openWorkbook');
    return openWorkbook(path, wanted);
  }
  const bytes = await sizeOf(path, MOST_CSV_MB);
  return openCsv(() => streamText(path), bytes, wanted);
}
