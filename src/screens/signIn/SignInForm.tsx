import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { brand } from '../../config/brand';
import { CodeForm } from './CodeForm';
import { IdForm } from './IdForm';
import { PasswordForm } from './PasswordForm';
import { RecaptchaSheet } from './RecaptchaSheet';
import type { SignInFlow } from './useSignIn';

interface Props {
  flow: SignInFlow;
  /** Another way in has the primary button. */
  quiet?: boolean;
}

export function SignInForm({ flow, quiet }: Props) {
  const { t } = useTranslation('signIn');
  const { step } = flow;
  const needsLink = step?.method === 'password' && !step.hasMobile;
  const reason =
    flow.reason === 'wrong_password' && needsLink
      ? 'wrong_password_no_mobile'
      : flow.reason;
  const error =
    reason && t(`reasons.${reason}`, { help: brand.helpNumbers.fromAnywhere });

  return (
    <>
      {!step && <IdForm flow={flow} error={error} quiet={quiet} />}
      {step?.method === 'password' && (
        <PasswordForm step={step} flow={flow} error={error} />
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
      <RecaptchaSheet />
    </>
  );
}
