import { useTranslation } from 'react-i18next';
import type { Transfer } from '@domain/share/transfer';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { selectProduct } from '../../../hooks/useAccount';
import { go } from '../../../navigation/go';
import { useOwnLines } from '../useOwnLines';
import { GiveBack } from './GiveBack';

interface Props {
  transfer: Transfer;
  cause: 'used' | 'time';
  nowMs: number;
}

/** For the sender of a gift that can still be used: why Undo has gone, and what is left to try. */
export function UndoClosed({ transfer, cause, nowMs }: Props) {
  const { t } = useTranslation('share');
  const { lineOf } = useOwnLines();
  const {
    role,
    status,
    returned,
    gift,
    line,
    otherNumber: to,
    amountGB,
  } = transfer;
  const isLive = gift.some(part => part.expiresAtMs > nowMs);
  if (role !== 'giver' || status !== 'done' || returned || !isLive) {
    return null;
  }
  // The holder of both lines need ask nobody.
  const holdsBoth = Boolean(lineOf(to));

  function askBack() {
    selectProduct(line);
    go('Share', { mode: 'request', to, gb: String(amountGB) });
  }

  return (
    <>
      <Banner tone="quiet" text={t(`undoClosed.${cause}`)} />
      {holdsBoth ? (
        <GiveBack
          transfer={{
            ...transfer,
            role: 'receiver',
            line: to,
            otherNumber: line,
          }}
        />
      ) : (
        <Button
          variant="secondary"
          icon="corner-down-left"
          label={t('undoClosed.askBack')}
          onPress={askBack}
        />
      )}
    </>
  );
}
