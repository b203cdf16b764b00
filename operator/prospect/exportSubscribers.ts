import type { Writable } from 'node:stream';
import { offerSubscriptions } from '@domain/prospect/collections';
import { firestore } from '../../functions/src/core/admin';
import { streamOf } from '../../functions/src/core/streamOf';
import { writeCsv } from '../csv/writeCsv';

async function* subscribers(unproven: boolean) {
  const { path, schema } = offerSubscriptions();
  const query = firestore().collection(path).where('optedIn', '==', true);
  for await (const doc of streamOf(query)) {
    const { phone, consentAtMs, provedBy } = schema.parse(doc.data());
    if (unproven === !provedBy) {
      yield { phone, consent_at: new Date(consentAtMs).toISOString() };
    }
  }
}

export const exportSubscribers = (
  output?: Writable,
  { unproven = false } = {},
) => writeCsv(['phone', 'consent_at'], subscribers(unproven), output);
