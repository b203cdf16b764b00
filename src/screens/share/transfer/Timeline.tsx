import { useTranslation } from 'react-i18next';
import { dataMoved, timelineOf } from '@domain/share/story';
import type { Transfer } from '@domain/share/transfer';
import { Circle, type CircleProps } from '../../../components/Circle';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useIsActivating } from '../../../hooks/useActivating';
import { formatData, formatMoment } from '../../../i18n/format';
import { formatExpiry } from '../formatShare';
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
  const { status, expiresAtMs, usableAtMs, returned } = transfer;
  const activating = useIsActivating()(transfer);
  const given = { ...transfer, returned: undefined };
  return (
    <Stack aria-live="polite">
      {timelineOf(transfer).map(
        ({ event, dataMB, atMs }, index, { length }) => {
          const shown = returned && index === length - 1 ? transfer : given;
          return (
            <Step
              key={index}
              icon={index === 0 ? 'check' : iconOf(shown)}
              tone={index === 0 ? 'good' : badgeOf(shown).tone}
              what={t(`events.${event}`, {
                name: person.label,
                amount: formatData(dataMB),
              })}
              when={formatMoment(atMs)}
            />
          );
        },
      )}
      {dataMoved(transfer) && activating && (
        <Step
          icon="clock"
          tone="caution"
          what={t('activating.waiting')}
          when={t('activating.hint')}
        />
      )}
      {dataMoved(transfer) && !!usableAtMs && (
        <Step
          icon="wifi"
          tone="good"
          what={t('activating.done')}
          when={formatMoment(usableAtMs)}
        />
      )}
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
