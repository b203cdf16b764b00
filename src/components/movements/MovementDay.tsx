import { useTranslation } from 'react-i18next';
import type { DayOfMovements } from '@domain/books/movement';
import { dayOf, daysBetween } from '@domain/time';
import { useNow } from '../../hooks/useNow';
import { formatDay } from '../../i18n/format';
import { Card } from '../Card';
import { Text } from '../Text';
import { MovementRow, type GiftProps } from './MovementRow';

const NAMED_DAYS = ['today', 'yesterday'] as const;

/** One of the lists that `byDay` gives. */
export function MovementDay({
  movements,
  ...gifts
}: GiftProps & { movements: DayOfMovements }) {
  const { t } = useTranslation('movements');
  const day = dayOf(movements[0].atMs);
  const named = NAMED_DAYS[daysBetween(day, dayOf(useNow()))];
  return (
    <Card compact>
      <Text variant="tag" color="quiet" role="heading">
        {named ? t(named) : formatDay(day)}
      </Text>
      {movements.map(movement => (
        <MovementRow key={movement.id} movement={movement} {...gifts} />
      ))}
    </Card>
  );
}
