import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { planStateOf } from '@domain/line/cycle';
import { metersOf } from '@domain/line/meters';
import type { Product } from '@domain/line/product';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatData, formatDay } from '../../i18n/format';
import { go } from '../../navigation/go';
import { space } from '../../theme/tokens';
import { MeterRing } from './MeterRing';

const DEBTS = ['owed', 'overage'] as const;

export function PlanCard({ product }: { product: Product }) {
  const { t } = useTranslation('home');
  const state = planStateOf(product);
  const debts = { owed: product.owedMB, overage: product.cycle.overageMB };
  return (
    <Touchable accessibilityHint={t('seeUsage')} onPress={() => go('Usage')}>
      <Card>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="title">{product.plan.name}</Text>
          <Text
            variant="caption"
            color={state === 'unpaid' ? 'caution' : 'quiet'}
          >
            {t(`planStates.${state}`, {
              day: formatDay(product.cycle.renewsOn),
            })}
          </Text>
        </Row>
        <Row wrap gap="xs" align="flex-start" style={styles.rings}>
          {metersOf(product).map(meter => (
            <MeterRing key={meter.kind} meter={meter} />
          ))}
        </Row>
        {DEBTS.filter(debt => debts[debt] > 0).map(debt => (
          <Text key={debt} variant="small" color="caution" align="center">
            {t(debt, { amount: formatData(debts[debt]) })}
          </Text>
        ))}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Three rings fit a 320 pt screen only by reaching into the card's padding.
  rings: { justifyContent: 'space-evenly', marginHorizontal: -space.lg },
});
