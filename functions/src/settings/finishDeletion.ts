import {
  Timestamp,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { chatMessages, chats } from '@domain/assistant/collections';
import { contacts } from '@domain/contacts/collections';
import { deletions } from '@domain/settings/collections';
import { deletionSchema, type Deletion } from '@domain/settings/deletion';
import { currentSignIn } from '../account/authUser';
import { peopleOf } from '../account/peopleOf';
import { firestore } from '../core/admin';
import { forEachDoc } from '../core/forEachDoc';
import { defineJob } from '../core/job';
import { transact } from '../core/transact';

const PAGE_SIZE = 500;

/** Fails if any was written since it was read, as by a customer who has signed in again. */
function eraseUnchanged(docs: QueryDocumentSnapshot[]) {
  const batch = firestore().batch();
  for (const { ref, updateTime } of docs) {
    batch.delete(ref, { lastUpdateTime: updateTime });
  }
  return batch.commit();
}

async function eraseMatches(query: Query) {
  const { docs } = await query.select().limit(PAGE_SIZE).get();
  if (docs.length > 0) {
    await eraseUnchanged(docs);
  }
  if (docs.length === PAGE_SIZE) {
    await eraseMatches(query);
  }
}

const eraseContacts = (uid: string, cutoffMs: number) =>
  eraseMatches(
    firestore()
      .collection(contacts(uid).path)
      .where('syncedAt', '<', Timestamp.fromMillis(cutoffMs)),
  );

const eraseChats = (uid: string, cutoffMs: number) =>
  forEachDoc(
    firestore().collection(chats(uid).path).where('createdAtMs', '<', cutoffMs),
    async chat => {
      const messages = firestore().collection(chatMessages(uid, chat.id).path);
      await eraseMatches(messages);
      await eraseUnchanged([chat]);
    },
  );

/** Removes the holder's and members' sign-ins, contacts and chats from before the cutoff. Safe to repeat. */
export async function finishDeletion(deletion: Deletion, nowMs: number) {
  const { cutoffMs } = deletion;
  for (const uid of await peopleOf(deletion.uid)) {
    await currentSignIn(uid, cutoffMs);
    await eraseContacts(uid, cutoffMs);
    await eraseChats(uid, cutoffMs);
  }
  await transact(async tx =>
    tx.put(deletions().doc(deletion.id), {
      ...deletion,
      dueAtMs: null,
      finishedAtMs: nowMs,
    }),
  );
}

export const finishDeletions = defineJob({
  among: () => firestore().collection(deletions().path),
  dueFrom: 'dueAtMs',
  visit: async (ref, nowMs) =>
    finishDeletion(deletionSchema.parse((await ref.get()).data()), nowMs),
});
