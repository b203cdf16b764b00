import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { Card } from '../../../components/Card';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatData } from '../../../i18n/format';

export function CycleTotals({ lines }: { lines: readonly Product[] }) {
  const { t } = useTranslation('share');
  const sum = (of: (line: Product) => number) =>
    lines.reduce((total, line) => total + of(line), 0);
  const count = sum(line => line.sharing.openRequests.length);
  const totals = [
    [t('history.sent'), formatData(sum(line => line.cycle.sentMB))],
    [t('history.received'), formatData(sum(line => line.cycle.receivedMB))],
    [t('history.open', { count }), count],
  ];
  return (
    <Card compact>
      <Stack gap="none">
        <Text variant="caption" color="quiet">
          {t('history.thisCycle')}
        </Text>
        <Row wrap justify="space-between">
          {totals.map(([label, value]) => (
            <Stack key={label} accessible gap="none">
              <Text variant="heading">{value}</Text>
              <Text variant="caption" color="quiet">
                {label}
              </Text>
            </Stack>
          ))}
        </Row>
      </Stack>
    </Card>
  );
}
