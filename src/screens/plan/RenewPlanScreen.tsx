import { useTranslation } from 'react-i18next';
import { planStateOf } from '@domain/line/cycle';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NoProduct } from '../../components/NoProduct';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useSelectedProduct } from '../../hooks/useAccount';
import { formatDay } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/params';
import { useLeave } from '../../navigation/useLeave';
import { LineFunds } from './LineFunds';
import { RenewalOffer } from './RenewalOffer';

/** It follows the line, so it also shows a renewal whose reply was lost, or that another device made. */
export function RenewPlanScreen({ route }: ScreenProps<'RenewPlan'>) {
  const { t } = useTranslation(['plan', 'home', 'common']);
  const leave = useLeave();
  const { live, product: line } = useSelectedProduct(
    ({ number }) => number === route.params.line,
  );
  if (!line) {
    return (
      <Screen title={t('renew.title')}>
        <NoProduct live={live} wanted="mobile" />
      </Screen>
    );
  }
  const state = planStateOf(line);
  if (state === 'unpaid') {
    return <RenewalOffer line={line} />;
  }
  return (
    <Screen
      title={t('renew.title')}
      footer={<Button label={t('common:done')} onPress={leave.toStart} />}
    >
      <Stack role="status">
        <EmptyState
          icon="check"
          tone="good"
          title={t('renew.upToDate')}
          hint={t(`home:planStates.${state}`, {
            day: formatDay(line.cycle.renewsOn),
          })}
        />
      </Stack>
      <LineFunds line={line} />
    </Screen>
  );
}
