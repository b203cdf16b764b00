import { FieldPath } from 'firebase-admin/firestore';
import { memberUidOf } from '@domain/account/access';
import { people } from '@domain/account/collections';
import { firestore } from '../core/admin';

/** The uids of an account's holder and of all who are or were its members. */
export async function peopleOf(account: string) {
  const { docs } = await firestore()
    .collection(people().path)
    .orderBy(FieldPath.documentId())
    .startAt(memberUidOf(account, ''))
    .endAt(memberUidOf(account, '~'))
    .select()
    .get();
  return [account, ...docs.map(({ id }) => id)];
}
