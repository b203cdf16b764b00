import type { Feature } from '../../navigation/feature';
import type { SignInParams } from './params';
import { PasswordOffer } from './PasswordOffer';
import { SetPasswordScreen } from './SetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const signIn: Feature<SignInParams> = {
  routes: {
    Welcome: { path: '', screen: () => WelcomeScreen, audience: 'visitors' },
    SignIn: {
      path: 'sign-in',
      screen: () => SignInScreen,
      audience: 'visitors',
    },
    SetPassword: {
      path: 'password',
      screen: () => SetPasswordScreen,
      sensitive: true,
    },
  },
  watcher: () => PasswordOffer,
};
