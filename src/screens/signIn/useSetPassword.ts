import { setPassword } from '@domain/account/calls';
import { signInPolicy } from '@domain/account/policy';
import { refuse } from '@domain/result';
import { SECOND_MS } from '@domain/time';
import { useAction } from '../../hooks/useAction';
import { signInWithPassword } from '../../services/firebase/signIn';
import { askFor } from '../../stores/confirmation';
import { call } from '../../stores/connection';
import { retryContactSync } from '../../stores/contacts/receiveContacts';
import { restartFeeds } from '../../stores/feeds';
import { whileRenewing } from '../../stores/session';

/** The server ends every session up to this second, so this device then signs in again. */
async function save(password: string) {
  const reply = await whileRenewing(async () => {
    const saved = await call(setPassword, { password });
    if (saved.ok) {
      await new Promise<void>(wake => setTimeout(wake, SECOND_MS));
      await signInWithPassword(saved.alias, password, 'customer');
    }
    return saved;
  });
  restartFeeds();
  retryContactSync();
  return reply;
}

export const useSetPassword = () =>
  useAction(async (password: string) => {
    if (password.length < signInPolicy.passwordLength.min) {
      return refuse('weak_password');
    }
    const reply = await save(password);
    const stale = !reply.ok && reply.reason === 'sign_in_again';
    return stale && (await askFor('signIn')) ? save(password) : reply;
  });
