import {
  onAuthStateChanged,
  PhoneAuthProvider,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  type UserCredential,
} from 'firebase/auth';
import type { Role } from '@domain/contract';
import { authPhoneOf } from '@domain/identity/login';
import { refuse, succeed } from '@domain/result';
import { emulators, firebaseOptions } from '../../config/backend';
import { auth } from './app';

const REASON_BY_CODE = {
  'auth/invalid-verification-code': 'wrong_code',
  'auth/invalid-verification-id': 'code_expired',
  'auth/code-expired': 'code_expired',
  'auth/wrong-password': 'wrong_password',
  'auth/user-not-found': 'wrong_password',
  'auth/invalid-credential': 'wrong_password',
  'auth/captcha-check-failed': 'check_failed',
  'auth/too-many-requests': 'rate_limited',
  'auth/quota-exceeded': 'rate_limited',
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  'auth/internal-error': 'unreachable',
} as const;

const toRefusal = ({ code = '' }: { code?: string }) =>
  refuse(
    code in REASON_BY_CODE
      ? REASON_BY_CODE[code as keyof typeof REASON_BY_CODE]
      : 'sign_in_refused',
  );

export const signOutOfFirebase = () => signOut(auth);

/** Anyone can create a Firebase user, so only the server's role claim lets one in. */
const admit = (signingIn: Promise<UserCredential>, role: Role) =>
  signingIn
    .then(async ({ user }) => {
      const { claims } = await user.getIdTokenResult();
      if (claims.role === role) {
        return succeed({ uid: user.uid });
      }
      await signOutOfFirebase();
      return refuse('sign_in_refused');
    })
    .catch(toRefusal);

export const signInWithCode = (sessionInfo: string, code: string) =>
  admit(
    signInWithCredential(auth, PhoneAuthProvider.credential(sessionInfo, code)),
    'customer',
  );

export const signInWithPassword = (
  address: string,
  password: string,
  role: Role,
) => admit(signInWithEmailAndPassword(auth, address, password), role);

/** Sets the language of reCAPTCHA and of the text message, and gives Google's name for it. */
export function setSignInLanguage(language: string) {
  auth.languageCode = language === 'es' ? 'es-419' : language;
  return auth.languageCode;
}

export function requestCode(mobile: string, recaptchaToken: string) {
  // The SDK also calls a verifier's undeclared `_reset`.
  const verifier = {
    type: 'recaptcha',
    verify: async () => recaptchaToken,
    _reset() {},
  };
  return new PhoneAuthProvider(auth)
    .verifyPhoneNumber(authPhoneOf(mobile), verifier)
    .then(sessionInfo => succeed({ sessionInfo }), toRefusal);
}

export const watchFirebaseUser = (listener: (uid: string | null) => void) =>
  onAuthStateChanged(auth, user => listener(user?.uid ?? null));

/** The code that the emulator would have texted. Null in a release build. */
export async function peekDemoCode(sessionInfo: string) {
  if (__DEV__ && emulators) {
    const response = await fetch(
      `http://${emulators.host}:${emulators.ports.auth}/emulator/v1/projects/${firebaseOptions.projectId}/verificationCodes`,
    );
    const { verificationCodes } = (await response.json()) as {
      verificationCodes: { sessionInfo: string; code: string }[];
    };
    return (
      verificationCodes.find(sent => sent.sessionInfo === sessionInfo)?.code ??
      null
    );
  }
  return null;
}
