import { z } from 'zod';
import { serverTime } from '@domain/account/calls';
import { call } from './connection';
import { createStored } from './storedState';

export const useClock = createStored(
  'device',
  'clock',
  z.object({
    /** Add it to the device's time to get the server's. */
    offsetMs: z.number(),
  }),
  { offsetMs: 0 },
);

/** The time by the server's clock, however wrong the device's is. */
export const serverNowMs = () => Date.now() + useClock.getState().offsetMs;

/** False if the server could not be reached. */
export async function syncClock() {
  const reply = await call(serverTime, {});
  if (reply.ok) {
    // A cold start delays only the way there, so the reply's arrival is the better mark.
    await useClock.save({ offsetMs: reply.nowMs - Date.now() });
  }
  return reply.ok;
}
