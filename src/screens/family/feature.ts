import { isMobile } from '@domain/line/product';
import { i18n } from '../../i18n/i18n';
import type { Feature } from '../../navigation/feature';
import { FamilyLineScreen } from './FamilyLineScreen';
import { FamilyScreen } from './FamilyScreen';
import type { FamilyParams } from './params';

export const family: Feature<FamilyParams> = {
  routes: {
    Family: {
      path: 'family',
      screen: () => FamilyScreen,
      audience: 'holders',
      tile: {
        icon: 'users',
        label: () => i18n.t('family:title'),
        places: { menu: 1.5 },
        suits: (_, all) => all.filter(isMobile).length > 1,
      },
    },
    FamilyLine: {
      path: 'family/:line',
      screen: () => FamilyLineScreen,
      audience: 'holders',
      sensitive: true,
    },
  },
};
