import { tidy } from '../text';

/** Whole GB as people type them ("2", "2 GB", "2,0"), or null. */
export function parseWholeGB(input: string): number | null {
  const digits = /^0*([1-9]\d{0,5})(?:[.,]00?)? ?(?:gb|gigas?)?$/i.exec(
    tidy(input),
  )?.[1];
  return digits ? Number(digits) : null;
}
