import { rollOverCycles } from '../billing/rollOverCycles';
import { settlePayments } from '../billing/settlePayments';
import type { Job } from '../core/job';
import { dropEndedRateWindows } from '../core/rateLimit';
import { deliverEvents } from '../link/deliverEvents';
import { finishDeletions } from '../settings/finishDeletion';
import { expireRequests } from '../share/closeRequests';
import { runStandingGifts } from '../share/runStandingGifts';
import { closeResolvedCases } from '../support/closeResolvedCases';

/** They run side by side, so none may count on another having run. */
export const JOBS: Record<string, Job> = {
  settlePayments,
  expireRequests,
  closeResolvedCases,
  finishDeletions,
  dropEndedRateWindows,
  rollOverCycles,
  runStandingGifts,
  deliverEvents,
};
