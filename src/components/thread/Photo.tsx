import { useTranslation } from 'react-i18next';
import { Image, type ImageStyle } from 'react-native';
import { radius } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColors';

/** Holds its place while `uri` loads, so that a thread does not jump. */
export function Photo({ uri, size }: { uri?: string; size?: ImageStyle }) {
  const { t } = useTranslation('support');
  const styles = useStyles();
  return (
    <Image
      accessible
      role="img"
      aria-label={t('photo.attached')}
      source={uri ? { uri } : undefined}
      resizeMode="contain"
      style={[styles.photo, size ?? styles.small]}
    />
  );
}

const useStyles = themedStyles(colors => ({
  photo: {
    width: '100%',
    borderRadius: radius.control,
    backgroundColor: colors.quietTint,
  },
  small: { height: 160 },
}));
