import { isDeepStrictEqual } from 'node:util';
import { logins, users } from '@domain/account/collections';
import { getsBills } from '@domain/billing/billBook';
import {
  openedBy,
  revisedBy,
  type ProductOutcome,
} from '@domain/imports/importedProduct';
import type { ProductRecord } from '@domain/imports/productRecord';
import { refused } from '@domain/imports/verdict';
import { lines } from '@domain/line/collections';
import { lineAt } from '@domain/line/lineAt';
import { inService, type Line } from '@domain/line/product';
import { writeLastBill } from '../../billing/writeLastBill';
import type { Tx } from '../../core/transact';
import { leaveHolder } from '../../line/leaveHolder';
import { putLine } from '../../line/lineStore';

/** Refuses a record that names the number's holder neither as its own nor as the previous one. */
export async function otherHolder(tx: Tx, record: ProductRecord) {
  const { number, dni, previousDni } = record;
  const [line, own] = await tx.read(lines().doc(number), logins().doc(dni));
  if (!line || line.owner.uid === own?.uid) {
    return undefined;
  }
  const [holder] = await tx.read(users().doc(line.owner.uid));
  if (previousDni && previousDni === holder?.dni) {
    return undefined;
  }
  return refused(
    'other_holder',
    previousDni ? 'previousDni' : 'dni',
    `${number} is held by ${holder?.dni}, not ${previousDni ?? dni}. If it changes hands, name its present holder in previous_dni`,
  );
}

/** Changes the account, so that its deletion and its gaining a line cannot miss each other. */
function giveToOwner(tx: Tx, line: Line) {
  const doc = users().doc(line.owner.uid);
  tx.put(doc, { ...tx.known(doc)!, gainedLineAtMs: line.asOfMs });
  putLine(tx, line);
}

async function revise(tx: Tx, line: Line, record: ProductRecord) {
  const revised = revisedBy(record, line);
  if (isDeepStrictEqual(revised, line)) {
    return 'unchanged';
  }
  const billed =
    getsBills(line) && !getsBills(revised)
      ? await writeLastBill(tx, { ...revised, type: line.type })
      : revised;
  putLine(tx, { ...billed, type: revised.type });
  return 'updated';
}

/** Writes a record that `otherHolder` lets through, once `tx` has its owner's account. */
export async function saveLine(
  tx: Tx,
  record: ProductRecord,
  owner: Line['owner'],
  nowMs: number,
): Promise<ProductOutcome> {
  const { number, status } = record;
  const [stored] = await tx.read(lines().doc(number));
  const open = (closed?: Line) =>
    giveToOwner(tx, openedBy(record, owner, nowMs, closed));
  if (!stored) {
    open();
    return 'created';
  }
  const line = lineAt(stored, nowMs);
  if (line.owner.uid !== owner.uid) {
    open(inService(line) ? await leaveHolder(tx, number, nowMs) : line);
    return 'moved';
  }
  if ((status ?? line.status) === 'cancelled') {
    if (!inService(line)) {
      return 'unchanged';
    }
    await leaveHolder(tx, number, nowMs);
    return 'cancelled';
  }
  if (!inService(line)) {
    open(line);
    return 'created';
  }
  return revise(tx, line, record);
}
