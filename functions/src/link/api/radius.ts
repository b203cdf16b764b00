import { lines } from '@domain/line/collections';
import { lineAt } from '@domain/line/lineAt';
import {
  admissionOf,
  numbersIn,
  sessionOf,
  type RadiusPacket,
} from '@domain/link/radius';
import { Tx } from '../../core/transact';
import { Problem } from './Problem';
import { TAKE } from './records';

export async function authorize(packet: RadiusPacket, nowMs: number) {
  const tx = new Tx();
  const line = (await tx.read(...numbersIn(packet).map(lines().doc))).find(
    Boolean,
  );
  const reply = line && admissionOf(lineAt(line, nowMs), tx.settings);
  if (!reply) {
    throw new Problem(403, 'The line is unknown, suspended or out of data.');
  }
  return reply;
}

/** A packet that names no line is answered too, or the gateway would send it for ever. */
export async function account(packet: RadiusPacket, nowMs: number) {
  for (const number of numbersIn(packet)) {
    const record = sessionOf(packet, number, nowMs);
    const [result] = record ? (await TAKE.usage([record])).results : [];
    if (result?.reason !== 'unknown_number') {
      return;
    }
  }
}
