import { logins, users } from '@domain/account/collections';
import { firestore } from '../functions/src/core/admin';
import { csvText } from '../operator/csv/writeCsv';
import { newDni, newNumber, readDoc } from './customers';

/** A row of a products file: a new customer's 15 GB postpaid line, unless told otherwise. */
export const productRow = <Cells extends object>(cells?: Cells) => ({
  dni: newDni(),
  name: 'Lucía Fernández',
  type: 'mobile_postpaid',
  number: newNumber(),
  plan: 'Plan 15 GB',
  price: 18450,
  data_mb: 15360,
  minutes: 1000,
  sms: 500,
  cycle_start: '2026-03-01',
  ...cells,
});

export const fileOf = (...rows: Record<string, string | number>[]) =>
  csvText([...new Set(rows.flatMap(Object.keys))], rows);

/** When each document that an import could change was last written. */
export const storedVersions = () =>
  Promise.all(
    'users logins lines products usage bills refunds adjustments'
      .split(' ')
      .map(async name =>
        (await firestore().collectionGroup(name).select().get()).docs.map(
          doc => doc.updateTime,
        ),
      ),
  );

/** The account that an import made for a DNI. */
export async function importedAccount({ dni }: { dni: string }) {
  const { uid } = await readDoc(logins().doc(dni));
  return {
    ...(await readDoc(users().doc(uid))),
    uid,
    at: (nowMs: number) => ({
      caller: { uid, role: 'customer', signedInAtMs: nowMs },
      address: uid,
      nowMs,
    }),
  };
}
