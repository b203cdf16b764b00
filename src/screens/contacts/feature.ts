import { i18n } from '../../i18n/i18n';
import type { Feature } from '../../navigation/feature';
import { ContactsScreen } from './ContactsScreen';
import { ContactSync } from './ContactSync';
import { EditContactScreen } from './EditContactScreen';
import { ImportContactScreen } from './ImportContactScreen';
import type { ContactsParams } from './params';
import { PickContactScreen } from './PickContactScreen';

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
