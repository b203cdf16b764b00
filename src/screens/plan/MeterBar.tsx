import { useTranslation } from 'react-i18next';
import type { Meter } from '@domain/line/meters';
import type { Product } from '@domain/line/product';
import { Bar } from '../../components/Bar';
import { Fact } from '../../components/Fact';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatMeter } from './formatMeter';

const DATA_TOTALS = ['overageMB', 'sentMB', 'receivedMB'] as const;

interface Props {
  meter: Meter;
  cycle: Product['cycle'];
}

export function MeterBar({ meter: { kind, used, limit }, cycle }: Props) {
  const { t } = useTranslation(['plan', 'home']);
  const name = t(`home:meters.${kind}`);
  const left = limit && {
    name,
    amount: formatMeter(kind, limit.remaining),
    total: formatMeter(kind, limit.total),
  };
  return (
    <Stack gap="xs">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="strong">{name}</Text>
        <Text variant="label" color="brand">
          {left
            ? t(limit.total > 0 ? 'usage.left' : 'usage.notIncluded', left)
            : t('usage.unlimited')}
        </Text>
      </Row>
      {left && limit.total > 0 && (
        <Bar
          share={limit.remaining / limit.total}
          spokenValue={t('home:spokenLeft', left)}
        />
      )}
      <Stack gap="none">
        <Fact label={t('usage.used')} value={formatMeter(kind, used)} />
        {kind === 'data' &&
          DATA_TOTALS.filter(total => cycle[total] > 0).map(total => (
            <Fact
              key={total}
              label={t(`usage.${total}`)}
              value={formatMeter(kind, cycle[total])}
            />
          ))}
      </Stack>
    </Stack>
  );
}
