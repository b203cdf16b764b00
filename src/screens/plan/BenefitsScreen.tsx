import { useTranslation } from 'react-i18next';
import { byUrgency, hasExpired } from '@domain/plan/benefits';
import { benefits } from '@domain/plan/collections';
import { EmptyState } from '../../components/EmptyState';
import { LiveList } from '../../components/LiveList';
import { Screen } from '../../components/Screen';
import { useLiveList } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { BenefitCard } from './BenefitCard';

export function BenefitsScreen() {
  const { t } = useTranslation('plan');
  const nowMs = useNow();
  const live = useLiveList(benefits(), { keep: true });
  return (
    <Screen title={t('benefits.title')} scroll={false}>
      <LiveList
        live={{ ...live, data: live.data && byUrgency(live.data, nowMs) }}
        keyOf={benefit => benefit.id}
        renderItem={benefit => (
          <BenefitCard benefit={benefit} expired={hasExpired(benefit, nowMs)} />
        )}
        empty={
          <EmptyState
            icon="award"
            title={t('benefits.empty')}
            hint={t('benefits.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
