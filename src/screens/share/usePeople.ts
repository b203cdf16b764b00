import { formatPhone } from '@domain/identity/phone';
import { initialsOf } from '@domain/text';
import { useContactNames } from '../../hooks/useContacts';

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
  otherInitials: string;
  name?: string;
}

/** Gives the function that says who the other party of a transfer is. */
export function usePeople() {
  const contactNameOf = useContactNames();
  return (other: OtherParty): Person => {
    const name = contactNameOf(other.otherNumber) ?? other.name;
    return {
      number: other.otherNumber,
      name,
      label: name ?? formatPhone(other.otherNumber),
      initials: initialsOf(name ?? '') || other.otherInitials,
      holderInitials: other.otherInitials,
    };
  };
}
