import { useState } from 'react';
import { users } from '@domain/account/collections';
import type { OutputOf } from '@domain/contract';
import { formatPhone, parsePhone } from '@domain/identity/phone';
import { setOfferSubscription } from '@domain/prospect/calls';
import { refuse } from '@domain/result';
import { useAction } from '../../hooks/useAction';
import { useLiveDoc } from '../../hooks/useLive';
import { call } from '../../stores/connection';
import { useUid } from '../../stores/session';

function useOwnMobile() {
  const uid = useUid();
  const user = useLiveDoc(uid ? users().doc(uid) : null, { keep: true });
  return formatPhone(user.data?.mobile ?? '');
}

export function useOffersForm() {
  const ownMobile = useOwnMobile();
  const [typed, setTyped] = useState<string>();
  const [agreed, setAgreed] = useState(false);
  const [saved, setSaved] = useState<OutputOf<typeof setOfferSubscription>>();
  const phone = typed ?? ownMobile;

  async function send(optedIn: boolean) {
    clearOutcome();
    const parsed = parsePhone(phone);
    if (!parsed.ok) {
      return parsed;
    }
    if (optedIn && !agreed) {
      return refuse('consent_required');
    }
    const reply = await call(setOfferSubscription, { phone, optedIn });
    if (reply.ok) {
      setSaved(reply);
      setAgreed(optedIn);
    }
    return reply;
  }

  const subscribe = useAction(() => send(true));
  const unsubscribe = useAction(() => send(false));

  function clearOutcome(): void {
    setSaved(undefined);
    subscribe.clear();
    unsubscribe.clear();
  }

  return {
    phone,
    agreed,
    saved,
    subscribe,
    unsubscribe,
    reason: subscribe.reason ?? unsubscribe.reason,
    typePhone(text: string) {
      setTyped(text);
      clearOutcome();
    },
    agree(value: boolean) {
      setAgreed(value);
      clearOutcome();
    },
  };
}
