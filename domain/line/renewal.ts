import type { Cause } from '../books/entry';
import { withPeriod } from '../books/ledger';
import { refuse, succeed } from '../result';
import { dayOf, startOfDayMs, type Day } from '../time';
import {
  billedUntil,
  cycleOn,
  cyclePart,
  planStateOf,
  prorated,
  trialPolicy,
} from './cycle';
import { addData } from './holdings';
import { post, presentLedger, TIME_PASSES } from './post';
import { isPrepaid, isUnlimited, type Booked, type Product } from './product';

/** Gives the plan's allowance for the cycle's days from `planFrom` on. */
export function grantPlan<L extends Booked>(
  line: L,
  cause: Cause,
  planFrom: Day,
  fromMs = line.asOfMs,
): L {
  const { plan, cycle } = line;
  return addData(
    { ...line, cycle: { ...cycle, planFrom } },
    { ...cause, note: plan.name },
    [cyclePart('plan', prorated(plan.dataMB, cycle, planFrom), cycle)],
    { fromMs },
  );
}

/** Starts counting afresh from `fromMs`. Whatever is still owed becomes overage of the time before. */
export const startPeriod = <L extends Booked>(
  line: L,
  fromMs: number,
  metered: boolean,
) =>
  post(line, TIME_PASSES, {
    edit: ledger => withPeriod(ledger, { fromMs, metered }),
  });

/** Starts a line's first cycle, which is under way. Its data is valid from its first day, or from the handover. */
export function startFirstCycle<L extends Booked>(line: L, cause: Cause): L {
  const { startsOn } = line.cycle;
  const fromMs = Math.max(startOfDayMs(startsOn), presentLedger(line).fromMs);
  return startPeriod(
    grantPlan(line, { ...cause, atMs: fromMs }, startsOn, fromMs),
    fromMs,
    !isUnlimited(line, 'dataMB'),
  );
}

/** What a prepaid plan costs and gives for the rest of its cycle, today included. */
export function planOfferOf({ plan, cycle, asOfMs }: Product) {
  const forDaysLeft = (amount: number) =>
    prorated(amount, cycle, dayOf(asOfMs));
  return {
    priceCents: forDaysLeft(plan.priceCents),
    dataMB: forDaysLeft(plan.dataMB),
    minutes: forDaysLeft(plan.minutes),
    sms: forDaysLeft(plan.sms),
  };
}

/** Pays for an unpaid prepaid plan from the balance. */
export function payPlan<L extends Booked>(line: L, ref: string | null) {
  if (planStateOf(line) !== 'unpaid') {
    return refuse('plan_not_due');
  }
  const { priceCents } = planOfferOf(line);
  if (priceCents > Math.max(0, line.balanceCents)) {
    return refuse('not_enough_balance');
  }
  return succeed({
    line: grantPlan<L>(
      { ...line, billedFrom: line.cycle.renewsOn },
      { kind: 'renewal', ref, balanceCents: 0 - priceCents },
      dayOf(line.asOfMs),
    ),
  });
}

/** Gives the trial's data for this cycle. */
export const grantTrial = <L extends Booked>(line: L, ref: string | null) =>
  addData(line, { kind: 'trial', ref }, [
    cyclePart('trial', trialPolicy.dataMB, line.cycle),
  ]);

function nextTrialMonth(trial: Product['trial']): Product['trial'] {
  if (trial?.status !== 'active') {
    return trial;
  }
  const monthsUsed = trial.monthsUsed + 1;
  const status = monthsUsed < trialPolicy.months ? 'active' : 'ended';
  return { ...trial, monthsUsed, status };
}

function renewPlan<L extends Booked>(line: L): L {
  if (!isPrepaid(line)) {
    return grantPlan(line, { kind: 'renewal' }, line.cycle.startsOn);
  }
  const unpaid: L = { ...line, cycle: { ...line.cycle, planFrom: null } };
  const paid = payPlan(unpaid, null);
  return paid.ok ? paid.line : post(unpaid, { kind: 'renewal', unpaid: true });
}

/** A line whose time has just reached its renewal, at the start of the next cycle. */
export function renew<L extends Booked>(ended: L): L {
  const { renewsOn, anchorDay } = ended.cycle;
  let line = renewPlan<L>({
    ...billedUntil(ended, renewsOn),
    cycle: cycleOn(renewsOn, anchorDay),
    plan: ended.nextPlan ?? ended.plan,
    nextPlan: null,
    trial: nextTrialMonth(ended.trial),
  });
  if (line.trial?.status === 'active') {
    line = grantTrial(line, null);
  }
  return startPeriod(line, line.asOfMs, !isUnlimited(line, 'dataMB'));
}
