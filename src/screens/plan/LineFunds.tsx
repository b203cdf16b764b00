import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { totalMB } from '@domain/line/allowance';
import { isPrepaid, isUnlimited, type Product } from '@domain/line/product';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatData, formatMoney } from '../../i18n/format';

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <Stack accessible gap="none" style={styles.figure}>
      <Text variant="caption" color="quiet">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </Stack>
  );
}

export function LineFunds({ line }: { line: Product }) {
  const { t } = useTranslation('plan');
  return (
    <Card compact>
      <Row wrap>
        <Figure
          label={t('dataLeft')}
          value={
            isUnlimited(line, 'dataMB')
              ? t('usage.unlimited')
              : formatData(totalMB(line.parts))
          }
        />
        {(isPrepaid(line) || line.balanceCents !== 0) && (
          <Figure label={t('balance')} value={formatMoney(line.balanceCents)} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, flexShrink: 1 } });
