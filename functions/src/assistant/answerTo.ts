import { isMember } from '@domain/account/access';
import {
  balanceAnswer,
  forecastAnswer,
  planAnswer,
  usageAnswer,
  type Answer,
} from '@domain/assistant/answer';
import { productsNamed } from '@domain/assistant/productsNamed';
import type { Question } from '@domain/assistant/question';
import { fromStored } from '@domain/collection';
import { products } from '@domain/line/collections';
import { productAt } from '@domain/line/lineAt';
import { isMobile, isUnlimited, type Product } from '@domain/line/product';
import { firestore } from '../core/admin';
import type { Context } from '../core/handle';
import {
  nextBillAnswer,
  overdueCents,
  owedAnswer,
  paidAnswer,
} from './moneyAnswers';
import { causeOfNoService, usageIn } from './usageAnswers';

type Topic = Question['topic'];

const HOLDERS_TOPICS: Topic[] = [
  'bill',
  'nextBill',
  'billCopy',
  'howToPay',
  'benefits',
  'changePlan',
];

/** Their answers have a product's figures, so there must be no doubt about which. */
const TOPICS_WITH_FIGURES: Topic[] = [
  'usage',
  'remaining',
  'forecast',
  'balance',
  'plan',
  'bill',
  'nextBill',
  'paid',
];

async function productsOf({ caller, nowMs }: Context) {
  const own = products(caller.uid);
  const { docs } = await firestore().collection(own.path).get();
  return docs.map(doc => productAt(fromStored(own, doc.data()), nowMs));
}

/** Answers about the product that was named, or else `chosen`, or a mobile line when only that makes sense. */
export async function answerTo(
  question: Question,
  chosen: Product,
  context: Context,
): Promise<Answer> {
  const { topic, period } = question;
  if (isMember(context.caller.uid) && HOLDERS_TOPICS.includes(topic)) {
    return { kind: 'holderOnly' };
  }
  const matches =
    question.product &&
    productsNamed(question.product, await productsOf(context), chosen);
  const named = matches?.length === 1 ? matches[0]! : null;
  if (matches && !named && TOPICS_WITH_FIGURES.includes(topic)) {
    return { kind: 'whichProduct' };
  }
  const product = named ?? chosen;
  const mobile = async () =>
    isMobile(product) ? product : (await productsOf(context)).find(isMobile);
  const isAboutThePast =
    typeof period === 'object' ? period !== null : period === 'previous';

  switch (topic) {
    case 'usage':
      return usageIn(context, question, product);
    case 'remaining':
      return product.status === 'suspended'
        ? (await causeOfNoService(context, product))!
        : usageAnswer(product);
    case 'forecast': {
      const line = named || product.plan.dataMB > 0 ? product : await mobile();
      if (!line) {
        return { kind: 'needsMobile' };
      }
      return isUnlimited(line, 'dataMB')
        ? usageAnswer(line)
        : forecastAnswer(line, context.nowMs);
    }
    case 'plan':
      return planAnswer(product);
    case 'balance':
      // The "saldo" of a home service is what is owed for it.
      return isMobile(product)
        ? balanceAnswer(product, await overdueCents(context, product))
        : owedAnswer(context, named);
    case 'bill':
      return isAboutThePast ? { kind: 'seeBills' } : owedAnswer(context, named);
    case 'nextBill':
      return nextBillAnswer(
        context,
        named ? [named] : await productsOf(context),
      );
    case 'paid':
      return paidAnswer(context, question, named);
    case 'outOfData':
      return (
        (await causeOfNoService(context, product, { ranOut: true })) ?? {
          kind: 'newCase',
        }
      );
    case 'noInternet':
      return (await causeOfNoService(context, product)) ?? { kind: 'newCase' };
    case 'fault':
    case 'suspension': {
      const otherwise = topic === 'fault' ? 'newCase' : 'notSuspended';
      const suspects = named
        ? [named]
        : [product, ...(topic === 'fault' ? [] : await productsOf(context))];
      const cut = suspects.find(({ status }) => status === 'suspended');
      return (
        (cut && (await causeOfNoService(context, cut))) ?? { kind: otherwise }
      );
    }
    case 'share':
    case 'requestGb':
    case 'undoSend':
    case 'shareHistory':
    case 'expiry':
    case 'trial':
    case 'topUp':
    case 'packages':
      return { kind: (await mobile()) ? topic : 'needsMobile' };
    case 'billCopy':
    case 'howToPay':
      return { kind: 'seeBills' };
    case 'complaint':
    case 'changePlan':
      return { kind: 'newCase' };
    case 'yes':
      return { kind: 'thanks' };
    default:
      return { kind: topic };
  }
}
