import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { checkAsking, checkLine } from '@domain/share/limits';
import { dataMoved } from '@domain/share/story';
import { useMembership } from '../../../hooks/useFamily';
import { formatLine } from '../../../i18n/format';
import { go } from '../../../navigation/go';
import { useDraft } from '../draft';
import { formatGB } from '../formatShare';
import { giveFrom } from '../giveFrom';
import { useMostToSpare } from '../useMostToSpare';
import { useOwnLines } from '../useOwnLines';
import { usePeople } from '../usePeople';
import { useRecentTransfers } from '../useRecentTransfers';
import { useSharing } from '../useSharing';

/** The quickest way for a line to get shared data: from its holder's other lines, or from whoever last gave. */
export function useFirstWayOut(line: Product) {
  const { t } = useTranslation('share');
  const { rules, otherOf } = useSharing();
  const { lineOf } = useOwnLines();
  const personOf = usePeople();
  const holderLine = useMembership()?.holderLine;
  const richest = useMostToSpare()(line.number);
  const gifts = useRecentTransfers().data?.filter(
    one =>
      one.line === line.number && one.role === 'receiver' && dataMoved(one),
  );

  if (checkLine(line, rules)) {
    return null;
  }
  if (richest) {
    return {
      label: t('low.move', { name: formatLine(richest) }),
      take: () => giveFrom(richest, line.number),
    };
  }
  const giver = [
    ...(gifts ?? []),
    ...(holderLine && otherOf(holderLine).isInAccount
      ? [{ otherNumber: holderLine, otherInitials: '', amountGB: 1 }]
      : []),
  ].find(
    ({ otherNumber, amountGB }) =>
      !lineOf(otherNumber) &&
      !checkAsking(line, otherOf(otherNumber), amountGB, rules),
  );
  if (!giver) {
    return {
      label: t('askInstead'),
      take: () => go('Share', { mode: 'request' }),
    };
  }
  const { otherNumber, otherInitials, amountGB: gb } = giver;
  return {
    label: t('low.ask', { name: personOf(giver).label, amount: formatGB(gb) }),
    take() {
      useDraft.save({
        draft: {
          kind: 'request',
          line: line.number,
          otherNumber,
          otherInitials,
          gb,
        },
      });
      go('ShareReview');
    },
  };
}
