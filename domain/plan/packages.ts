import { withParts } from '../line/lineAt';
import { isPrepaid, type Product } from '../line/product';
import { refuse, succeed } from '../result';
import { DAY_MS } from '../time';
import type { Package } from './collections';

/** Each is a part in the line's document, which must stay small. */
export const MOST_HELD_PACKAGES = 100;

export const isOfferedTo = ({ type }: Pick<Product, 'type'>, pack: Package) =>
  pack.lineTypes.some(offered => offered === type);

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

/** The line with the package's data, which keeps its own expiry across renewals. */
export const withPackage = <L extends Product>(
  line: L,
  pack: Package,
  nowMs: number,
) =>
  withParts(
    line,
    [
      {
        kind: 'package',
        remainingMB: pack.dataMB,
        expiresAtMs: packageEndMs(pack, nowMs),
      },
    ],
    nowMs,
  );

/** Negative when the balance is short. */
export const balanceAfterCents = (line: Product, pack: Package) =>
  line.balanceCents - pack.priceCents;

/** A prepaid line after paying for the package from its balance. */
export function chargeBalance<L extends Product>(line: L, pack: Package) {
  const reason = checkPackage(line, pack);
  if (reason) {
    return refuse(reason);
  }
  if (!isPrepaid(line)) {
    return refuse('payment_required');
  }
  const balanceCents = balanceAfterCents(line, pack);
  return balanceCents < 0
    ? refuse('not_enough_balance')
    : succeed({ line: { ...line, balanceCents } });
}
