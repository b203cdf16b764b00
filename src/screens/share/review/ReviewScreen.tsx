import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { NeedsConnection } from '../../../components/NeedsConnection';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { go } from '../../../navigation/go';
import { useOnline } from '../../../stores/connection';
import { PendingCalls } from '../../home/PendingCalls';
import { formatGB } from '../formatShare';
import { GivingCards } from '../GivingCards';
import { Headline } from '../Headline';
import { useLineBeforeCall } from '../useLineBeforeCall';
import { usePeople } from '../usePeople';
import { AskingCard } from './AskingCard';
import { RepeatOffer } from './RepeatOffer';
import { useConfirm } from './useConfirm';

export function ReviewScreen() {
  const { t } = useTranslation(['share', 'common']);
  const online = useOnline();
  const personOf = usePeople();
  const { draft, confirm, busy, unsure, reason, ...repeat } = useConfirm();
  const line = useLineBeforeCall(draft?.line, busy);

  if (!draft || !line) {
    return (
      <Screen title={t('title')}>
        <PendingCalls />
        <EmptyState icon="repeat" title={t('review.nothing')}>
          <Button label={t('title')} onPress={() => go('Share')} />
        </EmptyState>
      </Screen>
    );
  }

  const { kind, gb } = draft;
  const amount = formatGB(gb);
  return (
    <Screen
      title={t(`review.${kind}.title`)}
      footer={
        <>
          <NeedsConnection />
          {unsure && (
            <Banner tone="caution" text={t('common:pending.unsure')} />
          )}
          {reason && <Banner tone="bad" text={t(`reasons.${reason}`)} />}
          <Button
            label={t(`review.${kind}.confirm`, { amount })}
            busy={busy}
            disabled={!online}
            onPress={() => confirm(draft)}
          />
        </>
      }
    >
      <Headline
        person={personOf(draft)}
        title={amount}
        role={kind === 'send' ? 'giver' : 'receiver'}
      />
      {kind === 'send' ? (
        <GivingCards line={line} gb={gb} />
      ) : (
        <AskingCard line={line} />
      )}
      {kind === 'send' && (
        <RepeatOffer
          line={line}
          to={draft.otherNumber}
          value={repeat.repeats}
          onChange={repeat.setRepeats}
        />
      )}
      <Text variant="caption" color="quiet" align="center">
        {t(`review.${kind}.wayBack`)}
      </Text>
    </Screen>
  );
}
