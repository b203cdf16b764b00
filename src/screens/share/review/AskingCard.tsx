import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { sharePolicy } from '@domain/share/policy';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { useNow } from '../../../hooks/useNow';
import { formatLine, formatMoment } from '../../../i18n/format';
import { useSharing } from '../useSharing';

export function AskingCard({ line }: { line: Product }) {
  const { t } = useTranslation('share');
  const { roomOf } = useSharing();
  const deadlineMs = useNow() + sharePolicy.requestLifeMs;
  return (
    <Card>
      <Fact label={t('ownLine.receiver')} value={formatLine(line)} />
      <Fact label={t('request.deadline')} value={formatMoment(deadlineMs)} />
      <Fact label={t('review.cost')} value={t('review.free')} />
      <Fact
        label={t('limits.requestsLeft')}
        value={String(roomOf(line).requests)}
      />
    </Card>
  );
}
