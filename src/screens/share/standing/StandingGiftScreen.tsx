import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { NoProduct } from '../../../components/NoProduct';
import { Screen } from '../../../components/Screen';
import type { ScreenProps } from '../../../navigation/params';
import { useMostToSpare } from '../useMostToSpare';
import { useOwnLines } from '../useOwnLines';
import { StandingGiftForm } from './StandingGiftForm';
import type { Beginning } from './useStandingForm';
import { useStandingGifts } from './useStandingGifts';

export function StandingGiftScreen({ route }: ScreenProps<'StandingGift'>) {
  const { t } = useTranslation('standing');
  const { id, to } = route.params ?? {};
  const { live, lines, selected } = useOwnLines();
  const stored = useStandingGifts().find(gift => gift.id === id);
  const giver = useMostToSpare()(to) ?? lines.find(line => line.number !== to);
  const from = to ? giver : selected;
  // Held, so that ending the gift does not take the form away before it closes.
  const beginning = useRef<Beginning>(undefined);
  beginning.current ??= id
    ? stored
    : from && { line: from.number, to, when: to ? 'when_low' : 'each_cycle' };

  return beginning.current ? (
    <StandingGiftForm beginning={beginning.current} />
  ) : (
    <Screen title={t('one')}>
      {selected ? (
        <EmptyState icon="calendar" title={t('gone')} />
      ) : (
        <NoProduct live={live} wanted="mobile" />
      )}
    </Screen>
  );
}
