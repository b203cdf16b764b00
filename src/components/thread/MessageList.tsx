import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Collection } from '@domain/collection';
import { Awaiting } from '../Awaiting';
import { Button } from '../Button';
import { Stack } from '../Stack';
import { useLiveList } from '../../hooks/useLive';
import { space } from '../../theme/tokens';
import { useThreadScroll } from './useThreadScroll';

const PAGE_SIZE = 30;

interface Props<Item> {
  /** Null for a thread that has yet to start. */
  messages: Collection<Item> | null;
  renderMessage(message: Item): ReactNode;
  /** What comes before the first message, and after the last. */
  opening?: ReactNode;
  closing?: ReactNode;
}

/** A live thread, newest at the foot. It opens on its last page. */
export function MessageList<Item extends { id: string; position: number }>({
  messages,
  renderMessage,
  opening,
  closing,
}: Props<Item>) {
  const { t } = useTranslation('support');
  const live = useLiveList(messages, {
    orderBy: ['position', 'desc'],
    pageSize: PAGE_SIZE,
  });
  const scroll = useThreadScroll(`${live.data?.[0]?.id} ${!!closing}`);

  function showEarlier() {
    scroll.keepPlace();
    live.loadMore();
  }

  return (
    <ScrollView
      ref={scroll.ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scroll.props}
    >
      {opening}
      {messages && (!live.data || live.failed) && <Awaiting live={live} />}
      {live.data?.at(-1)?.position ? (
        <Button variant="link" label={t('earlier')} onPress={showEarlier} />
      ) : null}
      <Stack role="log" aria-live="polite">
        {live.data
          ?.map(item => (
            <Fragment key={item.id}>{renderMessage(item)}</Fragment>
          ))
          .reverse()}
      </Stack>
      {closing}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.xl, paddingBottom: space.sm, gap: space.md },
});
