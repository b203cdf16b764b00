import { onSchedule } from 'firebase-functions/scheduler';
import { REGION } from '@domain/contract';
import { runDue } from './runDue';

export const scheduledWork = onSchedule(
  { region: REGION, schedule: 'every 5 minutes', timeoutSeconds: 290 },
  async () => {
    await runDue(Date.now());
  },
);
