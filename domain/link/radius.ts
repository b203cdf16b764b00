import { z } from 'zod';
import type { CarrierSettings } from '../carrier/settings';
import { parseProductNumber } from '../identity/productNumber';
import type { SessionRecord } from '../imports/sessionRecord';
import { totalMB } from '../line/allowance';
import { planStateOf } from '../line/cycle';
import { nextChangeMs } from '../line/lineAt';
import { isUnlimited, type Product } from '../line/product';
import { SECOND_MS } from '../time';
import { BYTES_PER_MB } from '../units';
import { linkPolicy } from './policy';

/** As `rlm_rest` sends it. */
export const radiusPacket = z.record(
  z.object({
    type: z.string().optional(),
    value: z.array(z.union([z.string(), z.number()])),
  }),
);
export type RadiusPacket = z.infer<typeof radiusPacket>;

export const radiusReply = z.object({
  'reply:Session-Timeout': z.number().int(),
  'reply:Filter-Id': z.string().optional(),
  'control:Tmp-Integer64-0': z
    .string()
    .optional()
    .describe(
      'The bytes left. Absent for an unlimited line, and for an empty one that is admitted.',
    ),
});

const textOf = (packet: RadiusPacket, name: string) =>
  String(packet[name]?.value[0] ?? '');
/** RADIUS counters have 32 bits. */
const countOf = (packet: RadiusPacket, name: string) =>
  z.coerce
    .number()
    .int()
    .min(0)
    .lt(2 ** 32)
    .catch(0)
    .parse(textOf(packet, name));

/** The numbers that a packet may be about, the likelier first. A home service's station is its router. */
export const numbersIn = (packet: RadiusPacket) =>
  [
    textOf(packet, 'Calling-Station-Id'),
    textOf(packet, 'User-Name').split('@')[0]!,
  ].flatMap(text => parseProductNumber(text) ?? []);

/** What to tell the gateway, or null to turn the line away. */
export function admissionOf(
  line: Product,
  { radius }: CarrierSettings,
): z.infer<typeof radiusReply> | null {
  if (
    line.status !== 'active' ||
    line.type === 'landline' ||
    planStateOf(line) === 'upcoming'
  ) {
    return null;
  }
  const untilChange = Math.floor(
    (nextChangeMs(line) - line.asOfMs) / SECOND_MS,
  );
  // A timeout of 0 means none to most gateways.
  const within = (seconds: number) => ({
    'reply:Session-Timeout': Math.max(
      1,
      Math.min(seconds, untilChange, radius.longestSessionSeconds),
    ),
  });
  if (isUnlimited(line, 'dataMB')) {
    return within(Infinity);
  }
  const bytes = totalMB(line.parts) * BYTES_PER_MB;
  if (bytes > 0) {
    return { ...within(Infinity), 'control:Tmp-Integer64-0': String(bytes) };
  }
  const briefly = within(linkPolicy.emptySessionSeconds);
  return {
    reject: null,
    admit: briefly,
    restrict: { ...briefly, 'reply:Filter-Id': radius.filterId },
  }[radius.whenEmpty[line.type]];
}

/** By name or by number, as the server's dictionary has it. A Start has no usage to tell. */
const REPORTS = ['Interim-Update', 'Alive', '3', 'Stop', '2'];

/** An accounting packet as a usage record, or null if it is none. */
export function sessionOf(
  packet: RadiusPacket,
  number: string,
  nowMs: number,
): SessionRecord | null {
  if (!REPORTS.includes(textOf(packet, 'Acct-Status-Type'))) {
    return null;
  }
  const bytes = (way: string) =>
    countOf(packet, `Acct-${way}-Gigawords`) * 2 ** 32 +
    countOf(packet, `Acct-${way}-Octets`);
  const delayedMs = nowMs - countOf(packet, 'Acct-Delay-Time') * SECOND_MS;
  const stampedMs = Date.parse(textOf(packet, 'Event-Timestamp'));
  // A gateway whose clock was never set must not lose its bytes for that.
  const isCredible =
    stampedMs <= nowMs + linkPolicy.clockSkewMs &&
    stampedMs > nowMs - linkPolicy.oldestRecordMs;
  const toMs = isCredible ? stampedMs : delayedMs;
  const gateway =
    textOf(packet, 'NAS-Identifier') || textOf(packet, 'NAS-IP-Address');
  return {
    id: `${gateway}/${textOf(packet, 'Acct-Session-Id')}`,
    number,
    from: new Date(
      toMs - countOf(packet, 'Acct-Session-Time') * SECOND_MS,
    ).toISOString(),
    to: new Date(toMs).toISOString(),
    dataBytes: bytes('Input') + bytes('Output'),
  };
}
