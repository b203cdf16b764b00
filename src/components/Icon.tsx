import glyphs from '@react-native-vector-icons/feather/glyphmaps/Feather.json';
import { Text } from 'react-native';
import type { ColorRole } from '../theme/palettes';
import { useColors } from '../theme/useColors';

export type IconName = keyof typeof glyphs;

interface Props {
  /** Undefined when it was looked up by a kind that this version does not know. */
  name: IconName | undefined;
  size?: number;
  color?: ColorRole;
}

/** Always decoration: the control around it carries the label. */
export function Icon({
  name = 'help-circle',
  size = 20,
  color = 'brand',
}: Props) {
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
