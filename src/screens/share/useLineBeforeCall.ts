import { useRef } from 'react';
import { useProducts } from '../../hooks/useAccount';

/**
 * A line, held still while a call is under way. Its listener can report the
 * commit before the reply arrives, and a preview would then subtract twice.
 */
export function useLineBeforeCall(number: string | undefined, busy: boolean) {
  const line = useProducts().data?.find(product => product.number === number);
  const held = useRef(line);
  if (!busy) {
    held.current = line;
  }
  return held.current;
}
