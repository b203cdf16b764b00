import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_SIZE } from '../theme/tokens';
import { useTapGuard } from './tapGuard/useTapGuard';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Each of several quick taps counts, as on a stepper. */
  repeats?: boolean;
}

/** The base of every control: large enough for a thumb, it shows a press, and a double tap counts once. */
export function Touchable({
  style,
  disabled,
  repeats,
  onPress,
  ...rest
}: Props) {
  const press = useTapGuard(onPress, { busy: rest['aria-busy'], repeats });
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
