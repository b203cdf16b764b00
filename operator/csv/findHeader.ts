import { OperatorError } from '../OperatorError';
import { keyOf } from './cells';

const DELIMITERS = [',', ';', '\t', '|'];
const MOST_TITLE_ROWS = 50;

/** The line that names most of `columns`, below any title, and what separates them. */
export function findHeader(text: string, columns: string[]) {
  const keys = columns.map(keyOf);
  let best = { named: 0, row: 0, offset: 0, delimiter: ',' };
  let row = 0;
  for (const { 0: line, index: offset } of text.matchAll(/.*(\r\n?|\n|$)/g)) {
    if (row++ > MOST_TITLE_ROWS) {
      break;
    }
    for (const delimiter of DELIMITERS) {
      const names = line.split(delimiter).map(keyOf);
      const named = keys.filter(key => names.includes(key)).length;
      if (named > best.named) {
        best = { named, row, offset, delimiter };
      }
    }
  }
  if (best.named === 0) {
    throw new OperatorError(
      `The file has no header row. Its columns are: ${columns.join(', ')}.`,
    );
  }
  return best;
}
