import { useTranslation } from 'react-i18next';
import { answerGbRequest } from '@domain/share/calls';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CardRow } from '../../../components/CardRow';
import { Row, Stack } from '../../../components/Stack';
import { useCall } from '../../../hooks/useAction';
import { useNow } from '../../../hooks/useNow';
import { go } from '../../../navigation/go';
import { useOnline } from '../../../stores/connection';
import { formatExpiry, formatGB, joinNotes } from '../formatShare';
import { useOwnLines } from '../useOwnLines';
import { usePeople } from '../usePeople';
import type { LineRequest } from './useOpenRequests';

interface Props {
  request: LineRequest;
  /** Keeps to one row, by leaving Decline to the request's own screen. */
  brief?: boolean;
}

/** An open request: one to answer, or one of the customer's that is waiting. */
export function RequestRow({ request, brief }: Props) {
  const { t } = useTranslation('share');
  const online = useOnline();
  const { label: name, initials } = usePeople()(request);
  const decline = useCall(answerGbRequest);
  const { id, role } = request;
  const row = {
    initials,
    title: t(role === 'giver' ? 'request.asksYou' : 'events.youAsked', {
      name,
      amount: formatGB(request.amountGB),
    }),
    subtitle: joinNotes(
      formatExpiry(request.expiresAtMs, useNow()),
      useOwnLines().noteOf(request.line),
    ),
  };
  const open = () => go('Transfer', { id, role });

  if (role === 'receiver') {
    return <CardRow {...row} onPress={open} />;
  }
  const review = (
    <Button
      small
      grow={!brief}
      variant="secondary"
      label={t('request.review')}
      onPress={open}
    />
  );
  if (brief) {
    return <CardRow {...row}>{review}</CardRow>;
  }
  return (
    <Stack gap="sm">
      <CardRow {...row} />
      {decline.reason && (
        <Banner tone="bad" text={t(`reasons.${decline.reason}`)} />
      )}
      <Row wrap gap="sm">
        <Button
          grow
          variant="link"
          label={t('request.decline')}
          busy={decline.busy}
          disabled={!online}
          onPress={() => decline.run({ id, answer: 'decline' })}
        />
        {review}
      </Row>
    </Stack>
  );
}
