import { isDeepStrictEqual } from 'node:util';
import { FieldValue, type DocumentData } from 'firebase-admin/firestore';

/** What `update` needs to turn one document into the other. Each field that is sent costs time on both sides. */
export function updateFrom(before: DocumentData, after: DocumentData) {
  const fields: DocumentData = {};
  for (const field in before) {
    if (!(field in after)) {
      fields[field] = FieldValue.delete();
    }
  }
  for (const field in after) {
    if (!isDeepStrictEqual(before[field], after[field])) {
      fields[field] = after[field];
    }
  }
  // It refuses to be given nothing, and its precondition must still be checked.
  return Object.keys(fields).length > 0 ? fields : after;
}
