import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, radius, space } from '../theme/tokens';
import { themedStyles } from '../theme/useColors';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { useTapGuard } from './tapGuard/useTapGuard';
import { Text } from './Text';

interface Props {
  title: string;
  onClose(): void;
  closeLabel?: string;
  children: ReactNode;
}

/** A question or a short choice over the screen. Render it only while it is open. */
export function Sheet({ title, onClose, closeLabel, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const pressOutside = useTapGuard(onClose);
  return (
    <Overlay transparent aria-label={title} onRequestClose={onClose}>
      <View style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={pressOutside}
          style={styles.outside}
        />
        <View style={[styles.sheet, { paddingBottom: bottom }]}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            {children}
            <Button
              variant="link"
              label={closeLabel ?? t('cancel')}
              onPress={onClose}
            />
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flex: 1 },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '90%',
    backgroundColor: colors.bar,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  content: { padding: space.xl, gap: space.md },
}));
