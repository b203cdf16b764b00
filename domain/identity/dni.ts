import { tidy } from '../text';

/** The 7 or 8 digits of a DNI as people write it, or null. */
export function parseDni(input: string): string | null {
  const digits = tidy(input)
    .replace(/[.\s-]/g, '')
    .replace(/^DNI:?/i, '')
    .replace(/^0/, '');
  return /^[1-9]\d{6,7}$/.test(digits) ? digits : null;
}
