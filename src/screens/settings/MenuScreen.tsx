import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card';
import { Circle } from '../../components/Circle';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useProducts } from '../../hooks/useAccount';
import { useTiles } from '../../navigation/useRoutes';
import { space } from '../../theme/tokens';
import { SignOutButton } from './SignOutButton';

const ONE_COLUMN_FROM_FONT_SCALE = 1.3;

export function MenuScreen() {
  const { t } = useTranslation();
  const tiles = useTiles('menu', useProducts().data);
  const { fontScale } = useWindowDimensions();
  const oneColumn = fontScale >= ONE_COLUMN_FROM_FONT_SCALE;

  return (
    <Screen title={t('tabs.Menu')}>
      <Row wrap gap="none" align="stretch" style={styles.grid}>
        {tiles.map(tile => (
          <Touchable
            key={tile.name}
            onPress={tile.open}
            style={[styles.cell, oneColumn && styles.wide]}
          >
            <Card compact style={styles.tile}>
              <Circle icon={tile.icon} size={36} />
              <Text variant="label" style={styles.label}>
                {tile.label}
              </Text>
            </Card>
          </Touchable>
        ))}
      </Row>
      <Stack justify="flex-end" style={styles.foot}>
        <SignOutButton />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -space.md / 2 },
  cell: { width: '50%', padding: space.md / 2 },
  wide: { width: '100%' },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  label: { flex: 1 },
  foot: { flexGrow: 1 },
});
