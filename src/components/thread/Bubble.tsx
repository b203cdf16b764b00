import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message } from '@domain/support/thread';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { formatMoment } from '../../i18n/format';
import { radius, space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColors';

/** Who is looking at a thread: the customer in the app, or an agent in the console. */
export type Reader = Message['sender'];

interface Props {
  message: { sender: Reader | 'bot'; atMs: number; text?: string };
  reader: Reader;
  /** Shown in place of the message's text. */
  children?: ReactNode;
}

export function Bubble({ message, reader, children }: Props) {
  const { t } = useTranslation('support');
  const styles = useStyles();
  const own = message.sender === reader;
  // Any of several agents may have written, so only a customer is "you".
  const name = t(
    `senders.${own && reader === 'user' ? 'own' : message.sender}`,
  );
  return (
    <Stack gap="xs" align={own ? 'flex-end' : 'flex-start'}>
      <Text variant="caption" color="quiet">
        {name} · {formatMoment(message.atMs)}
      </Text>
      <Stack gap="sm" style={[styles.bubble, own ? styles.own : styles.other]}>
        {children ?? (
          <Text selectable color={own ? 'onBrand' : 'text'}>
            {message.text}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  own: { backgroundColor: colors.brand, borderTopRightRadius: space.xs },
  other: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderTopLeftRadius: space.xs,
  },
}));
