import { StandingGiftCard } from '../standing/StandingGiftCard';
import { monthlyTo } from '../standing/useStandingGifts';
import { useOwnLines } from '../useOwnLines';

/** The monthly gift between a transfer's two lines, if there is one. */
export function Repeats({ line, to }: { line: string; to: string }) {
  const own = useOwnLines().lineOf(line);
  const gift = own && monthlyTo(own, to);
  return gift && <StandingGiftCard gift={gift} />;
}
