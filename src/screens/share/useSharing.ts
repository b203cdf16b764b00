import { headroomOf, type Other } from '@domain/share/limits';
import type { Product } from '@domain/line/product';
import { useCarrierSettings } from '../../hooks/useCarrierSettings';
import { useAccountLines } from '../../hooks/useFamily';

/** What the rules of Share GB need to know beside a line. */
export function useSharing() {
  const rules = useCarrierSettings().sharing;
  const inAccount = useAccountLines();
  return {
    rules,
    roomOf: (line: Product) => headroomOf(line, rules),
    otherOf: (number: string): Other => ({
      number,
      isInAccount: inAccount.some(line => line.number === number),
    }),
  };
}
export type Sharing = ReturnType<typeof useSharing>;
