import { RecaptchaVerifier } from 'firebase/auth';
import { auth } from './firebase/app';

export async function solveRecaptcha(): Promise<string> {
  const host = document.body.appendChild(document.createElement('div'));
  const verifier = new RecaptchaVerifier(auth, host, { size: 'invisible' });
  try {
    return await verifier.verify();
  } finally {
    verifier.clear();
    host.remove();
  }
}
