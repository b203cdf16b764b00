import { useCallback, useEffect, useState } from 'react';
import { parseContactPhone } from '@domain/contacts/contact';
import { tidy } from '@domain/text';
import { onForeground } from '../../services/deviceEvents';
import { devicePhoneBook } from '../../services/phoneBook/devicePhoneBook';
import type {
  PhoneBookEntry,
  PhoneBookReply,
} from '../../services/phoneBook/PhoneBook';

export type { PhoneBookEntry };

export const hasPhoneBook = devicePhoneBook.exists;

/**
 * An entry's different numbers: messaging apps add their own spelling of each.
 * One that is not Argentine stays as it is, for the next form to say so.
 */
export function distinctPhones({ phones }: PhoneBookEntry) {
  return phones
    .map(({ label, number }) => {
      const parsed = parseContactPhone(number);
      return { label, phone: parsed.ok ? parsed.phone : tidy(number) };
    })
    .filter(
      ({ phone }, index, all) =>
        all.findIndex(other => other.phone === phone) === index,
    );
}

/** The phone's own contacts; `reply` is null while they load. */
export function usePhoneBook() {
  const [reply, setReply] = useState<PhoneBookReply | null>(null);
  const refused = reply?.ok === false && reply.reason === 'permission_refused';

  const read = useCallback(() => {
    setReply(null);
    devicePhoneBook.read().then(setReply);
  }, []);

  useEffect(read, [read]);

  // The customer may come back from the phone's settings with the permission given.
  useEffect(() => {
    if (refused) {
      return onForeground(async () => {
        if (await devicePhoneBook.isPermitted()) {
          read();
        }
      });
    }
  }, [refused, read]);

  return { reply, retry: read };
}
