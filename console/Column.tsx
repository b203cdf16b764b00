import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../src/theme/tokens';

/** Cards in a centred column that scrolls. */
export const Column = ({ children }: { children: ReactNode }) => (
  <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 720,
    alignSelf: 'center',
    padding: space.xl,
    gap: space.md,
  },
});
