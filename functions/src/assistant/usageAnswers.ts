import { usageAnswer, type Answer } from '@domain/assistant/answer';
import { previousCycle, usedInAnswer } from '@domain/assistant/periods';
import type { Question } from '@domain/assistant/question';
import { totalMB } from '@domain/line/allowance';
import { usageMonths, type UsageMonth } from '@domain/line/collections';
import { isMobile, isUnlimited, type Product } from '@domain/line/product';
import { productRefSchema } from '@domain/support/thread';
import { firestore } from '../core/admin';
import type { Context } from '../core/handle';
import { overdueCents } from './moneyAnswers';

export async function usageIn(
  { caller }: Context,
  { period, measure }: Question,
  product: Product,
): Promise<Answer> {
  if (!period || period === 'thisMonth' || period === 'latest') {
    return usageAnswer(product);
  }
  if (period === 'future' || period === 'unclear') {
    return { kind: 'cannotTell' };
  }
  const days = period === 'previous' ? previousCycle(product) : period;
  const { docs } = await firestore()
    .collection(usageMonths(caller.uid).path)
    .where('number', '==', product.number)
    .where('month', '>=', days.from.slice(0, 7))
    .where('month', '<=', days.to.slice(0, 7))
    .orderBy('month', 'desc')
    .get();
  return usedInAnswer(
    product,
    days,
    docs.map(doc => doc.data() as UsageMonth),
    measure,
  );
}

/** Why a product gives no service, as far as the account can tell. Null if it shows no cause. */
export async function causeOfNoService(
  context: Context,
  product: Product,
  { ranOut = false } = {},
): Promise<Answer | null> {
  const about = productRefSchema.parse(product);
  if (product.status === 'suspended') {
    return {
      kind: 'suspended',
      product: about,
      overdueCents: await overdueCents(context, product),
    };
  }
  const remainingMB = totalMB(product.parts);
  const isLimited = isMobile(product) && !isUnlimited(product, 'dataMB');
  return isLimited && (ranOut || remainingMB === 0)
    ? { kind: 'outOfData', product: about, remainingMB }
    : null;
}
