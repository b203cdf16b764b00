import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { Card } from '../../../components/Card';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatData } from '../../../i18n/format';
import { useOwnLines } from '../useOwnLines';

/** The totals of one line or, with none given, of them all. */
export function CycleTotals({ line: only }: { line: string | undefined }) {
  const { t } = useTranslation('shareHistory');
  const lines = useOwnLines().lines.filter(
    ({ number }) => !only || number === only,
  );
  const sum = (of: (line: Product) => number) =>
    lines.reduce((total, line) => total + of(line), 0);
  const count = new Set(
    lines.flatMap(line => line.sharing.openRequests.map(({ id }) => id)),
  ).size;
  // A move between two of the lines that are added up is neither.
  const within = (mb: number) => (lines.length > 1 ? mb : 0);
  const totals = [
    [
      t('sent'),
      formatData(sum(({ cycle }) => cycle.sentMB - within(cycle.sentWithinMB))),
    ],
    [
      t('received'),
      formatData(
        sum(({ cycle }) => cycle.receivedMB - within(cycle.receivedWithinMB)),
      ),
    ],
    [t('open', { count }), count],
  ];
  return (
    <Card compact>
      <Stack gap="none">
        <Text variant="caption" color="quiet">
          {t('thisCycle')}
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
