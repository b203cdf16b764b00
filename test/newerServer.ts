import { firestore } from '../functions/src/core/admin';

/** Gives the matching fields, in every document under `path`, a word that no app knows. */
export async function rewordAsNewerServer(path: string, fields: RegExp) {
  for (const collection of await firestore().doc(path).listCollections()) {
    for (const doc of (await collection.get()).docs) {
      const before = JSON.stringify(doc.data());
      const after = JSON.stringify(doc.data(), (field, value) =>
        fields.test(field) && typeof value === 'string'
          ? 'from_the_future'
          : value,
      );
      if (after !== before) {
        await doc.ref.set(JSON.parse(after));
      }
      await rewordAsNewerServer(doc.ref.path, fields);
    }
  }
}
