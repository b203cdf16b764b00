import {
  balanceAnswer,
  billAnswer,
  forecastAnswer,
  usageAnswer,
  type Answer,
} from '@domain/assistant/answer';
import type { Intent } from '@domain/assistant/intentOf';
import { OPEN_BILL_STATUSES, type Bill } from '@domain/billing/bill';
import { bills } from '@domain/billing/collections';
import { products } from '@domain/line/collections';
import { fromStored } from '@domain/collection';
import { productAt } from '@domain/line/lineAt';
import { isMobile, PRODUCT_TYPES, type Product } from '@domain/line/product';
import { firestore } from '../core/admin';
import type { Context } from '../core/handle';

const MOBILE_TYPES = PRODUCT_TYPES.filter(type => isMobile({ type }));

async function firstMobile({ caller, nowMs }: Context) {
  const { docs } = await firestore()
    .collection(products(caller.uid).path)
    .where('type', 'in', MOBILE_TYPES)
    .limit(1)
    .get();
  return (
    docs[0] &&
    productAt(fromStored(products(caller.uid), docs[0].data()), nowMs)
  );
}

async function whatIsOwed({ caller, nowMs }: Context) {
  const { docs } = await firestore()
    .collection(bills(caller.uid).path)
    .where('status', 'in', OPEN_BILL_STATUSES)
    .get();
  const openBills = docs.map(doc => doc.data() as Bill);
  return billAnswer(openBills, nowMs);
}

/** Answers about `product`, or about a mobile line of the same customer when only that makes sense. */
export async function answerTo(
  intent: Intent,
  product: Product,
  context: Context,
): Promise<Answer> {
  const mobile = async () =>
    isMobile(product) ? product : firstMobile(context);

  switch (intent) {
    case 'usage':
      return usageAnswer(product);
    case 'forecast': {
      const line = product.plan.dataMB > 0 ? product : await mobile();
      return line
        ? forecastAnswer(line, context.nowMs)
        : { kind: 'needsMobile' };
    }
    case 'balance':
      // The "saldo" of a home service is what is owed for it.
      return isMobile(product) ? balanceAnswer(product) : whatIsOwed(context);
    case 'bill':
      return whatIsOwed(context);
    case 'share':
    case 'topUp':
    case 'packages':
      return { kind: (await mobile()) ? intent : 'needsMobile' };
    default:
      return { kind: intent };
  }
}
