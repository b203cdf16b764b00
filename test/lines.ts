import { newLine } from '@domain/line/newLine';
import type { Line } from '@domain/line/product';
import { MB_PER_GB } from '@domain/units';

export const GB = MB_PER_GB;

/** An instant by the clock in Buenos Aires: `at('2027-01-10 12:00')`. */
export const at = (time: string) =>
  Date.parse(`${time.replace(' ', 'T')}-03:00`);

export const NOW = at('2027-01-10 12:30');

/** A postpaid line as of `NOW`, which renews on the 18th. */
export const aLine = (
  number: string,
  {
    gb = 15,
    anchorDay = 18,
    ...fields
  }: Partial<Line> & { gb?: number; anchorDay?: number } = {},
): Line => ({
  ...newLine(
    {
      number,
      type: 'mobile_postpaid',
      status: 'active',
      plan: {
        name: 'Plan',
        priceCents: 100,
        dataMB: gb * GB,
        minutes: 100,
        sms: 50,
      },
      balanceCents: 0,
      owner: { uid: `owner-of-${number}`, initials: 'AB', sessionsFromMs: 0 },
    },
    anchorDay,
    NOW,
  ),
  ...fields,
});
