import { i18n } from '../../i18n/i18n';
import type { Feature } from '../../navigation/feature';
import { DeviceDetailScreen } from './DeviceDetailScreen';
import { DevicesScreen } from './DevicesScreen';
import { FindOrderScreen } from './FindOrderScreen';
import { OffersScreen } from './OffersScreen';
import { OrderSimScreen } from './OrderSimScreen';
import { OrderStatusScreen } from './OrderStatusScreen';
import type { ProspectParams } from './params';
import { ProspectHomeScreen } from './ProspectHomeScreen';

export const prospect: Feature<ProspectParams> = {
  routes: {
    ProspectHome: {
      path: 'join',
      screen: () => ProspectHomeScreen,
      audience: 'visitors',
    },
    OrderSim: {
      path: 'order-sim',
      screen: () => OrderSimScreen,
      audience: 'visitors',
      tile: {
        icon: 'truck',
        label: () => i18n.t('prospect:order.title'),
        places: { prospect: 1 },
      },
    },
    FindOrder: {
      path: 'orders',
      screen: () => FindOrderScreen,
      audience: 'visitors',
    },
    OrderStatus: {
      path: 'orders/:id',
      screen: () => OrderStatusScreen,
      audience: 'visitors',
    },
    Devices: {
      path: 'devices',
      screen: () => DevicesScreen,
      audience: 'everyone',
      tile: {
        icon: 'smartphone',
        label: () => i18n.t('prospect:devices.title'),
        places: { menu: 10, prospect: 2 },
      },
    },
    DeviceDetail: {
      path: 'devices/:id',
      screen: () => DeviceDetailScreen,
      audience: 'everyone',
    },
    Offers: {
      path: 'offers',
      screen: () => OffersScreen,
      audience: 'everyone',
      tile: {
        icon: 'tag',
        label: () => i18n.t('prospect:offers.title'),
        places: { menu: 11, prospect: 4 },
      },
    },
  },
};
