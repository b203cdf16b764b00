import type { Problem } from './problems';

/** Keeps the first row for each thing. A later one that says otherwise is a problem. */
export function withoutRepeats<Row extends { row: number }>(
  all: readonly Row[],
  thingOf: (row: Row) => string,
) {
  const firsts = new Map<string, Row>();
  const problems: Problem[] = [];
  for (const next of all) {
    const thing = thingOf(next);
    const first = firsts.get(thing) ?? next;
    firsts.set(thing, first);
    for (const column in next) {
      if (column !== 'row' && next[column] !== first[column]) {
        const cause = `differs from row ${first.row}, which is also for ${thing}`;
        problems.push({ row: next.row, column, cause });
      }
    }
  }
  return { rows: [...firsts.values()], problems };
}
