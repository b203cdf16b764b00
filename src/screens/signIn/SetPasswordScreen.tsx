import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signInPolicy } from '@domain/account/policy';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PasswordField } from '../../components/PasswordField';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showDone } from '../../components/Toasts';
import { useLeave } from '../../navigation/useLeave';
import { useSetPassword } from './useSetPassword';

const { min, max } = signInPolicy.passwordLength;

export function SetPasswordScreen() {
  const { t } = useTranslation('signIn');
  const [password, setPassword] = useState('');
  const { run, busy, reason, clear } = useSetPassword();
  const leave = useLeave();

  async function save() {
    if ((await run(password))?.ok) {
      showDone(t('setPassword.saved'));
      leave.back();
    }
  }

  return (
    <Screen title={t('setPassword.title')}>
      <Card>
        <Text color="quiet">{t('setPassword.why')}</Text>
        <PasswordField
          label={t('setPassword.label')}
          hint={t('setPassword.hint', { min })}
          error={reason && t(`reasons.${reason}`, { min })}
          value={password}
          onChangeText={text => {
            setPassword(text);
            clear();
          }}
          onSubmitEditing={save}
          autoComplete="new-password"
          maxLength={max}
          autoFocus
        />
        <Button label={t('setPassword.save')} busy={busy} onPress={save} />
      </Card>
    </Screen>
  );
}
