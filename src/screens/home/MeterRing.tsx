import { useTranslation } from 'react-i18next';
import type { Meter } from '@domain/line/meters';
import { sharePolicy } from '@domain/share/policy';
import { Ring } from '../../components/Ring';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatData, formatNumber } from '../../i18n/format';

export function MeterRing({ meter: { kind, used, limit } }: { meter: Meter }) {
  const { t } = useTranslation('home');
  const format = kind === 'data' ? formatData : formatNumber;
  const name = t(`meters.${kind}`);
  const amount = format(limit ? limit.remaining : used);
  const total = limit && format(limit.total);
  const share = limit ? limit.remaining / (limit.total || 1) : 1;
  const runningLow = !!limit?.total && share < sharePolicy.lowShare;
  return (
    <Stack
      accessible
      role="img"
      aria-label={t(limit ? 'spokenLeft' : 'spokenUsed', {
        name,
        amount,
        total,
      })}
      gap="xs"
      align="center"
    >
      <Ring share={share} text={amount} tone={runningLow ? 'bad' : 'brand'} />
      <Stack gap="none" align="center">
        <Text variant="label">{name}</Text>
        <Text variant="caption" color="quiet">
          {limit
            ? t(limit.total > 0 ? 'outOf' : 'available', { total })
            : t('unlimited')}
        </Text>
      </Stack>
    </Stack>
  );
}
