/** Stops waiting for `work` after a time. The work itself goes on. */
export function withinMs<T>(limitMs: number, work: Promise<T>) {
  let timer: NodeJS.Timeout;
  const late = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error('It took too long')), limitMs);
  });
  return Promise.race([work, late]).finally(() => clearTimeout(timer));
}
