import { z } from 'zod';
import { formatPhone } from '@domain/identity/phone';
import { initialsOf } from '@domain/text';
import { useNames } from '../../hooks/useFamily';
import { createStored } from '../../stores/storedState';

export interface Person {
  number: string;
  /** The customer's own name for them, if they have one. */
  name: string | undefined;
  /** That name, or else the number. */
  label: string;
  initials: string;
  /** All that the carrier tells of another customer's name. */
  holderInitials: string;
}

interface OtherParty {
  otherNumber: string;
  otherInitials?: string;
}

/** By number, the names of people who were picked from the phone's address book, or saved with no area code. */
export const usePickedNames = createStored(
  'copy',
  'share/names',
  z.record(z.string()),
  {},
);

/** Gives the function that says who the other party of a transfer is. */
export function usePeople() {
  const nameOf = useNames();
  const picked = usePickedNames();
  return ({ otherNumber: number, otherInitials = '' }: OtherParty): Person => {
    const name = nameOf(number) ?? picked[number];
    return {
      number,
      name,
      label: name ?? formatPhone(number),
      initials: initialsOf(name ?? '') || otherInitials,
      holderInitials: otherInitials,
    };
  };
}
