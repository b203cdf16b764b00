import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Chips } from '../../../components/Chips';
import { Stack } from '../../../components/Stack';
import { formatMonth } from '../../../i18n/format';
import { useOwnLines } from '../useOwnLines';
import { usePeople } from '../usePeople';
import type { HistoryView } from './historyQuery';

const ALL = 'all';
const FILTERS = [ALL, 'sent', 'received', 'requests'] as const;

interface Props {
  view: HistoryView;
  onChange(change: HistoryView): void;
}

export function HistoryFilters({ view, onChange }: Props) {
  const { t } = useTranslation('shareHistory');
  const personOf = usePeople();
  const { lines } = useOwnLines();
  return (
    <Stack gap="sm">
      <Chips
        scroll
        label={t('show')}
        value={view.filter ?? ALL}
        onChange={value =>
          onChange({ filter: value === ALL ? undefined : value })
        }
        options={FILTERS.map(value => ({
          value,
          label: t(`filters.${value}`),
        }))}
      />
      {lines.length > 1 && (
        <Chips
          scroll
          label={t('line')}
          value={view.line ?? ALL}
          onChange={value =>
            onChange({ line: value === ALL ? undefined : value })
          }
          options={[
            { value: ALL, label: t('everyLine') },
            ...lines.map(({ number }) => ({
              value: number,
              label: personOf({ otherNumber: number }).label,
              icon: 'smartphone' as const,
            })),
          ]}
        />
      )}
      {!!view.month && (
        <Banner
          tone="brand"
          icon="calendar"
          text={t('month.from', { month: formatMonth(view.month) })}
        >
          <Button
            variant="link"
            label={t('month.today')}
            onPress={() => onChange({ month: undefined })}
          />
        </Banner>
      )}
    </Stack>
  );
}
