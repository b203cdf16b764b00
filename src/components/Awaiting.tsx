import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SECOND_MS } from '@domain/time';
import { useHeld } from '../hooks/useHeld';
import type { Live } from '../hooks/useLive';
import { useOnline } from '../stores/connection';
import { space } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

const PATIENCE_MS = 12 * SECOND_MS;

/** Stands in for data that has not come: a spinner, then the error with Retry. */
export function Awaiting({
  live,
}: {
  live: Pick<Live<unknown>, 'failed' | 'retry'>;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const online = useOnline();
  const tooLong = useHeld(online, PATIENCE_MS);
  if (online && !live.failed && !tooLong) {
    return (
      <ActivityIndicator
        aria-label={t('loading')}
        size="large"
        color={colors.brand}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      icon={online ? 'alert-circle' : 'wifi-off'}
      tone="caution"
      title={t(online ? 'loadFailed' : 'offline')}
      hint={t('loadFailedHint')}
    >
      <Button variant="secondary" label={t('retry')} onPress={live.retry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });
