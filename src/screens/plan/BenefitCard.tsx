import { useTranslation } from 'react-i18next';
import type { Benefit } from '@domain/plan/collections';
import { ListCard } from '../../components/ListCard';
import { Text } from '../../components/Text';
import { formatDay } from '../../i18n/format';
import { BenefitCode } from './BenefitCode';
import { Redeem } from './Redeem';

interface Props {
  benefit: Benefit;
  expired: boolean;
}

export function BenefitCard({ benefit, expired }: Props) {
  const { t } = useTranslation('plan');
  const { id, title, description, code, validUntil } = benefit;
  const day = validUntil && formatDay(validUntil);
  if (expired) {
    return (
      <ListCard
        icon="clock"
        tone="quiet"
        title={title}
        subtitle={t('benefits.expired', { day })}
      />
    );
  }
  return (
    <ListCard
      icon={code ? 'tag' : 'award'}
      title={title}
      subtitle={day ? t('benefits.until', { day }) : t('benefits.noEnd')}
    >
      {description !== null && <Text variant="small">{description}</Text>}
      {code ? (
        <BenefitCode label={t('benefits.code')} code={code} />
      ) : (
        // The list recycles its rows, and one benefit's state must not pass to another.
        <Redeem key={id} benefit={benefit} />
      )}
    </ListCard>
  );
}
