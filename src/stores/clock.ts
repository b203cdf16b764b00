import { z } from 'zod';
import { serverTime } from '@domain/account/calls';
import { clockOffsetMs } from '@domain/account/clockOffset';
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
  const askedAtMs = Date.now();
  const reply = await call(serverTime, {});
  if (reply.ok) {
    const reading = {
      askedAtMs,
      answeredAtMs: Date.now(),
      serverMs: reply.nowMs,
    };
    await useClock.save(({ offsetMs }) => ({
      offsetMs: clockOffsetMs(offsetMs, reading),
    }));
  }
  return reply.ok;
}
