import { i18n } from '../../i18n/i18n';
import type { Feature } from '../../navigation/feature';
import { CoverageScreen, StoresScreen, TownCoverageScreen } from './mapScreens';
import type { PlacesParams } from './params';

export const places: Feature<PlacesParams> = {
  routes: {
    Stores: {
      path: 'stores',
      screen: () => StoresScreen,
      audience: 'everyone',
      tile: {
        icon: 'map-pin',
        label: () => i18n.t('places:stores.title'),
        places: { help: 4, menu: 8, prospect: 5 },
      },
    },
    Coverage: {
      path: 'coverage',
      screen: () => CoverageScreen,
      audience: 'everyone',
      tile: {
        icon: 'map',
        label: () => i18n.t('places:coverage.title'),
        places: { help: 5, menu: 9, prospect: 3 },
      },
    },
    TownCoverage: {
      path: 'coverage/:town',
      screen: () => TownCoverageScreen,
      audience: 'everyone',
    },
  },
};
