import type { SharingRules } from '../carrier/settings';
import { nextChangeMs } from '../line/lineAt';
import type { Product } from '../line/product';
import type { StandingGift } from '../line/sharing';
import { refuse } from '../result';
import { addDays, dayOf, startOfDayMs } from '../time';
import type { Pair } from './change';
import { isNearlyEmpty } from './runningLow';
import { send } from './send';
import { standingFrom, standingTo, withStandingGift } from './standingGifts';

// One line sets a standing gift off: a monthly one's sender, or a `when_low` one's recipient.

const setOffBy = (line: Product) => [
  ...standingFrom(line).filter(({ when }) => when === 'each_cycle'),
  ...standingTo(line).filter(({ when }) => when === 'when_low'),
];

export const runsThisCycle = ({ runs }: StandingGift, { cycle }: Product) =>
  runs.cycle === cycle.startsOn ? runs.count : 0;

function dueAtMs(gift: StandingGift, line: Product) {
  if (runsThisCycle(gift, line) >= gift.timesACycle) {
    return startOfDayMs(line.cycle.renewsOn);
  }
  if (gift.when === 'each_cycle') {
    return 0;
  }
  if (isNearlyEmpty(line)) {
    return gift.retryOn ? startOfDayMs(gift.retryOn) : 0;
  }
  return nextChangeMs(line);
}

/** When a line may next set a standing gift off if nothing else changes it, or null for never. */
export function nextRunMs(line: Product) {
  const atMs = Math.min(...setOffBy(line).map(gift => dueAtMs(gift, line)));
  return Number.isFinite(atMs) ? atMs : null;
}

export const dueGiftOf = (line: Product) =>
  setOffBy(line).find(gift => dueAtMs(gift, line) <= line.asOfMs);

const timerOf = ({ giver, receiver }: Pair, { when }: StandingGift) =>
  when === 'each_cycle' ? giver : receiver;

/** What tells a due gift's next run from every other. */
export function runNameOf(pair: Pair, gift: StandingGift) {
  const timer = timerOf(pair, gift);
  return [
    gift.line,
    gift.id,
    timer.cycle.startsOn,
    runsThisCycle(gift, timer),
  ].join();
}

/** Leaves a gift due no more for this run. Missed cycles are skipped, since only the present one is counted. */
export function withRunCounted(pair: Pair, gift: StandingGift) {
  const timer = timerOf(pair, gift);
  const runs = {
    cycle: timer.cycle.startsOn,
    count: runsThisCycle(gift, timer) + 1,
  };
  return { ...gift, runs, retryOn: null, stopped: null };
}

/** An ordinary send or, if a limit stops it, the lines with the reason. `gift` is the sender's copy. */
export function runStanding(
  pair: Pair,
  gift: StandingGift,
  id: string,
  rules: SharingRules,
) {
  const { gb, when } = gift;
  const counted = withRunCounted(pair, gift);
  const sent = send(
    withStandingGift(pair, counted),
    { id, gb, standing: when },
    rules,
  );
  // Two lines that top each other up would pass the same data back and forth.
  const result =
    sent.ok && when === 'when_low' && isNearlyEmpty(sent.change.giver.line)
      ? refuse('not_enough_data')
      : sent;
  if (result.ok) {
    return result;
  }
  const atMs = pair.giver.asOfMs;
  const waiting =
    when === 'each_cycle'
      ? counted
      : { ...gift, retryOn: addDays(dayOf(atMs), 1) };
  const stopped = { reason: result.reason, atMs };
  return { ...result, pair: withStandingGift(pair, { ...waiting, stopped }) };
}
