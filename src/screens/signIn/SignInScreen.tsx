import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LanguageChips, ThemeChips } from '../../components/AppearanceChips';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useSession } from '../../stores/session';
import { SignInForm } from './SignInForm';
import { useSignIn } from './useSignIn';

export function SignInScreen() {
  const { t } = useTranslation('signIn');
  const expired = useSession(session => session.expired);
  const flow = useSignIn();

  return (
    <Screen>
      <Stack gap="xl" justify="center" style={styles.centred}>
        {expired && <Banner tone="caution" text={t('expired')} />}
        <Card title={t('title')}>
          <SignInForm flow={flow} />
        </Card>
        <Stack gap="sm" align="center">
          <LanguageChips />
          <ThemeChips />
        </Stack>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1 } });
