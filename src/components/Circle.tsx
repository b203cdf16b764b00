import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { radius, TOUCH_SIZE } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface CircleProps {
  icon?: IconName;
  /** Shown in place of the icon. */
  initials?: string;
  tone?: Tone;
  size?: number;
  solid?: boolean;
}

/** An icon, or somebody's initials, in a tinted circle. */
export function Circle({
  icon = 'user',
  initials,
  tone = 'brand',
  size = TOUCH_SIZE,
  solid,
}: CircleProps) {
  const colors = useColors();
  const ink = solid ? 'onBrand' : tone;
  const backgroundColor = colors[solid ? tone : (`${tone}Tint` as const)];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      {initials ? (
        <Text
          variant={size > 56 ? 'heading' : 'strong'}
          color={ink}
          allowFontScaling={false}
        >
          {initials}
        </Text>
      ) : (
        <Icon name={icon} size={Math.round(size * 0.46)} color={ink} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
