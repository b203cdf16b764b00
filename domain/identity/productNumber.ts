import { lineNumber } from '../contract';
import { tidy } from '../text';
import { parsePhone } from './phone';

/** A product's number as it is stored, a phone's or an internet service's, or null. */
export function parseProductNumber(input: string): string | null {
  // Ten digits stay as they are either way, and parsing a phone is slow.
  if (/^[1-9]\d{9}$/.test(input)) {
    return input;
  }
  const phone = parsePhone(input);
  // A spreadsheet drops leading zeros, and the service must stay the same one.
  const service = tidy(input)
    .toUpperCase()
    .replace(/^0+(?=\d+$)/, '');
  return phone.ok ? phone.number : (lineNumber.safeParse(service).data ?? null);
}
