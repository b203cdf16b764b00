import { pay } from '@domain/billing/calls';
import { isMobile, isPrepaid } from '@domain/line/product';
import { i18n } from '../../i18n/i18n';
import type { Feature } from '../../navigation/feature';
import { BillDetailScreen } from './BillDetailScreen';
import { BillsScreen } from './BillsScreen';
import type { BillingParams } from './params';
import { PaymentScreen } from './PaymentScreen';
import { PaymentsScreen } from './PaymentsScreen';
import { PaymentWatcher } from './PaymentWatcher';
import { ReceiptScreen } from './ReceiptScreen';
import { TopUpScreen } from './TopUpScreen';

export const billing: Feature<BillingParams> = {
  routes: {
    Bills: {
      path: '',
      screen: () => BillsScreen,
      audience: 'holders',
      sensitive: true,
    },
    BillDetail: {
      path: 'bill/:id',
      screen: () => BillDetailScreen,
      audience: 'holders',
      sensitive: true,
    },
    Payment: {
      path: 'pay',
      screen: () => PaymentScreen,
      sensitive: true,
      tile: {
        icon: 'credit-card',
        label: () => i18n.t('billing:payBill'),
        places: { home: 1 },
        needsConnection: true,
        holdersOnly: true,
        suits: product => !isPrepaid(product),
      },
    },
    Receipt: {
      path: 'receipt/:id',
      screen: () => ReceiptScreen,
      sensitive: true,
      resultOf: [pay.name],
    },
    Payments: {
      path: 'payments',
      screen: () => PaymentsScreen,
      sensitive: true,
      tile: {
        icon: 'clock',
        label: () => i18n.t('billing:history.title'),
        places: { menu: 7 },
      },
    },
    TopUp: {
      path: 'top-up',
      screen: () => TopUpScreen,
      sensitive: true,
      tile: {
        icon: 'plus-circle',
        label: () => i18n.t('billing:topUp.action'),
        places: { home: 2, menu: 2 },
        needsConnection: true,
        suits: isMobile,
      },
    },
  },
  watcher: () => PaymentWatcher,
};
