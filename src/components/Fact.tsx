import { StyleSheet } from 'react-native';
import { space } from '../theme/tokens';
import { Row } from './Stack';
import { Text } from './Text';

/** A label-and-value row. */
export function Fact({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible wrap gap="none" justify="space-between" style={styles.row}>
      <Text variant="small" color="quiet">
        {label}
      </Text>
      <Text variant="label" selectable>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: space.md, paddingVertical: 2 },
});
