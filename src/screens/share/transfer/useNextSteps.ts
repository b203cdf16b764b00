import { useTranslation } from 'react-i18next';
import { dataMoved, ownerBeganIt } from '@domain/share/story';
import type { Transfer } from '@domain/share/transfer';
import { brand } from '../../../config/brand';
import { selectProduct } from '../../../hooks/useAccount';
import { go } from '../../../navigation/go';
import { shareMessage } from '../../../services/shareSheet';
import { webOrigin } from '../../../services/webOrigin';
import { formatGB } from '../formatShare';

export function useNextSteps(transfer: Transfer) {
  const { t } = useTranslation('share');
  const { kind, role, line, otherNumber: to, amountGB, requestedGB } = transfer;
  const mode = ownerBeganIt(transfer) ? kind : 'send';
  const repeats =
    ownerBeganIt(transfer) || (role === 'giver' && dataMoved(transfer));
  const gb = (mode === 'request' && requestedGB) || amountGB;
  return {
    againLabel: t(`again.${repeats ? mode : 'back'}`),
    again() {
      selectProduct(line);
      go('Share', { mode, to, gb: String(gb) });
    },
    letThemKnow() {
      const amount = formatGB(amountGB);
      const link = `${webOrigin}/share/transfer/${transfer.id}?role=giver`;
      const text = t('request.message', { amount, brand: brand.name, link });
      shareMessage({ text, to });
    },
  };
}
