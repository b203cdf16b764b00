import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LanguageChips, ThemeChips } from '../../components/AppearanceChips';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { brand } from '../../config/brand';
import { useSession } from '../../stores/session';
import { CodeForm } from './CodeForm';
import { IdForm } from './IdForm';
import { PasswordForm } from './PasswordForm';
import { RecaptchaSheet } from './RecaptchaSheet';
import { useSignIn } from './useSignIn';

export function SignInScreen() {
  const { t } = useTranslation('signIn');
  const expired = useSession(session => session.expired);
  const flow = useSignIn();
  const { step, reason } = flow;
  const error =
    reason && t(`reasons.${reason}`, { help: brand.helpNumbers.fromAnywhere });

  return (
    <Screen>
      <Stack gap="xl" justify="center" style={styles.centred}>
        {expired && <Banner tone="caution" text={t('expired')} />}
        <Card title={t('title')}>
          {!step && <IdForm flow={flow} error={error} />}
          {step?.method === 'password' && (
            <PasswordForm flow={flow} error={error} />
          )}
          {step?.method === 'code' && (
            <CodeForm
              key={step.sessionInfo}
              step={step}
              flow={flow}
              error={error}
            />
          )}
          {step && (
            <Button
              variant="link"
              label={t('startOver')}
              onPress={flow.startOver}
            />
          )}
        </Card>
        <Stack gap="sm" align="center">
          <LanguageChips />
          <ThemeChips />
        </Stack>
      </Stack>
      <RecaptchaSheet />
    </Screen>
  );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1 } });
