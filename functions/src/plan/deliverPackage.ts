import type { Line } from '@domain/line/product';
import {
  activations,
  type Activation,
  type Package,
} from '@domain/plan/collections';
import { packageEndMs, withPackage } from '@domain/plan/packages';
import type { Tx } from '../core/transact';
import { putLine } from '../line/lineStore';

interface Delivery {
  /** The id of the call or payment, which the activation takes. */
  id: string;
  /** Read in this `tx`, and as of `nowMs`. */
  line: Line;
  /** As it was sold: the catalogue may have changed since. */
  pack: Package;
  paidWith: 'balance' | 'payment';
}

/** Adds a package that has been paid for to its line, and records the activation. */
export function deliverPackage(
  tx: Tx,
  { id, line, pack, paidWith }: Delivery,
  nowMs: number,
) {
  const activation: Activation = {
    id,
    kind: 'package',
    line: line.number,
    createdAtMs: nowMs,
    endsAtMs: packageEndMs(pack, nowMs),
    packageId: pack.id,
    name: pack.name,
    dataMB: pack.dataMB,
    priceCents: pack.priceCents,
    paidWith,
  };
  putLine(tx, withPackage(line, pack, nowMs));
  tx.put(activations(line.owner.uid).doc(id), activation);
  return activation;
}
