import { cyclePart, trialPolicy } from '../line/cycle';
import { withParts } from '../line/lineAt';
import { isMobile, type Product } from '../line/product';
import { refuse, succeed } from '../result';
import { addMonths, startOfDayMs } from '../time';

/** Why the line cannot start the free trial. */
export function checkTrial(line: Product) {
  if (!isMobile(line)) {
    return 'not_a_mobile_line';
  }
  if (line.trial) {
    return 'trial_used';
  }
  return line.status === 'suspended' ? 'line_suspended' : null;
}

/** The current cycle is the trial's first month; `renew` grants the others. */
export function startTrial<L extends Product>(line: L, nowMs: number) {
  const reason = checkTrial(line);
  if (reason) {
    return refuse(reason);
  }
  const started: L = {
    ...line,
    trial: { startedAtMs: nowMs, monthsUsed: 0, status: 'active' },
  };
  const grant = cyclePart('trial', trialPolicy.dataMB, line.cycle);
  return succeed({ line: withParts(started, [grant], nowMs) });
}

/** When an active trial ends, or one started in this cycle would. */
export function trialEndMs({ cycle, trial }: Product) {
  const monthsLeft = trialPolicy.months - (trial?.monthsUsed ?? 0);
  return startOfDayMs(addMonths(cycle.startsOn, monthsLeft, cycle.anchorDay));
}
