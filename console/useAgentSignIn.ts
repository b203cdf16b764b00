import { useFormik } from 'formik';
import { tidy } from '@domain/text';
import { useAction } from '../src/hooks/useAction';
import { useClearOnEdit } from '../src/hooks/useClearOnEdit';
import { signInWithPassword } from '../src/services/firebase/signIn';
import { beginSession } from '../src/stores/session';

export function useAgentSignIn() {
  const { run, busy, reason, clear } = useAction(signInWithPassword);
  const form = useFormik({
    initialValues: { email: '', password: '' },
    async onSubmit({ email, password }) {
      const agent = await run(tidy(email), password, 'agent');
      if (agent?.ok) {
        await beginSession(agent.uid);
      }
    },
  });
  useClearOnEdit(form, { clear });
  // Telling other refusals apart would reveal which addresses are agents'.
  const failure =
    reason === 'unreachable' || reason === 'rate_limited'
      ? reason
      : reason && ('wrong_sign_in' as const);
  return { form, busy, failure };
}
