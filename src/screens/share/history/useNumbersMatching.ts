import { useMemo } from 'react';
import type { Person } from '@domain/contacts/contact';
import { createIndexer, search } from '@domain/contacts/search';
import { completeAreaCode, parsePhone } from '@domain/identity/phone';
import type { Transfer } from '@domain/share/transfer';
import { useContacts } from '../../../hooks/useContacts';
import { useOwnLines } from '../useOwnLines';
import { usePeople, usePickedNames } from '../usePeople';

const indexOf = createIndexer<Person>(person => [person.phone]);

/**
 * The numbers that a search can mean, the likeliest first; undefined with no
 * search. The server knows no names, so they are matched on the device.
 */
export function useNumbersMatching(query: string, known: readonly Transfer[]) {
  const personOf = usePeople();
  const picked = usePickedNames();
  const { contacts } = useContacts();
  const own = useOwnLines().lines.map(line => line.number);
  const saved = useMemo(
    () => (query ? search(indexOf(contacts), query) : []),
    [contacts, query],
  );
  if (!query) {
    return undefined;
  }
  const whole = parsePhone(query);
  if (whole.ok) {
    return [whole.number];
  }

  const inOwnAreas = (local: string) =>
    own.flatMap(number => completeAreaCode(local, number) ?? []);
  const familiar = [
    ...own,
    ...known.map(row => row.otherNumber),
    ...Object.keys(picked),
  ].map(phone => ({
    phone,
    name: personOf({ otherNumber: phone }).name ?? '',
  }));
  const matches = [...search(indexOf(familiar), query), ...saved].flatMap(
    ({ phone }) => (/^(?!15)\d{10}$/.test(phone) ? phone : inOwnAreas(phone)),
  );
  return [...new Set([...inOwnAreas(query), ...matches])];
}
