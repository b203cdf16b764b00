import { i18n } from '../../i18n/i18n';
import type { Feature } from '../../navigation/feature';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { MenuScreen } from './MenuScreen';
import type { SettingsParams } from './params';
import { SettingsScreen } from './SettingsScreen';

export const settings: Feature<SettingsParams> = {
  routes: {
    Menu: { path: '', screen: () => MenuScreen },
    Settings: {
      path: 'settings',
      screen: () => SettingsScreen,
      sensitive: true,
      tile: {
        icon: 'settings',
        label: () => i18n.t('title', { ns: 'settings' }),
        places: { menu: 12 },
      },
    },
    DeleteAccount: {
      path: 'delete-account',
      screen: () => DeleteAccountScreen,
      audience: 'holders',
      sensitive: true,
    },
  },
};
