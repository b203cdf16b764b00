import { refuse } from '@domain/result';
import type { PhoneBook } from './PhoneBook';

export const devicePhoneBook: PhoneBook = {
  exists: false,
  read: async () => refuse('no_phone_book'),
  isPermitted: async () => false,
};
