import type { TransferRole } from '@domain/line/sharing';
import type { Transfer } from '@domain/share/transfer';

export type ShareParams = {
  Share:
    | { mode?: Transfer['kind']; to?: string; name?: string; gb?: string }
    | undefined;
  ShareReview: undefined;
  Transfer: { id: string; role?: TransferRole };
  ShareHistory: undefined;
  ShareInbox: undefined;
  StandingGifts: undefined;
  /** One to change, or else a new one, perhaps for a line of the account. */
  StandingGift: { id?: string; to?: string } | undefined;
  ShareLimits: { line?: string } | undefined;
};
