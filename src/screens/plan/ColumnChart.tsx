import { View } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColors';

const TALLEST_PT = 128;

interface Props {
  spokenValue: string;
  /** The last one is still growing, and is drawn hollow. */
  columns: { label: string; amount: number; text: string }[];
}

/** Its labels keep their size under large text, so give the figures beside it too. */
export function ColumnChart({ spokenValue, columns }: Props) {
  const styles = useStyles();
  const largest = Math.max(1, ...columns.map(({ amount }) => amount));
  return (
    <View accessible role="img" aria-label={spokenValue}>
      <Row aria-hidden gap="xs" align="flex-end">
        {columns.map(({ label, amount, text }, index) => (
          <Stack key={label} fill gap="xs" align="center">
            <Text
              variant="tag"
              align="center"
              allowFontScaling={false}
              style={styles.figure}
            >
              {text.replace(/\s/, '\n')}
            </Text>
            <View
              style={[
                styles.column,
                index === columns.length - 1 && styles.growing,
                { height: (amount / largest) * TALLEST_PT },
              ]}
            />
            <Text variant="caption" color="quiet" allowFontScaling={false}>
              {label}
            </Text>
          </Stack>
        ))}
      </Row>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  // On a small phone, a fibre line's figure is wider than its column.
  figure: { alignSelf: 'stretch', marginHorizontal: -space.sm },
  column: {
    width: '70%',
    borderWidth: 1,
    borderTopLeftRadius: space.xs,
    borderTopRightRadius: space.xs,
    borderColor: colors.brand,
    backgroundColor: colors.brand,
  },
  growing: { backgroundColor: colors.brandTint },
}));
