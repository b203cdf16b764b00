import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { radius, space } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  /** Undefined when it was looked up by a status that this version does not know. */
  tone: Tone | undefined;
}

export function Badge({ label, tone = 'quiet' }: BadgeProps) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Text variant="tag" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    borderRadius: radius.round,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
});
