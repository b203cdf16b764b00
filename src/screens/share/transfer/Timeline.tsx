import { useTranslation } from 'react-i18next';
import { timelineOf } from '@domain/share/story';
import type { Transfer } from '@domain/share/transfer';
import { Circle, type CircleProps } from '../../../components/Circle';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatMoment } from '../../../i18n/format';
import { formatExpiry, formatGB } from '../formatShare';
import { badgeOf, iconOf } from '../transferLook';
import type { Person } from '../usePeople';

function Step(props: CircleProps & { what: string; when: string }) {
  return (
    <Row accessible>
      <Circle icon={props.icon} tone={props.tone} size={32} />
      <Stack fill gap="none">
        <Text variant="label">{props.what}</Text>
        <Text variant="caption" color="quiet">
          {props.when}
        </Text>
      </Stack>
    </Row>
  );
}

interface Props {
  transfer: Transfer;
  person: Person;
  nowMs: number;
}

export function Timeline({ transfer, person, nowMs }: Props) {
  const { t } = useTranslation('share');
  const { status, expiresAtMs } = transfer;
  return (
    <Stack aria-live="polite">
      {timelineOf(transfer).map(({ event, gb, atMs }, index) => (
        <Step
          key={event}
          icon={index === 0 ? 'check' : iconOf(transfer)}
          tone={index === 0 ? 'good' : badgeOf(transfer).tone}
          what={t(`events.${event}`, {
            name: person.label,
            amount: formatGB(gb),
          })}
          when={formatMoment(atMs)}
        />
      ))}
      {status === 'pending' && expiresAtMs !== null && (
        <Step
          icon="clock"
          tone="caution"
          what={t('request.waiting')}
          when={`${formatExpiry(expiresAtMs, nowMs)} · ${formatMoment(expiresAtMs)}`}
        />
      )}
    </Stack>
  );
}
