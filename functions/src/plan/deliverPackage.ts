import type { Line } from '@domain/line/product';
import { activations, type Activation } from '@domain/plan/collections';
import { packageEndMs, withPackage, type Sale } from '@domain/plan/packages';
import type { Tx } from '../core/transact';
import { putLine } from '../line/lineStore';

/** Adds a sold package to its line, and records the activation. */
export function deliverPackage(tx: Tx, line: Line, sale: Sale) {
  const { id, pack, paidWith } = sale;
  const activation: Activation = {
    id,
    kind: 'package',
    line: line.number,
    createdAtMs: line.asOfMs,
    endsAtMs: packageEndMs(pack, line.asOfMs),
    packageId: pack.id,
    name: pack.name,
    dataMB: pack.dataMB,
    priceCents: pack.priceCents,
    paidWith,
  };
  putLine(tx, withPackage(line, sale));
  tx.put(activations(line.owner.uid).doc(id), activation);
  return activation;
}
