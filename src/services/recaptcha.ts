import { createStore } from 'zustand';
import { firebaseOptions } from '../config/backend';
import { auth } from './firebase/app';

interface Challenge {
  page: { html: string; baseUrl: string };
  /** An empty token means that the check failed or was closed. */
  finish(token: string): void;
}

/** The challenge that `RecaptchaSheet` is showing. */
export const openChallenge = createStore<Challenge | null>(() => null);

const pageFor = (siteKey: string) => `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<script>
  function finish(token) { ReactNativeWebView.postMessage(token || ''); }
  function start() { grecaptcha.execute(); }
</script>
<div class="g-recaptcha" data-sitekey="${encodeURIComponent(siteKey)}" data-size="invisible"
  data-callback="finish" data-error-callback="finish"></div>
<script src="https://www.google.com/recaptcha/api.js?onload=start&hl=${auth.languageCode}" onerror="finish()"></script>`;

/** The token that Firebase Auth wants before it texts a code. */
export async function solveRecaptcha(): Promise<string> {
  const response = await fetch(
    `https://identitytoolkit.googleapis.com/v1/recaptchaParams?key=${firebaseOptions.apiKey}`,
  );
  const { recaptchaSiteKey } = (await response.json()) as {
    recaptchaSiteKey: string;
  };
  return new Promise(resolve =>
    openChallenge.setState({
      page: {
        html: pageFor(recaptchaSiteKey),
        // Firebase accepts tokens only from the project's authorised domains.
        baseUrl: `https://${firebaseOptions.authDomain}`,
      },
      finish(token) {
        openChallenge.setState(null);
        resolve(token);
      },
    }),
  );
}
