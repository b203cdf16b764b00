import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme/tokens';
import { themedStyles } from '../theme/useColors';
import { TopBar, type TopBarProps } from './TopBar';
import { RevealContext, useReveal } from './useReveal';

interface Props extends TopBarProps {
  children: ReactNode;
  /** Stays under the content and above the keyboard: the screen's main button. */
  footer?: ReactNode;
  /** Turn it off when the content is a list that scrolls itself. */
  scroll?: boolean;
  onRefresh?(): void;
}

/** The frame of every screen. */
export function Screen({
  children,
  footer,
  scroll = true,
  onRefresh,
  ...bar
}: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const { reveal, scrolling } = useReveal();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <TopBar {...bar} />
      {scroll ? (
        <ScrollView
          {...scrolling}
          // A page with no control in it must still scroll from a keyboard.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          refreshControl={
            onRefresh && (
              <RefreshControl refreshing={false} onRefresh={onRefresh} />
            )
          }
        >
          <RevealContext value={reveal}>{children}</RevealContext>
        </ScrollView>
      ) : (
        <View style={styles.page}>{children}</View>
      )}
      {!!footer && <View style={styles.footer}>{footer}</View>}
      {!aboveTabBar && <View style={{ height: bottom }} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
    gap: space.lg,
  },
  footer: {
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    gap: space.sm,
  },
}));
