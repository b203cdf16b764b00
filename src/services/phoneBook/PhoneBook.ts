import type { Result } from '@domain/result';

export interface PhoneBookEntry {
  id: string;
  name: string;
  /** As the phone has them, with its own labels. Never empty. */
  phones: { label: string; number: string }[];
}

export type PhoneBookReply = Result<
  { entries: PhoneBookEntry[] },
  'permission_refused' | 'unreadable' | 'no_phone_book'
>;

/** The contacts of the device itself. */
export interface PhoneBook {
  exists: boolean;
  /** Asks for permission, if it has not been given. */
  read(): Promise<PhoneBookReply>;
  /** Never asks. */
  isPermitted(): Promise<boolean>;
}
