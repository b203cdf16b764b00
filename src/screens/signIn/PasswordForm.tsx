import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/PasswordField';
import { Text } from '../../components/Text';
import type { FormProps } from './IdForm';

export function PasswordForm({ flow, error }: FormProps) {
  const { t } = useTranslation('signIn');
  const [password, setPassword] = useState('');
  const submit = () => password && flow.finish(password);
  return (
    <>
      <Text color="quiet">{flow.login}</Text>
      <PasswordField
        label={t('password')}
        error={error}
        value={password}
        onChangeText={text => {
          setPassword(text);
          flow.clearError();
        }}
        onSubmitEditing={submit}
        autoComplete="current-password"
        autoFocus
      />
      <Button
        label={t('submit')}
        disabled={!password}
        busy={flow.finishing}
        onPress={submit}
      />
      <Button
        variant="link"
        label={t('recover')}
        busy={flow.starting === 'code'}
        onPress={flow.recoverPassword}
      />
    </>
  );
}
