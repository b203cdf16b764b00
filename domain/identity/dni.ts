import { tidy } from '../text';

/** A CUIL or CUIT: a prefix that tells a person from a company, eight digits, and a check digit. */
const TAX_ID = /^(?:2[03-7](\d{8})|3[034]\d{8})\d$/;
const TAX_ID_WEIGHTS = [5, 4, 3, 2, 7, 6, 5, 4, 3, 2, 1];

const checksOut = (taxId: string) =>
  TAX_ID_WEIGHTS.reduce(
    (sum, weight, at) => sum + weight * Number(taxId[at]),
    0,
  ) %
    11 ===
  0;

/**
 * What identifies a holder, as people write it, or null: the 7 or 8 digits of a
 * DNI, which a person's CUIL or CUIT holds, or the 11 of a company's CUIT.
 */
export function parseDni(input: string): string | null {
  const digits = tidy(input)
    .replace(/[.\s/-]/g, '')
    .replace(/^(?:DNI|CUI[LT]):?/i, '');
  const taxId = checksOut(digits) ? TAX_ID.exec(digits) : null;
  if (taxId && !taxId[1]) {
    return digits;
  }
  return /^0?([1-9]\d{6,7})$/.exec(taxId?.[1] ?? digits)?.[1] ?? null;
}

/** What a holder's stored number is called. */
export const documentNameOf = (dni: string) =>
  TAX_ID.test(dni) ? 'CUIT' : 'DNI';
