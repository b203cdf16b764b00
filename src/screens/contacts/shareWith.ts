import type { Person } from '@domain/contacts/contact';
import { go } from '../../navigation/go';

export const shareWith = ({ name, phone }: Person, mode: 'send' | 'request') =>
  go('Share', { to: phone, name, mode });
