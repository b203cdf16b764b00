import { useTranslation } from 'react-i18next';
import type { Point } from '@domain/places/geometry';
import { ListCard } from '../../components/ListCard';
import { coverage } from './coverage';

interface Props {
  point: Point;
  title: string;
  subtitle?: string;
  onPress?(): void;
}

/** Says whether the overlay reaches a point. */
export function CoverageCard({ point, ...card }: Props) {
  const { t } = useTranslation('places');
  const covered = coverage.reaches(point);
  const tone = covered ? 'good' : 'quiet';
  return (
    <ListCard
      {...card}
      icon={covered ? 'bar-chart' : 'slash'}
      tone={tone}
      badge={{ tone, label: t(covered ? 'coverage.yes' : 'coverage.no') }}
    />
  );
}
