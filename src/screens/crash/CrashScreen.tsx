import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { brand } from '../../config/brand';
import { expireSession, useUid } from '../../stores/session';
import { space } from '../../theme/tokens';

/** Takes the place of the whole navigator, so it cannot use `Screen`. */
export function CrashScreen({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation('crash');
  const uid = useUid();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <SafeAreaView role="alert">
        <EmptyState
          icon="alert-triangle"
          tone="caution"
          title={t('title')}
          hint={t('hint', { help: brand.helpNumbers.fromAnywhere })}
        >
          <Button label={t('restart')} onPress={onRestart} />
          {!!uid && (
            <Button
              variant="link"
              label={t('signInAgain')}
              // Drops the stored copy, which may be the cause, and keeps unsent work.
              onPress={expireSession}
            />
          )}
        </EmptyState>
      </SafeAreaView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
});
