import { logFailure } from '../core/logFailure';
import { JOBS } from './jobs';

/** Runs every job to its end in this process, and gives how many documents each visited. */
export async function runDue(nowMs: number) {
  const failed: string[] = [];
  const counts = await Promise.all(
    Object.entries(JOBS).map(async ([name, job]) => {
      const count = await job(nowMs).catch(error => {
        logFailure(name, error);
        failed.push(name);
        return 0;
      });
      return [name, count] as const;
    }),
  );
  if (failed.length > 0) {
    throw new Error(`Scheduled work failed: ${failed.join(', ')}`);
  }
  return Object.fromEntries(counts);
}
