import glyphs from '@react-native-vector-icons/feather/glyphmaps/Feather.json';
import { Text } from 'react-native';
import type { ColorRole } from '../theme/palettes';
import { useColors } from '../theme/useColors';

export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Always decoration: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'brand' }: Props) {
  const look = {
    fontFamily: 'Feather',
    fontSize: size,
    lineHeight: size,
    color: useColors()[color],
  };
  return (
    <Text aria-hidden allowFontScaling={false} selectable={false} style={look}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
