import { addData } from '../line/holdings';
import {
  isPrepaid,
  isUnlimited,
  type Line,
  type Product,
} from '../line/product';
import { DAY_MS } from '../time';
import type { Package } from './collections';

/** Each is a part in the line's document, which must stay small. */
export const MOST_HELD_PACKAGES = 100;

/** An unlimited line would pay for data that it can never use. */
export const isOfferedTo = (line: Product, pack: Package) =>
  !isUnlimited(line, 'dataMB') &&
  pack.lineTypes.some(offered => offered === line.type);

/** Why the line cannot have the package, however it is paid for. */
export function checkPackage(line: Product, pack: Package) {
  if (!isOfferedTo(line, pack)) {
    return 'package_unavailable';
  }
  if (line.status === 'suspended') {
    return 'line_suspended';
  }
  const held = line.parts.filter(part => part.kind === 'package');
  return held.length < MOST_HELD_PACKAGES ? null : 'too_many_packages';
}

export const packageEndMs = (pack: Package, startMs: number) =>
  startMs + pack.validityDays * DAY_MS;

export interface Sale {
  /** The id of the call or payment. */
  id: string;
  /** As it was sold: the catalogue may have changed since. */
  pack: Package;
  paidWith: 'balance' | 'payment';
}

/** The line with the package's data, which keeps its own expiry across renewals. */
export const withPackage = (line: Line, { id, pack, paidWith }: Sale) =>
  addData(
    line,
    {
      kind: 'package',
      ref: id,
      note: pack.name,
      balanceCents: paidWith === 'balance' ? 0 - pack.priceCents : 0,
    },
    [
      {
        kind: 'package',
        remainingMB: pack.dataMB,
        expiresAtMs: packageEndMs(pack, line.asOfMs),
      },
    ],
  );

/** Why the line cannot pay for the package from its balance. */
export function checkBalanceSale(line: Product, pack: Package) {
  const reason = checkPackage(line, pack);
  if (reason || !isPrepaid(line)) {
    return reason ?? 'payment_required';
  }
  return line.balanceCents < pack.priceCents ? 'not_enough_balance' : null;
}
