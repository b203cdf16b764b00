import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { Sheet } from '../../components/Sheet';
import { useChallenge } from './useChallenge';

/** Phones have no page for Firebase's own reCAPTCHA widget, so it runs in a web view. */
export function RecaptchaSheet() {
  const { t } = useTranslation('signIn');
  const challenge = useChallenge();
  return (
    challenge && (
      <Sheet title={t('checking')} onClose={() => challenge.finish('')}>
        <WebView
          source={challenge.page}
          onMessage={event => challenge.finish(event.nativeEvent.data)}
          onError={() => challenge.finish('')}
          style={styles.page}
        />
      </Sheet>
    )
  );
}

// As tall as reCAPTCHA's picture challenge.
const styles = StyleSheet.create({ page: { height: 500 } });
