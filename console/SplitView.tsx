import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../src/components/Button';
import { EmptyState } from '../src/components/EmptyState';
import { Row, Stack } from '../src/components/Stack';
import { themedStyles } from '../src/theme/useColors';

const QUEUE_WIDTH = 440;

/** A SIM order has no customer. */
export interface ItemKey {
  uid?: string;
  id: string;
}

export interface QueueProps {
  open: ItemKey | null;
  onOpen(item: ItemKey | null): void;
}

interface Props extends QueueProps {
  Queue: ComponentType<QueueProps>;
  Pane: ComponentType<ItemKey>;
}

/** A queue beside its open item. A narrow window shows one at a time. */
export function SplitView({ Queue, Pane, open, onOpen }: Props) {
  const { t } = useTranslation('agentConsole');
  const styles = useStyles();
  const wide = useWindowDimensions().width >= 2 * QUEUE_WIDTH;
  const queue = <Queue open={open} onOpen={onOpen} />;
  const pane = open && <Pane key={`${open.uid}/${open.id}`} {...open} />;

  if (wide) {
    return (
      <Row fill gap="none" align="stretch">
        <View style={styles.queue}>{queue}</View>
        <Stack fill gap="none" justify="center">
          {pane ?? <EmptyState icon="message-square" title={t('pickOne')} />}
        </Stack>
      </Row>
    );
  }
  return pane ? (
    <>
      <Button
        variant="link"
        icon="chevron-left"
        label={t('toQueue')}
        onPress={() => onOpen(null)}
      />
      {pane}
    </>
  ) : (
    queue
  );
}

const useStyles = themedStyles(colors => ({
  queue: {
    width: QUEUE_WIDTH,
    borderRightWidth: 1,
    borderRightColor: colors.line,
  },
}));
