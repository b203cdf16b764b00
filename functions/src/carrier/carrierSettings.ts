import { SETTINGS_DOC } from '@domain/carrier/collections';
import type { CarrierSettings } from '@domain/carrier/settings';
import type { Doc } from '@domain/collection';
import { SECOND_MS } from '@domain/time';
import { firestore } from '../core/admin';
import { Tx } from '../core/transact';

const KEPT_FOR_MS = 30 * SECOND_MS;

let kept: { settings: CarrierSettings; untilMs: number } | null = null;

/**
 * The carrier's settings, at most half a minute old. Name in `alongside` what
 * `tx` reads next: a copy that is due joins that read, and adds no round trip.
 */
export async function readSettings(
  tx = new Tx(),
  ...alongside: Doc<unknown>[]
) {
  if (kept && kept.untilMs > Date.now()) {
    return kept.settings;
  }
  const untilMs = Date.now() + KEPT_FOR_MS;
  const [stored] = await tx.read(SETTINGS_DOC, ...alongside);
  kept = { settings: SETTINGS_DOC.schema.parse(stored), untilMs };
  return kept.settings;
}

/** Writes one key, such as `sharing.enabled`, and leaves the others as they are. */
export async function saveSetting(key: string, value: unknown) {
  const nested = key
    .split('.')
    .reduceRight((inner, name) => ({ [name]: inner }), value) as object;
  await firestore().doc(SETTINGS_DOC.path).set(nested, { merge: true });
  kept = null;
}
