import { showLine } from '../../functions/src/line/showLine';
import { OperatorError } from '../OperatorError';

export async function showProduct(number: string, nowMs: number) {
  const shown = await showLine(number, nowMs);
  if (!shown) {
    throw new OperatorError(`No product has the number ${number}.`);
  }
  return shown;
}
