import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { space } from '../theme/tokens';
import { EmptyState } from './EmptyState';

/** Says why the app cannot go on. It takes the place of the whole navigator, so it cannot use `Screen`. */
export const Standstill = (props: ComponentProps<typeof EmptyState>) => (
  <ScrollView contentContainerStyle={styles.page}>
    <SafeAreaView role="alert">
      <EmptyState {...props} />
    </SafeAreaView>
  </ScrollView>
);

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
});
