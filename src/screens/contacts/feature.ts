import { i18n } from '../../i18n/i18n';
import type { Feature } from '../../navigation/feature';
import { ContactsScreen } from './ContactsScreen';
import { ContactSync } from './ContactSync';
import { EditContactScreen } from './EditContactScreen';
import { ImportContactScreen } from './ImportContactScreen';
import { PickContactScreen } from './PickContactScreen';

export type ContactsParams = {
  Contacts: undefined;
  /** With `id` it edits that contact; otherwise it adds one, starting from `name` and `phone`. */
  EditContact: { id?: string; name?: string; phone?: string } | undefined;
  ImportContact: undefined;
  PickContact: { mode: 'send' | 'request' } | undefined;
};

export const contacts: Feature<ContactsParams> = {
  routes: {
    Contacts: {
      path: 'contacts',
      screen: () => ContactsScreen,
      tile: {
        icon: 'users',
        label: () => i18n.t('tile', { ns: 'contacts' }),
        places: { menu: 6 },
      },
    },
    EditContact: { path: 'contact', screen: () => EditContactScreen },
    ImportContact: {
      path: 'import-contact',
      screen: () => ImportContactScreen,
    },
    PickContact: { path: 'pick-contact', screen: () => PickContactScreen },
  },
  watcher: () => ContactSync,
};
