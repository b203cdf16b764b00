import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, space, TOUCH_SIZE } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { ground: 'brand', ink: 'onBrand' },
  secondary: { ground: 'brandTint', ink: 'brand' },
  danger: { ground: 'badTint', ink: 'bad' },
  link: { ground: null, ink: 'brand' },
} as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  /** What a screen reader says, when the label alone is ambiguous. */
  spokenLabel?: string;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a wrapping row with its siblings. */
  grow?: boolean;
  /** For a row inside a card. */
  small?: boolean;
}

export function Button({ variant = 'primary', busy, ...props }: Props) {
  const colors = useColors();
  const { ground, ink } = LOOKS[variant];
  return (
    <Touchable
      aria-label={props.spokenLabel ?? props.label}
      aria-busy={busy}
      disabled={props.disabled || busy}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        ground && [styles.filled, { backgroundColor: colors[ground] }],
        props.small && styles.small,
        props.grow && styles.grow,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && props.icon && <Icon name={props.icon} size={18} color={ink} />}
      <Text
        variant={ground && !props.small ? 'strong' : 'label'}
        color={ink}
        align="center"
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
  },
  filled: {
    minHeight: 50,
    borderRadius: radius.control,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
  },
  small: { minHeight: TOUCH_SIZE, paddingHorizontal: space.md },
  grow: { flexGrow: 1, minWidth: '40%' },
});
