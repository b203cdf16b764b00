import { pay } from '@domain/billing/calls';
import { isMobile, isPrepaid } from '@domain/line/product';
import { i18n } from '../../i18n/i18n';
import type { Feature } from '../../navigation/feature';
import { BillDetailScreen } from './BillDetailScreen';
import { BillsScreen } from './BillsScreen';
import { PaymentScreen } from './PaymentScreen';
import { PaymentsScreen } from './PaymentsScreen';
import { PaymentWatcher } from './PaymentWatcher';
import { ReceiptScreen } from './ReceiptScreen';
import { TopUpScreen } from './TopUpScreen';

export type BillingParams = {
  Bills: undefined;
  BillDetail: { id: string };
  /**
   * A package with `line` and `packageId`, a top-up with `line` and
   * `amountCents`, and otherwise a bill: `billId`, or the one due first.
   */
  Payment:
    | {
        billId?: string;
        line?: string;
        packageId?: string;
        amountCents?: string;
        /** The package that a top-up is for. */
        forPackageId?: string;
      }
    | undefined;
  Receipt: { id: string; forPackageId?: string };
  Payments: undefined;
  TopUp: { line?: string; packageId?: string } | undefined;
};

export const billing: Feature<BillingParams> = {
  routes: {
    Bills: { path: '', screen: () => BillsScreen, sensitive: true },
    BillDetail: {
      path: 'bill/:id',
      screen: () => BillDetailScreen,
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
