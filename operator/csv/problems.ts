import { OperatorError } from '../OperatorError';

const MOST_SHOWN = 1000;

export interface Problem {
  /** As a spreadsheet numbers it. */
  row: number;
  column: string;
  cause: string;
}

/** Refuses a file that has any problem. Call it before the first write. */
export function refuseProblems(problems: readonly Problem[]) {
  if (problems.length === 0) {
    return;
  }
  const lines = problems
    .toSorted((a, b) => a.row - b.row)
    .slice(0, MOST_SHOWN)
    .map(({ row, column, cause }) => `row ${row}, column ${column}: ${cause}`);
  if (problems.length > MOST_SHOWN) {
    lines.push(`and ${problems.length - MOST_SHOWN} more`);
  }
  throw new OperatorError([...lines, 'Nothing was imported.'].join('\n'));
}
