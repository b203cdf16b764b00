import { emulators } from '../config/backend';
import { setSignInLanguage } from './firebase/signIn';
import { solveRecaptcha } from './recaptcha';

/** What a call needs to have a code texted. The token is empty if the check failed. */
export async function prepareCodeRequest(language: string) {
  const locale = setSignInLanguage(language);
  const recaptchaToken = emulators
    ? 'unneeded'
    : await solveRecaptcha().catch(() => '');
  return { locale, recaptchaToken };
}
