import { checkGiving } from '@domain/share/limits';
import { useOwnLines } from './useOwnLines';
import { useSharing } from './useSharing';

/** Gives the function that finds, of the customer's lines, the one that can give a number the most. */
export function useMostToSpare() {
  const { lines } = useOwnLines();
  const { rules, roomOf, otherOf } = useSharing();
  const richestFirst = lines
    .map(line => ({ line, spareGB: roomOf(line).shareableGB }))
    .sort((a, b) => b.spareGB - a.spareGB);
  return (to = '') =>
    richestFirst.find(({ line }) => !checkGiving(line, otherOf(to), 1, rules))
      ?.line;
}
