import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import type { SignInFlow } from './useSignIn';

export interface FormProps {
  flow: SignInFlow;
  error: string | null;
}

export function IdForm({
  flow,
  error,
  quiet,
}: FormProps & { quiet?: boolean }) {
  const { t } = useTranslation('signIn');
  return (
    <>
      {flow.login === null ? (
        error !== null && <Banner tone="bad" text={error} />
      ) : (
        <Field
          label={t('login')}
          hint={t('loginHint')}
          error={error}
          value={flow.login}
          onChangeText={flow.typeLogin}
          onSubmitEditing={() => flow.start('code')}
          inputMode="tel"
          autoComplete="username"
          maxLength={64}
          autoFocus
        />
      )}
      <Button
        variant={quiet ? 'secondary' : 'primary'}
        label={t('byCode')}
        busy={flow.starting === 'code'}
        onPress={() => flow.start('code')}
      />
      <Button
        variant="secondary"
        label={t('byPassword')}
        busy={flow.starting === 'password'}
        onPress={() => flow.start('password')}
      />
    </>
  );
}
