import { View } from 'react-native';
import { radius, space } from '../theme/tokens';
import { themedStyles } from '../theme/useColors';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  role?: 'switch' | 'checkbox';
  disabled?: boolean;
}

/** A switch or a checkbox whose whole row can be tapped. */
export function Toggle({ role = 'switch', value, hint, ...props }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={value}
      aria-label={props.label}
      accessibilityHint={hint}
      disabled={props.disabled}
      onPress={() => props.onChange(!value)}
      style={styles.row}
    >
      {role === 'checkbox' && (
        <Icon
          name={value ? 'check-square' : 'square'}
          color={value ? 'brand' : 'quiet'}
          size={24}
        />
      )}
      <Stack fill gap="none">
        <Text variant={role === 'switch' ? 'strong' : 'body'}>
          {props.label}
        </Text>
        {hint !== undefined && (
          <Text variant="small" color="quiet">
            {hint}
          </Text>
        )}
      </Stack>
      {role === 'switch' && (
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.quiet,
  },
  on: { backgroundColor: colors.brand, alignItems: 'flex-end' },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
