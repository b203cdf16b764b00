import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { transfers } from '@domain/share/collections';
import { addMonths, dayOf, type Day } from '@domain/time';
import { Chips } from '../../../components/Chips';
import { Sheet } from '../../../components/Sheet';
import { useLiveList } from '../../../hooks/useLive';
import { useNow } from '../../../hooks/useNow';
import { formatMonth } from '../../../i18n/format';
import { useUid } from '../../../stores/session';

const yearOf = (day: Day) => day.slice(0, 4);
const monthAt = (atMs: number): Day => `${dayOf(atMs).slice(0, 7)}-01`;

/** From this month back to that of the first transfer, or a year until that is known. */
function useMonths() {
  const latest = monthAt(useNow());
  const first = useLiveList(transfers(useUid()), {
    orderBy: ['createdAtMs', 'asc'],
    pageSize: 1,
    keep: true,
  }).data?.[0];
  const earliest = first ? monthAt(first.createdAtMs) : addMonths(latest, -11);
  const months: Day[] = [];
  for (let month = latest; month >= earliest; month = addMonths(month, -1)) {
    months.push(month);
  }
  return months;
}

interface Props {
  chosen: Day | undefined;
  onChoose(month: Day): void;
  onClose(): void;
}

export function MonthSheet({ chosen, onChoose, onClose }: Props) {
  const { t } = useTranslation('shareHistory');
  const months = useMonths();
  const [year, setYear] = useState<string>();
  const years = [...new Set(months.map(yearOf))];
  const offered = year
    ? months.filter(month => yearOf(month) === year)
    : months.slice(0, 12);
  return (
    <Sheet title={t('month.choose')} onClose={onClose}>
      {months.length > 12 && (
        <Chips
          scroll
          label={t('month.year')}
          options={years.map(value => ({ value, label: value }))}
          value={year}
          onChange={setYear}
        />
      )}
      <Chips
        inPairs
        label={t('month.choose')}
        options={offered.map(value => ({ value, label: formatMonth(value) }))}
        value={chosen}
        onChange={month => {
          onChoose(month);
          onClose();
        }}
      />
    </Sheet>
  );
}
