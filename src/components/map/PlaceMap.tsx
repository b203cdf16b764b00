import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColors';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { canDrawMap, MapCanvas } from './MapCanvas';
import { ZONE_ALPHA, type MapCanvasProps } from './MapCanvasProps';

interface Props extends MapCanvasProps {
  /** What the zones' colour means. */
  legend?: string;
}

/** For display only: whatever it shows, the screen must also say in text. */
export function PlaceMap({ legend, ...canvas }: Props) {
  const { t } = useTranslation('places');
  const styles = useStyles();
  if (!canDrawMap()) {
    return null;
  }
  return (
    <Stack gap="xs">
      <View style={styles.frame}>
        <MapCanvas key={JSON.stringify(canvas.view)} {...canvas} />
      </View>
      <Row wrap gap="xs" justify="space-between">
        {legend !== undefined && (
          <Row gap="xs">
            <View style={styles.swatch} />
            <Text variant="tag">{legend}</Text>
          </Row>
        )}
        <Text variant="caption" color="quiet">
          {t('map.credit')}
        </Text>
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    height: 280,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
  swatch: {
    width: 14,
    height: 14,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.good,
    backgroundColor: colors.good + ZONE_ALPHA,
  },
}));
