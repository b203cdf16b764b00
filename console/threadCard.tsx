import { useTranslation } from 'react-i18next';
import { agents } from '@domain/support/collections';
import type { Thread } from '@domain/support/thread';
import { initialsOf } from '@domain/text';
import { Badge } from '../src/components/Badge';
import { Row } from '../src/components/Stack';
import { Text } from '../src/components/Text';
import { useLiveDoc } from '../src/hooks/useLive';
import { formatMoment } from '../src/i18n/format';
import { useUid } from '../src/stores/session';

function HandledBy({ agentUid }: { agentUid: string }) {
  const { t } = useTranslation('agentConsole');
  const own = useUid() === agentUid;
  const { data } = useLiveDoc(agents().doc(agentUid));
  const who = own ? 'you' : data ? 'other' : 'former';
  return (
    data !== undefined && (
      <Text variant="caption" color="quiet">
        {t(`handledBy.${who}`, { agent: data?.email })}
      </Text>
    )
  );
}

function Details({ thread, waits }: { thread: Thread; waits?: boolean }) {
  const { t } = useTranslation('agentConsole');
  const { preview, agentUid } = thread;
  return (
    <>
      <Text variant="small" color="quiet">
        {preview}
      </Text>
      {(waits || !!agentUid) && (
        <Row wrap gap="sm">
          {waits && <Badge tone="caution" label={t('needsReply')} />}
          {!!agentUid && <HandledBy agentUid={agentUid} />}
        </Row>
      )}
    </>
  );
}

/** What the rows of a case and a chat share. */
export const threadCard = (thread: Thread, topic: string, waits?: boolean) => ({
  initials: initialsOf(thread.customerName),
  title: thread.customerName,
  subtitle: `${topic} · ${formatMoment(thread.updatedAtMs)}`,
  children: <Details thread={thread} waits={waits} />,
});
