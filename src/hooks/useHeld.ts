import { useEffect, useState } from 'react';

/** True once `condition` has held for `forMs`. */
export function useHeld(condition: boolean, forMs: number) {
  const [held, setHeld] = useState(false);
  useEffect(() => {
    if (condition) {
      const timer = setTimeout(() => setHeld(true), forMs);
      return () => {
        clearTimeout(timer);
        setHeld(false);
      };
    }
  }, [condition, forMs]);
  return condition && held;
}
