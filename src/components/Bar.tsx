import { View } from 'react-native';
import { radius } from '../theme/tokens';
import { themedStyles } from '../theme/useColors';

interface Props {
  spokenValue: string;
  /** Both from 0 to 1. The faded share follows the solid one. */
  share: number;
  fadedShare?: number;
}

export function Bar({ spokenValue, share, fadedShare = 0 }: Props) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={spokenValue} style={styles.track}>
      <View style={[styles.solid, { width: `${share * 100}%` }]} />
      <View style={[styles.faded, { width: `${fadedShare * 100}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    height: 8,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.brandTint,
  },
  solid: { backgroundColor: colors.brand },
  faded: { backgroundColor: colors.brand, opacity: 0.35 },
}));
