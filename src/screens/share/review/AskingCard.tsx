import { useTranslation } from 'react-i18next';
import { formatPhone } from '@domain/identity/phone';
import type { Product } from '@domain/line/product';
import { headroomOf } from '@domain/share/limits';
import { sharePolicy } from '@domain/share/policy';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { useNow } from '../../../hooks/useNow';
import { formatMoment } from '../../../i18n/format';

export function AskingCard({ line }: { line: Product }) {
  const { t } = useTranslation('share');
  const deadlineMs = useNow() + sharePolicy.requestLifeMs;
  return (
    <Card>
      <Fact label={t('ownLine.receiver')} value={formatPhone(line.number)} />
      <Fact label={t('request.deadline')} value={formatMoment(deadlineMs)} />
      <Fact label={t('review.cost')} value={t('review.free')} />
      <Fact
        label={t('limits.requestsLeft')}
        value={String(headroomOf(line).requests)}
      />
    </Card>
  );
}
