import { auditLines } from './auditLines';
import { auditPayments } from './auditPayments';
import { auditTransfers } from './auditTransfers';

/** Checks all the books, beside live traffic. `onChecked` hears of each thing, with its differences in words. */
export async function audit(onChecked: (differences: string[]) => void) {
  const counts = { lines: 0, transfers: 0, payments: 0, differences: 0 };
  const passes = [
    ['lines', auditLines],
    ['transfers', auditTransfers],
    ['payments', auditPayments],
  ] as const;
  for (const [things, pass] of passes) {
    for await (const differences of pass()) {
      counts[things]++;
      counts.differences += differences.length;
      onChecked(differences);
    }
  }
  return counts;
}
