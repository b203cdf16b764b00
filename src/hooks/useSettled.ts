import { useEffect, useState } from 'react';

/** `value`, once it has stayed the same for `forMs`: for a search that costs reads. */
export function useSettled<T>(value: T, forMs = 250) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), forMs);
    return () => clearTimeout(timer);
  }, [value, forMs]);
  return settled;
}
