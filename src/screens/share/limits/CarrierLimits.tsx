import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { Text } from '../../../components/Text';
import { useSharing } from '../useSharing';

export function CarrierLimits({ line }: { line: Product }) {
  const { t } = useTranslation('share');
  const { rules, roomOf } = useSharing();
  const room = roomOf(line);
  const limits = [
    ['sendsLeft', room.sends, rules.sendsPerDay],
    ['requestsLeft', room.requests, rules.requestsPerDay],
    ['openLeft', room.openRequests, rules.openOutgoingRequests],
    ['incomingLeft', room.incomingRequests, rules.openIncomingRequests],
    ['giftsLeft', room.gifts, rules.heldGifts],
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
      {!rules.trialData && (
        <Text variant="small">{t('limits.noTrialData')}</Text>
      )}
      <Text variant="caption" color="quiet">
        {t('limits.resets', { most: rules.numbersCheckedPerDay })}
      </Text>
    </Card>
  );
}
