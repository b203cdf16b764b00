import { signInPolicy } from '@domain/account/policy';
import { refuse } from '@domain/result';
import { useAction } from '../../hooks/useAction';
import { changePassword } from '../../services/firebase/signIn';

export const useSetPassword = () =>
  useAction(async (password: string) =>
    password.length < signInPolicy.passwordLength.min
      ? refuse('weak_password')
      : changePassword(password),
  );
