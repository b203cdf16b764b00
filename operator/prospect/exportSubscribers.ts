import type { Writable } from 'node:stream';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { offerSubscriptions } from '@domain/prospect/collections';
import { firestore } from '../../functions/src/core/admin';
import { writeCsv } from '../csv/writeCsv';

async function* subscribers() {
  const { path, schema } = offerSubscriptions();
  const docs: AsyncIterable<unknown> = firestore()
    .collection(path)
    .where('optedIn', '==', true)
    .stream();
  for await (const doc of docs) {
    const { phone, consentAtMs } = schema.parse(
      (doc as QueryDocumentSnapshot).data(),
    );
    yield { phone, consent_at: new Date(consentAtMs).toISOString() };
  }
}

export const exportSubscribers = (output?: Writable) =>
  writeCsv(['phone', 'consent_at'], subscribers(), output);
