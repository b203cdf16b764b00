import { useEffect } from 'react';
import { useUser } from '../../hooks/useAccount';
import { useOnline } from '../../stores/connection';
import {
  receiveContacts,
  useContactSync,
} from '../../stores/contacts/receiveContacts';
import { sendContacts } from '../../stores/contacts/sendContacts';
import { useUid } from '../../stores/session';

/** Syncs contacts both ways whenever the device is online, whichever screen is open. */
export function ContactSync() {
  const uid = useUid();
  const user = useUser().data;
  const ready = useOnline() && !!user;
  const erasedAtMs = user?.erasedAtMs ?? 0;
  const attempt = useContactSync(sync => sync.attempt);

  useEffect(
    () => (ready ? receiveContacts(uid, erasedAtMs) : undefined),
    [ready, uid, erasedAtMs, attempt],
  );
  useEffect(
    () => (ready ? sendContacts(uid, erasedAtMs) : undefined),
    [ready, uid, erasedAtMs],
  );
  return null;
}
