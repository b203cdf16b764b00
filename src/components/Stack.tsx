import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '../theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

/** Children from top to bottom. */
export function Stack({
  gap = 'md',
  align,
  justify,
  fill,
  style,
  ...rest
}: Props) {
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View style={[layout, style]} {...rest} />;
}

/** Children side by side. Use `wrap` wherever large text could outgrow the row. */
export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }) {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <Stack align="center" style={[layout, style]} {...rest} />;
}
