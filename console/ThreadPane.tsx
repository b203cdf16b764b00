import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type TextInputKeyPressEvent } from 'react-native';
import type { Thread } from '@domain/support/thread';
import { Banner } from '../src/components/Banner';
import { Button } from '../src/components/Button';
import { Row, Stack } from '../src/components/Stack';
import { Text } from '../src/components/Text';
import { productName } from '../src/components/thread/caseLooks';
import { Composer } from '../src/components/thread/Composer';
import { explain, type SupportReason } from '../src/components/thread/explain';
import type { DraftState } from '../src/components/thread/useDraft';
import { space } from '../src/theme/tokens';
import { themedStyles } from '../src/theme/useColors';
import type { ConsoleParams } from './links';

interface Props {
  thread: Thread;
  /** What changes the thread's status, and why its last use was refused. */
  control: ReactNode;
  refusal: SupportReason | null;
  children: ReactNode;
  draft: DraftState;
  /** Shift and Enter then starts a new line. */
  enterSends?: boolean;
  /** Why the thread takes no more messages. */
  over: string | false;
}

/** The frame of an open case or chat: who the customer is, the messages, the reply. */
export function ThreadPane({ thread, refusal, draft, over, ...props }: Props) {
  const { t } = useTranslation('desk');
  const navigation = useNavigation<NavigationProp<ConsoleParams, 'Desk'>>();
  const styles = useStyles();

  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key === 'Enter' && !shiftKey && !isComposing) {
      event.preventDefault();
      draft.send();
    }
  }

  return (
    <>
      <ScrollView style={styles.head} contentContainerStyle={styles.inHead}>
        <Row wrap justify="space-between">
          <Stack gap="none" style={styles.part}>
            <Text variant="title" role="heading">
              {thread.customerName}
            </Text>
            <Text variant="small" color="quiet" selectable>
              {productName(thread.product)} · {thread.planName}
            </Text>
          </Stack>
          <Button
            variant="link"
            icon="user"
            label={t('open')}
            onPress={() =>
              navigation.replaceParams({
                queue: 'customers',
                uid: thread.uid,
                id: thread.product.number,
              })
            }
          />
          <Stack style={styles.part}>{props.control}</Stack>
        </Row>
        {refusal && <Banner tone="bad" text={explain(refusal)} />}
      </ScrollView>
      {props.children}
      <Stack gap="sm" style={styles.foot}>
        {over && <Banner tone="quiet" icon="lock" text={over} />}
        {(!over || !!draft.text) && (
          <Composer
            draft={draft}
            onKeyPress={props.enterSends ? sendOnEnter : undefined}
          />
        )}
      </Stack>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  head: {
    flexGrow: 0,
    flexShrink: 0,
    // Large text in a small window would leave the messages no room.
    maxHeight: '40%',
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  inHead: {
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    gap: space.md,
  },
  part: { maxWidth: '100%' },
  foot: { paddingHorizontal: space.xl, paddingVertical: space.md },
}));
