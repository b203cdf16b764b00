import { useTranslation } from 'react-i18next';
import { isMobile } from '@domain/line/product';
import { useSelectedProduct } from '../../hooks/useAccount';

/** The mobile lines that the customer can share from. */
export function useOwnLines() {
  const { t } = useTranslation('share');
  const { live, choices: lines, product } = useSelectedProduct(isMobile);
  const lineOf = (number: string | undefined) =>
    lines.find(line => line.number === number);
  return {
    live,
    lines,
    selected: product,
    lineOf,
    /** Tells a line from the customer's others in little room. Empty when there are no others. */
    noteOf: (number: string) =>
      lines.length > 1
        ? (lineOf(number)?.name ?? t('onLine', { digits: number.slice(-4) }))
        : '',
  };
}
