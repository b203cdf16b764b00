import { useTranslation } from 'react-i18next';
import type { Transfer } from '@domain/share/transfer';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { NeedsConnection } from '../../../components/NeedsConnection';
import { Screen } from '../../../components/Screen';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { useOnline } from '../../../stores/connection';
import { formatExpiry, formatGB } from '../formatShare';
import { GbStepper } from '../GbStepper';
import { GivingCards } from '../GivingCards';
import { Headline } from '../Headline';
import { OwnLimitBanner } from '../OwnLimitBanner';
import { usePeople } from '../usePeople';
import { useAnswer } from './useAnswer';

export function RequestAnswer({ request }: { request: Transfer }) {
  const { t } = useTranslation('share');
  const nowMs = useNow();
  const person = usePeople()(request);
  const answer = useAnswer(request);
  const { line, gb, mistake, reason } = answer;
  const waiting = !useOnline() || answer.accepting || answer.declining;

  return (
    <Screen
      title={t('detail.request')}
      footer={
        <>
          <NeedsConnection />
          {reason && <Banner tone="bad" text={t(`reasons.${reason}`)} />}
          <Row wrap gap="sm">
            <Button
              grow
              variant="secondary"
              label={t('request.decline')}
              busy={answer.declining}
              disabled={waiting}
              onPress={answer.decline}
            />
            <Button
              grow
              label={t('review.send.confirm', { amount: formatGB(gb ?? 0) })}
              busy={answer.accepting}
              disabled={waiting || !!mistake}
              onPress={answer.accept}
            />
          </Row>
        </>
      }
    >
      <Headline
        person={person}
        title={t('request.asks', { amount: formatGB(request.amountGB) })}
      >
        <Badge
          tone="caution"
          label={formatExpiry(request.expiresAtMs ?? nowMs, nowMs)}
        />
      </Headline>
      <Card compact>
        <Text variant="small" color="quiet" align="center">
          {t('request.allOrPart')}
        </Text>
        <GbStepper
          {...answer.amount}
          label={t('amount.label')}
          error={
            mistake && mistake !== 'own_limit' ? t(`reasons.${mistake}`) : null
          }
        />
      </Card>
      {line && mistake === 'own_limit' && (
        <OwnLimitBanner line={line} to={request.otherNumber} gb={gb ?? 0} />
      )}
      {line && gb !== null && !mistake && <GivingCards line={line} gb={gb} />}
      {answer.canBlock && (
        <Button
          variant="link"
          icon="slash"
          label={t('request.block')}
          disabled={waiting}
          onPress={answer.block}
        />
      )}
    </Screen>
  );
}
