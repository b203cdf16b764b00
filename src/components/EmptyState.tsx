import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/palettes';
import { space } from '../theme/tokens';
import { Circle } from './Circle';
import type { IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint?: string;
  /** The button for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, hint, children }: Props) {
  return (
    <Stack align="center" style={styles.box}>
      <Circle icon={icon} tone={tone} size={64} />
      <Text variant="title" align="center">
        {title}
      </Text>
      {hint !== undefined && (
        <Text variant="small" color="quiet" align="center">
          {hint}
        </Text>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ box: { paddingVertical: space.xxl } });
