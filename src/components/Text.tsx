import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorRole } from '../theme/palettes';
import { typeScale } from '../theme/tokens';
import { useColors } from '../theme/useColors';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorRole;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...rest
}: Props) {
  const look = { color: useColors()[color], textAlign: align, flexShrink: 1 };
  return <NativeText style={[typeScale[variant], look, style]} {...rest} />;
}
