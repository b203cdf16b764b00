import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Thread } from '@domain/support/thread';
import { initialsOf } from '@domain/text';
import type { BadgeProps } from '../src/components/Badge';
import { EmptyState } from '../src/components/EmptyState';
import { ListCard } from '../src/components/ListCard';
import { LiveList } from '../src/components/LiveList';
import { Stack } from '../src/components/Stack';
import { Text } from '../src/components/Text';
import type { Live } from '../src/hooks/useLive';
import { formatMoment } from '../src/i18n/format';
import { radius } from '../src/theme/tokens';
import { themedStyles } from '../src/theme/useColors';
import type { QueueProps } from './SplitView';

export const QUEUE_PAGE_SIZE = 30;

interface Props<T> extends QueueProps {
  live: Live<T[]>;
  topicOf(thread: T): string;
  badgeOf(thread: T): BadgeProps;
  header?: ReactNode;
}

export function ThreadQueue<T extends Thread>({ open, ...props }: Props<T>) {
  const { t } = useTranslation('agentConsole');
  const styles = useStyles();
  return (
    <LiveList
      live={props.live}
      header={props.header}
      keyOf={({ uid, id }) => `${uid}/${id}`}
      empty={
        <EmptyState icon="inbox" title={t('empty')} hint={t('emptyHint')} />
      }
      renderItem={thread => (
        <Stack style={thread.id === open?.id && styles.open}>
          <ListCard
            initials={initialsOf(thread.customerName)}
            title={thread.customerName}
            subtitle={`${props.topicOf(thread)} · ${formatMoment(thread.updatedAtMs)}`}
            badge={props.badgeOf(thread)}
            onPress={() => props.onOpen({ uid: thread.uid, id: thread.id })}
          >
            <Text variant="small" color="quiet">
              {thread.preview}
            </Text>
          </ListCard>
        </Stack>
      )}
    />
  );
}

const useStyles = themedStyles(colors => ({
  open: {
    borderRadius: radius.control,
    boxShadow: `0 0 0 2px ${colors.brand}`,
  },
}));
