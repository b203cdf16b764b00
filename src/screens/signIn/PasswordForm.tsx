import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/PasswordField';
import { Text } from '../../components/Text';
import type { FormProps } from './IdForm';
import type { PasswordStep } from './useSignIn';

export function PasswordForm({
  step,
  flow,
  error,
}: FormProps & { step: PasswordStep }) {
  const { t } = useTranslation('signIn');
  const [password, setPassword] = useState('');
  const submit = () => password && flow.finish(password);
  return (
    <>
      {flow.login !== null && <Text color="quiet">{flow.login}</Text>}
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
      {step.hasMobile && (
        <Button
          variant="link"
          label={t('recover')}
          busy={flow.starting === 'code'}
          onPress={flow.recoverPassword}
        />
      )}
    </>
  );
}
