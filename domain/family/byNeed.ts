import { totalMB } from '../line/allowance';
import { isUnlimited, type Product } from '../line/product';

/** Lines with what each has left, the lowest first. Those that can use no gift come last. */
export function byNeed(lines: readonly Product[]) {
  return lines
    .map(line => {
      const leftMB = totalMB(line.parts);
      const unlimited = isUnlimited(line, 'dataMB');
      const canReceive = !unlimited && line.status === 'active';
      return { line, leftMB, unlimited, canReceive };
    })
    .sort(
      (a, b) =>
        Number(b.canReceive) - Number(a.canReceive) || a.leftMB - b.leftMB,
    );
}
export type Need = ReturnType<typeof byNeed>[number];
