import { useTranslation } from 'react-i18next';
import { planStateOf } from '@domain/line/cycle';
import type { Meter } from '@domain/line/meters';
import type { Product } from '@domain/line/product';
import { Bar } from '../../components/Bar';
import { Fact } from '../../components/Fact';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { DataNotes } from './DataNotes';
import { formatMeter } from './formatMeter';

const DATA_TOTALS = ['sentMB', 'receivedMB'] as const;

interface Props {
  meter: Meter;
  product: Product;
}

export function MeterBar({ meter: { kind, used, limit }, product }: Props) {
  const { t } = useTranslation(['plan', 'home']);
  const { cycle } = product;
  const none = planStateOf(product) === 'running' ? 'notIncluded' : 'noPlan';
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
            ? t(`usage.${limit.total > 0 ? 'left' : none}`, left)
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
      {kind === 'data' && <DataNotes product={product} />}
    </Stack>
  );
}
