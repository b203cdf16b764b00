import { useTranslation } from 'react-i18next';
import type { StandingGift } from '@domain/line/sharing';
import { runsThisCycle } from '@domain/share/standingRuns';
import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/ListCard';
import { useIsHolder } from '../../../hooks/useAccount';
import { formatDay, formatMoment } from '../../../i18n/format';
import { go } from '../../../navigation/go';
import { formatGB, joinNotes } from '../formatShare';
import { useOwnLines } from '../useOwnLines';
import { usePeople } from '../usePeople';
import { useStopText } from './useStops';

export function StandingGiftCard({ gift }: { gift: StandingGift }) {
  const { t } = useTranslation('standing');
  const { lines, lineOf } = useOwnLines();
  const personOf = usePeople();
  const why = useStopText()(gift);
  const { id, line, to, when, timesACycle, stopped } = gift;
  const [sender, recipient] = [lineOf(line), lineOf(to)];
  const canEdit = useIsHolder() && sender;
  const names = {
    from: personOf({ otherNumber: line }).label,
    to: personOf({ otherNumber: to }).label,
  };
  const detail =
    when === 'each_cycle'
      ? sender && t('next', { day: formatDay(sender.cycle.renewsOn) })
      : recipient &&
        t('runs', { done: runsThisCycle(gift, recipient), count: timesACycle });
  return (
    <ListCard
      icon={when === 'when_low' ? 'battery' : 'calendar'}
      title={t(sender ? 'to' : 'from', names)}
      subtitle={joinNotes(
        t(`when.${when}`),
        detail,
        lines.length > 1 && t(sender ? 'fromLine' : 'toLine', names),
      )}
      value={formatGB(gift.gb)}
      onPress={canEdit ? () => go('StandingGift', { id }) : undefined}
    >
      {stopped && (
        <Banner
          tone="caution"
          text={t('stopped', { when: formatMoment(stopped.atMs), why })}
        />
      )}
    </ListCard>
  );
}
