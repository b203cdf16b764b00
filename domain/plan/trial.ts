import type { CarrierSettings } from '../carrier/settings';
import { trialPolicy } from '../line/cycle';
import { isMobile, type Line, type Product } from '../line/product';
import { grantTrial } from '../line/renewal';
import { refuse, succeed } from '../result';
import { addMonths, startOfDayMs } from '../time';

/** Why the line cannot start the free trial. */
export function checkTrial(line: Product, settings: CarrierSettings) {
  if (!isMobile(line)) {
    return 'not_a_mobile_line';
  }
  if (line.trial) {
    return 'trial_used';
  }
  if (!settings.trial.enabled) {
    return 'trial_unavailable';
  }
  return line.status === 'suspended' ? 'line_suspended' : null;
}

/** The current cycle is the trial's first month; `renew` grants the others. */
export function startTrial(line: Line, id: string, settings: CarrierSettings) {
  const reason = checkTrial(line, settings);
  if (reason) {
    return refuse(reason);
  }
  const started: Line = {
    ...line,
    trial: { startedAtMs: line.asOfMs, monthsUsed: 0, status: 'active' },
  };
  return succeed({ line: grantTrial(started, id) });
}

/** When an active trial ends, or one started in this cycle would. */
export function trialEndMs({ cycle, trial }: Product) {
  const monthsLeft = trialPolicy.months - (trial?.monthsUsed ?? 0);
  return startOfDayMs(addMonths(cycle.startsOn, monthsLeft, cycle.anchorDay));
}
