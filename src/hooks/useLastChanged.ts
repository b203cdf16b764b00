import { useMemo } from 'react';

/** Plain data that is rebuilt on each render, as one object for as long as it says the same. */
export function useLastChanged<T>(value: T | undefined) {
  const text = JSON.stringify(value);
  return useMemo(() => (text ? (JSON.parse(text) as T) : undefined), [text]);
}
