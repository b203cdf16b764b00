import { useId } from 'react';
import { space } from '../theme/tokens';
import { themedStyles } from '../theme/useColors';
import { Badge } from './Badge';
import type { ChoiceProps } from './Chips';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> extends ChoiceProps<Value> {
  /** How many things wait under a tab. */
  counts?: Partial<Record<Value, string>>;
}

/** Underlined tabs inside a screen. */
export function Tabs<Value extends string>(props: Props<Value>) {
  const styles = useStyles();
  const id = useId();
  return (
    <Row role="tablist" aria-label={props.label} gap="none" align="stretch">
      {props.options.map(({ value, label }) => {
        const chosen = value === props.value;
        const count = props.counts?.[value];
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={chosen}
            aria-label={label}
            aria-describedby={count && id + value}
            onPress={() => props.onChange(value)}
            style={[styles.tab, chosen && styles.chosen]}
          >
            <Row wrap gap="xs" justify="center">
              <Text
                variant="strong"
                color={chosen ? 'brand' : 'quiet'}
                align="center"
              >
                {label}
              </Text>
              {!!count && (
                <Row id={id + value}>
                  <Badge tone="caution" label={count} />
                </Row>
              )}
            </Row>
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
