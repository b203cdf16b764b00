import { ScrollView } from 'react-native';
import { radius, space } from '../theme/tokens';
import { themedStyles } from '../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
}

interface Props<Value> extends ChoiceProps<Value> {
  /** Runs to the screen's edges instead of wrapping. */
  scroll?: boolean;
  /** Two of equal width to a row. */
  inPairs?: boolean;
}

/** Pills to choose one from. */
export function Chips<Value extends string | number>({
  scroll,
  inPairs,
  ...props
}: Props<Value>) {
  const styles = useStyles();
  const group = (
    <Row role="radiogroup" aria-label={props.label} gap="sm" wrap={!scroll}>
      {props.options.map(({ value, label, icon }) => {
        const chosen = value === props.value;
        const ink = chosen ? 'onBrand' : 'text';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={chosen}
            aria-label={label}
            onPress={() => props.onChange(value)}
            style={[
              styles.chip,
              inPairs && styles.half,
              chosen && styles.chosen,
            ]}
          >
            {icon && <Icon name={icon} size={14} color={ink} />}
            <Text variant="label" color={ink}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
  return scroll ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.inset}
    >
      {group}
    </ScrollView>
  ) : (
    group
  );
}

const useStyles = themedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  half: { flexBasis: '45%', flexGrow: 1, justifyContent: 'center' },
  chosen: { backgroundColor: colors.brand, borderColor: colors.brand },
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.xl },
  inset: { paddingHorizontal: space.xl },
}));
