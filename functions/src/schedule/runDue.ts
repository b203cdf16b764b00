import { rollOverCycles } from '../billing/rollOverCycles';
import { settlePayments } from '../billing/settlePayments';
import { logFailure } from '../core/logFailure';
import { dropEndedRateWindows } from '../core/rateLimit';
import { finishDeletions } from '../settings/finishDeletion';
import { expireRequests } from '../share/closeRequests';
import { closeResolvedCases } from '../support/closeResolvedCases';

/** Writes down what is due at `nowMs`, and gives how many things it looked at. Safe to repeat. */
export type Job = (nowMs: number) => Promise<number>;

const jobs: Record<string, Job> = {
  settlePayments,
  expireRequests,
  closeResolvedCases,
  finishDeletions,
  dropEndedRateWindows,
  // Last, because after midnight it can use up the time of many runs.
  rollOverCycles,
};

/** Runs every job, also after one fails. */
export async function runDue(nowMs: number) {
  const counts: Record<string, number> = {};
  const failed: string[] = [];
  for (const [name, job] of Object.entries(jobs)) {
    try {
      counts[name] = await job(nowMs);
    } catch (error) {
      logFailure(name, error);
      failed.push(name);
    }
  }
  if (failed.length > 0) {
    throw new Error(`Scheduled work failed: ${failed.join(', ')}`);
  }
  return counts;
}
