import type { SharingRules } from '../carrier/settings';
import { isUnlimited, type Product } from '../line/product';
import type { StandingGift } from '../line/sharing';
import { refuse, succeed } from '../result';
import { blocks, seenFrom } from './admission';
import { withSharing, type Pair } from './change';
import { checkLine, checkOwnSide, maySendTo } from './limits';
import { sharePolicy } from './policy';

export type StandingTerms = Pick<
  StandingGift,
  'id' | 'gb' | 'when' | 'timesACycle'
>;

export const standingFrom = (line: Product) =>
  line.sharing.standingGifts.filter(gift => gift.line === line.number);

export const standingTo = (line: Product) =>
  line.sharing.standingGifts.filter(gift => gift.to === line.number);

/** Callers choose ids, so one is unique only among its sender's. */
const isSame = (a: StandingGift, b: StandingGift) =>
  a.id === b.id && a.line === b.line;

/** Both lines hold a standing gift, so that each can tell alone when it is due. */
export function withStandingGift(
  { giver, receiver }: Pair,
  gift: StandingGift,
): Pair {
  const holding = (line: Pair['giver'], copy: StandingGift) => {
    const { standingGifts } = line.sharing;
    return withSharing(line, {
      standingGifts: standingGifts.some(one => isSame(one, gift))
        ? standingGifts.map(one => (isSame(one, gift) ? copy : one))
        : [...standingGifts, copy],
    });
  };
  return {
    giver: holding(giver, gift),
    receiver: holding(receiver, { ...gift, stopped: null }),
  };
}

export const withoutStandingGift = (line: Pair['giver'], gift: StandingGift) =>
  withSharing(line, {
    standingGifts: line.sharing.standingGifts.filter(one => !isSame(one, gift)),
  });

function checkNew(
  { giver, receiver }: Pair,
  when: StandingGift['when'],
  rules: SharingRules,
) {
  const isTwin = (gift: StandingGift) =>
    gift.to === receiver.number && gift.when === when;
  if (standingFrom(giver).some(isTwin)) {
    return 'already_standing';
  }
  if (standingFrom(giver).length >= rules.standingGifts) {
    return 'too_many_standing_gifts';
  }
  const isFull =
    standingTo(receiver).length >=
    sharePolicy.incomingStandingGifts *
      (seenFrom(giver, receiver).isInAccount ? 2 : 1);
  return isFull || blocks(receiver, giver) || isUnlimited(receiver, 'dataMB')
    ? 'recipient_full'
    : null;
}

/** Makes a standing gift, or under the same id changes its amounts. Its runs so far still count. */
export function setStanding(
  pair: Pair,
  terms: StandingTerms,
  rules: SharingRules,
) {
  const { giver, receiver } = pair;
  const to = seenFrom(giver, receiver);
  const earlier = standingFrom(giver).find(({ id }) => id === terms.id);
  if (earlier && (earlier.to !== to.number || earlier.when !== terms.when)) {
    return refuse('id_conflict');
  }
  if (terms.when === 'when_low' && !to.isInAccount) {
    return refuse('not_in_account');
  }
  const reason =
    checkOwnSide(giver, to, rules) ??
    checkLine(receiver, rules) ??
    (maySendTo(giver, to) ? null : 'own_limit') ??
    (earlier ? null : checkNew(pair, terms.when, rules));
  if (reason) {
    return refuse(reason);
  }
  const isMonthly = terms.when === 'each_cycle';
  const standingGift: StandingGift = {
    ...terms,
    timesACycle: isMonthly ? 1 : terms.timesACycle,
    line: giver.number,
    to: to.number,
    // A monthly one first runs at the next renewal.
    runs: earlier?.runs ?? {
      cycle: isMonthly ? giver.cycle.startsOn : '',
      count: 1,
    },
    retryOn: null,
    stopped: null,
  };
  return succeed({ standingGift, pair: withStandingGift(pair, standingGift) });
}
