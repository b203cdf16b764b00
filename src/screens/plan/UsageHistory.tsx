import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { UsageMonth } from '@domain/line/collections';
import { meterKindsOf, type Meter } from '@domain/line/meters';
import type { Product } from '@domain/line/product';
import { monthlyAverage, monthTotals } from '@domain/plan/history';
import { Awaiting } from '../../components/Awaiting';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { EmptyState } from '../../components/EmptyState';
import { Fact } from '../../components/Fact';
import type { Live } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { formatMonth, formatShortMonth } from '../../i18n/format';
import { ColumnChart } from './ColumnChart';
import { formatMeter } from './formatMeter';

interface Props {
  product: Pick<Product, 'type'>;
  months: Live<UsageMonth[]>;
}

export function UsageHistory({ product, months }: Props) {
  const { t } = useTranslation(['plan', 'home']);
  const nowMs = useNow();
  const [chosen, choose] = useState<Meter['kind']>();
  const kinds = meterKindsOf(product);
  const kind = kinds.find(other => other === chosen) ?? kinds[0];
  if (!months.data || !kind) {
    return <Awaiting live={months} />;
  }

  const totals = monthTotals(months.data, kind, nowMs);
  if (totals.every(({ total }) => total === null)) {
    return (
      <EmptyState
        icon="bar-chart-2"
        title={t('history.empty')}
        hint={t('history.emptyHint')}
      />
    );
  }

  const title = t(`history.titles.${kind}`);
  const average = monthlyAverage(totals);
  const facts = totals.map(({ startsOn, total }) => ({
    label: formatMonth(startsOn),
    value: total === null ? t('history.noRecord') : formatMeter(kind, total),
  }));
  const spoken = facts.map(({ label, value }) => `${label}: ${value}`);
  return (
    <>
      {kinds.length > 1 && (
        <Chips<Meter['kind']>
          label={t('history.measure')}
          value={kind}
          onChange={choose}
          options={kinds.map(value => ({
            value,
            label: t(`home:meters.${value}`),
          }))}
        />
      )}
      <Card title={title}>
        <ColumnChart
          spokenValue={[title, ...spoken].join('. ')}
          columns={totals.map(({ startsOn, total }) => ({
            label: formatShortMonth(startsOn),
            amount: total ?? 0,
            text: total === null ? '–' : formatMeter(kind, total),
          }))}
        />
        {average !== null && (
          <Fact
            label={t('history.average')}
            value={formatMeter(kind, average)}
          />
        )}
      </Card>
      <Card>
        {[...facts].reverse().map(({ label, value }, index) => (
          <Fact
            key={label}
            label={index === 0 ? t('history.soFar', { month: label }) : label}
            value={value}
          />
        ))}
      </Card>
    </>
  );
}
