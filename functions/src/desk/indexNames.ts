import { isMember } from '@domain/account/access';
import { users } from '@domain/account/collections';
import { nameKeysOf } from '@domain/desk/nameKeys';
import { firestore } from '../core/admin';
import { forEachDoc } from '../core/forEachDoc';
import { transact } from '../core/transact';

/** Lets agents find by name the accounts that format 1 stored. Safe to repeat. */
export const indexNames = () =>
  forEachDoc(
    firestore().collection(users().path).select('nameKeys'),
    async stored => {
      if (!isMember(stored.id) && !stored.get('nameKeys')) {
        await transact(async tx => {
          const doc = users().doc(stored.id);
          const [user] = await tx.read(doc);
          tx.put(doc, { ...user!, nameKeys: nameKeysOf(user!.name) });
        });
      }
    },
  );
