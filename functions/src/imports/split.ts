/** Runs of items whose sizes add up to `most` at the most. A larger item stands alone. */
export function split<T>(
  items: Iterable<T>,
  most: number,
  sizeOf: (item: T) => number = () => 1,
) {
  const runs: T[][] = [];
  let room = 0;
  for (const item of items) {
    const size = sizeOf(item);
    if (runs.length === 0 || size > room) {
      runs.push([]);
      room = most;
    }
    runs.at(-1)?.push(item);
    room -= size;
  }
  return runs;
}
