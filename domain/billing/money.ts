import { refuse, succeed, type Result } from '../result';
import { tidy } from '../text';
import { CENTS_PER_PESO } from '../units';

const CURRENCY_MARKS =
  /^(?:ARS ?\$?|AR\$|\$) ?|(?:[.,]-)? ?(?:ARS|pesos|\$)?$/gi;

// Three digits after a mark are thousands, one or two are centavos, so
// "1.000" and "1,000" are both a thousand pesos.
const AMOUNT =
  /^(\d{1,12}|[1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3}){0,2})(?:([.,])(\d{0,2}))?$/;

/** An amount of pesos as people type it, or as a spreadsheet saves it. */
export function parsePesos(
  input: string,
): Result<{ cents: number }, 'invalid_input'> {
  const [, pesos, groupMark, decimalMark, centavos = ''] =
    AMOUNT.exec(tidy(input).replace(CURRENCY_MARKS, '')) ?? [];
  if (!pesos || (decimalMark && decimalMark === groupMark)) {
    return refuse('invalid_input');
  }
  return succeed({
    cents:
      Number(pesos.replace(/\D/g, '')) * CENTS_PER_PESO +
      Number(centavos.padEnd(2, '0')),
  });
}
