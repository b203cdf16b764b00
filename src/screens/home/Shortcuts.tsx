import { StyleSheet } from 'react-native';
import type { Product } from '@domain/line/product';
import { Card } from '../../components/Card';
import { Circle } from '../../components/Circle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTiles } from '../../navigation/useRoutes';
import { useOnline } from '../../stores/connection';
import { space } from '../../theme/tokens';

export function Shortcuts({ product }: { product: Product }) {
  const online = useOnline();
  return (
    <Card style={styles.grid}>
      {useTiles('home', [product]).map(tile => (
        <Touchable
          key={tile.name}
          disabled={tile.needsConnection && !online}
          onPress={tile.open}
          style={styles.tile}
        >
          <Circle icon={tile.icon} />
          <Text variant="tag" align="center">
            {tile.label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    padding: space.lg,
  },
  tile: { minWidth: '33.3%', alignItems: 'center', gap: space.xs },
});
