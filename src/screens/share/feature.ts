import { isMobile } from '@domain/line/product';
import { requestGb, sendGb } from '@domain/share/calls';
import { i18n } from '../../i18n/i18n';
import type { Feature } from '../../navigation/feature';
import { ShareScreen } from './compose/ShareScreen';
import { HistoryScreen } from './history/HistoryScreen';
import { InboxScreen } from './inbox/InboxScreen';
import { ShareWatcher } from './inbox/ShareWatcher';
import { LimitsScreen } from './limits/LimitsScreen';
import type { ShareParams } from './params';
import { ReviewScreen } from './review/ReviewScreen';
import { StandingGiftScreen } from './standing/StandingGiftScreen';
import { StandingGiftsScreen } from './standing/StandingGiftsScreen';
import { TransferScreen } from './transfer/TransferScreen';

export const share: Feature<ShareParams> = {
  routes: {
    Share: {
      path: '',
      screen: () => ShareScreen,
      tile: {
        icon: 'repeat',
        label: () => i18n.t('share:title'),
        places: { home: 4 },
        needsConnection: true,
        suits: isMobile,
      },
    },
    ShareReview: {
      path: 'review',
      screen: () => ReviewScreen,
      sensitive: true,
    },
    Transfer: {
      path: 'transfer/:id',
      screen: () => TransferScreen,
      // A request is reviewed and accepted here.
      sensitive: true,
      resultOf: [sendGb.name, requestGb.name],
    },
    ShareHistory: { path: 'transfers', screen: () => HistoryScreen },
    ShareInbox: { path: 'requests', screen: () => InboxScreen },
    StandingGifts: { path: 'standing', screen: () => StandingGiftsScreen },
    StandingGift: {
      path: 'standing/edit',
      screen: () => StandingGiftScreen,
      audience: 'holders',
      sensitive: true,
    },
    ShareLimits: { path: 'limits', screen: () => LimitsScreen },
  },
  watcher: () => ShareWatcher,
};
