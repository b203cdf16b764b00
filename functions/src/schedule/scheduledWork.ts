import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { shifts, type Shift } from '@domain/schedule/collections';
import { MINUTE_MS, SECOND_MS } from '@domain/time';
import type { Job } from '../core/job';
import { logFailure } from '../core/logFailure';
import { RUNTIME } from '../core/runtime';
import { transact } from '../core/transact';
import { JOBS } from './jobs';

const EVERY_MINUTES = 5;
/** Leaves time for the last visits to end before the next run. */
const BUDGET_MS = EVERY_MINUTES * MINUTE_MS - 40 * SECOND_MS;

const startShifts = (names: string[], shift: Shift) =>
  transact(async tx =>
    names.forEach(name => tx.put(shifts().doc(name), shift)),
  );

export const scheduledWork = onSchedule(
  { ...RUNTIME, schedule: `every ${EVERY_MINUTES} minutes` },
  () =>
    startShifts(Object.keys(JOBS), {
      untilMs: Date.now() + BUDGET_MS,
      after: null,
    }),
);

async function workShift(name: string, job: Job, shift: Shift) {
  const { failures } = await job.workSlice(Date.now(), {
    ...shift,
    handOn: after => startShifts([name], { ...shift, after }),
  });
  // Throwing would have the shift sent again. What failed stays due for the next run.
  failures.forEach(error => logFailure(name, error));
}

const workerFor = (name: string, job: Job) =>
  onDocumentWritten(
    {
      ...RUNTIME,
      document: shifts().doc(name).path,
      timeoutSeconds: EVERY_MINUTES * 60,
      // An instance for each slice. One that finds them all busy is sent again.
      concurrency: 1,
      retry: true,
    },
    async ({ data }) => {
      const shift = data?.after.data() as Shift | undefined;
      if (shift && Date.now() < shift.untilMs) {
        await workShift(name, job, shift);
      }
    },
  );

/** Deployed as `job-NAME`. Each has its own instances, so a job that is behind or hangs starves no other. */
export const workers = Object.fromEntries(
  Object.entries(JOBS).map(([name, job]) => [name, workerFor(name, job)]),
);
