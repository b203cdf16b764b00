import type { SharingRules } from '../carrier/settings';
import type { Line } from '../line/product';

/**
 * Counts a number against the day's look-ups, which keeps the customer base
 * from being harvested. Gives the same line if the number was already counted,
 * and null past the limit.
 */
export function withNumberChecked(
  line: Line,
  number: string,
  rules: SharingRules,
): Line | null {
  const { day } = line.sharing.today;
  const numbers = line.checked.day === day ? line.checked.numbers : [];
  if (numbers.includes(number)) {
    return line;
  }
  return numbers.length < rules.numbersCheckedPerDay
    ? { ...line, checked: { day, numbers: [...numbers, number] } }
    : null;
}
