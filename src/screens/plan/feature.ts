import { isMobile } from '@domain/line/product';
import { activatePackage, activateTrial, renewPlan } from '@domain/plan/calls';
import { i18n } from '../../i18n/i18n';
import type { Feature } from '../../navigation/feature';
import { BenefitsScreen } from './BenefitsScreen';
import { FormerProductScreen } from './FormerProductScreen';
import { MovementsScreen } from './MovementsScreen';
import { PackagesScreen } from './PackagesScreen';
import type { PlanParams } from './params';
import { RenewPlanScreen } from './RenewPlanScreen';
import { TrialScreen } from './TrialScreen';
import { UsageScreen } from './UsageScreen';

export const plan: Feature<PlanParams> = {
  routes: {
    Usage: {
      path: 'usage',
      screen: () => UsageScreen,
      resultOf: [activatePackage.name, activateTrial.name, renewPlan.name],
      tile: {
        icon: 'bar-chart-2',
        label: () => i18n.t('usage.title', { ns: 'plan' }),
        places: { menu: 1 },
      },
    },
    Movements: { path: 'movements', screen: () => MovementsScreen },
    FormerProduct: {
      path: 'former/:line',
      screen: () => FormerProductScreen,
      audience: 'holders',
    },
    RenewPlan: {
      path: 'renew/:line',
      screen: () => RenewPlanScreen,
      sensitive: true,
    },
    Packages: {
      path: 'packages',
      screen: () => PackagesScreen,
      sensitive: true,
      tile: {
        icon: 'package',
        label: () => i18n.t('packages.title', { ns: 'plan' }),
        places: { home: 3, menu: 3 },
        needsConnection: true,
        suits: isMobile,
      },
    },
    Trial: {
      path: 'trial',
      screen: () => TrialScreen,
      tile: {
        icon: 'zap',
        label: () => i18n.t('trial.title', { ns: 'plan' }),
        places: { menu: 4 },
        suits: isMobile,
      },
    },
    Benefits: {
      path: 'benefits',
      screen: () => BenefitsScreen,
      audience: 'holders',
      tile: {
        icon: 'award',
        label: () => i18n.t('benefits.title', { ns: 'plan' }),
        places: { menu: 5 },
      },
    },
  },
};
