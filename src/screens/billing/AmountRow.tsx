import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatMoney } from '../../i18n/format';

interface Props {
  caption: string;
  urgent?: boolean;
  amountCents: number;
  /** What to do about it. */
  children?: ReactNode;
}

export function AmountRow({ caption, urgent, amountCents, children }: Props) {
  return (
    <Row wrap justify="space-between">
      <Stack accessible gap="none" style={styles.amount}>
        <Text variant="caption" color={urgent ? 'bad' : 'quiet'}>
          {caption}
        </Text>
        <Text variant="heading">{formatMoney(amountCents)}</Text>
      </Stack>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ amount: { maxWidth: '100%' } });
