import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LanguageChips, ThemeChips } from '../src/components/AppearanceChips';
import { Banner } from '../src/components/Banner';
import { bindField } from '../src/components/bindField';
import { Button } from '../src/components/Button';
import { Card } from '../src/components/Card';
import { Field } from '../src/components/Field';
import { PasswordField } from '../src/components/PasswordField';
import { Screen } from '../src/components/Screen';
import { Stack } from '../src/components/Stack';
import { useSession } from '../src/stores/session';
import { useAgentSignIn } from './useAgentSignIn';

export function AgentSignInScreen() {
  const { t } = useTranslation('agentConsole');
  const expired = useSession(session => session.expired);
  const { form, busy, failure } = useAgentSignIn();
  return (
    <Screen>
      <Stack gap="xl" style={styles.centred}>
        {expired && <Banner tone="caution" text={t('reasons.not_signed_in')} />}
        <Card title={t('title')}>
          <Field
            label={t('email')}
            {...bindField(form, 'email')}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoFocus
          />
          <PasswordField
            label={t('password')}
            {...bindField(form, 'password')}
            error={failure && t(`reasons.${failure}`)}
            onSubmitEditing={form.submitForm}
            autoComplete="current-password"
          />
          <Button label={t('signIn')} busy={busy} onPress={form.submitForm} />
        </Card>
        <Stack gap="sm" align="center">
          <LanguageChips />
          <ThemeChips />
        </Stack>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: { width: '100%', maxWidth: 420, margin: 'auto' },
});
