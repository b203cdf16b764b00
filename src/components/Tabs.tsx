import { space } from '../theme/tokens';
import { themedStyles } from '../theme/useColors';
import type { ChoiceProps } from './Chips';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Underlined tabs inside a screen. */
export function Tabs<Value extends string>(props: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="tablist" aria-label={props.label} gap="none" align="stretch">
      {props.options.map(({ value, label }) => {
        const chosen = value === props.value;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={chosen}
            onPress={() => props.onChange(value)}
            style={[styles.tab, chosen && styles.chosen]}
          >
            <Text
              variant="strong"
              color={chosen ? 'brand' : 'quiet'}
              align="center"
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  tab: {
    flex: 1,
    padding: space.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.line,
  },
  chosen: { borderBottomColor: colors.brand },
}));
