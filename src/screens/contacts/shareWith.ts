import type { Person } from '@domain/contacts/contact';
import { open } from '../../navigation/go';

export const shareWith = ({ name, phone }: Person, mode: 'send' | 'request') =>
  open({ screen: 'Share', params: { to: phone, name, mode } });
