import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { headroomOf } from '@domain/share/limits';
import { sharePolicy } from '@domain/share/policy';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { Text } from '../../../components/Text';

export function CarrierLimits({ line }: { line: Product }) {
  const { t } = useTranslation('share');
  const room = headroomOf(line);
  const limits = [
    ['sendsLeft', room.sends, sharePolicy.sendsPerDay],
    ['requestsLeft', room.requests, sharePolicy.requestsPerDay],
    ['openLeft', room.openRequests, sharePolicy.openOutgoingRequests],
    ['incomingLeft', room.incomingRequests, sharePolicy.openIncomingRequests],
    ['giftsLeft', room.gifts, sharePolicy.heldGifts],
  ] as const;
  return (
    <Card title={t('limits.carrier')}>
      {limits.map(([name, left, most]) => (
        <Fact
          key={name}
          label={t(`limits.${name}`)}
          value={t('limits.leftOf', { left, most })}
        />
      ))}
      <Text variant="caption" color="quiet">
        {t('limits.resets')}
      </Text>
    </Card>
  );
}
