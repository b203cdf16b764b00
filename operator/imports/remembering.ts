const MOST_REMEMBERED = 5000;

/** Spares `read` the texts that it has lately seen: a column repeats few dates and amounts. */
export function remembering<T>(read: (text: string) => T) {
  const results = new Map<string, T>();
  return (text: string) => {
    if (!results.has(text)) {
      if (results.size === MOST_REMEMBERED) {
        results.clear();
      }
      results.set(text, read(text));
    }
    return results.get(text) as T;
  };
}
