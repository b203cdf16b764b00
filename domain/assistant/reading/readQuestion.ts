import type { Day } from '../../time';
import type { Question } from '../question';
import { namingOf } from './namingOf';
import { periodOf } from './periodOf';
import { termsOf, type Term } from './termsOf';
import { topicOf, type Topic } from './topicOf';
import { PRODUCTS } from './vocabulary';

const MEASURES = ['data', 'minutes', 'sms'] as const;
const BILLED: Topic[] = ['bill', 'nextBill', 'paid', 'plan'];

/** "¿Y ayer?", "¿y en la fibra?" */
const onlyNarrows = (terms: Term[], owner?: string | null) =>
  terms.every(
    ({ text, meanings }) =>
      text === owner ||
      meanings.some(
        one =>
          one in PRODUCTS ||
          ['time', 'last', 'next', 'days', 'filler'].includes(one),
      ),
  );

/**
 * What a question in Spanish or English asks, about when and about which
 * product. In doubt its topic is `unknown`, never a guess.
 *
 * @param before The chat's last question, which this one may only add to.
 */
export function readQuestion(
  text: string,
  today: Day,
  before?: Question,
): Question {
  const { terms, sentence } = termsOf(text);
  const said = terms.flatMap(term => term.meanings);
  const topic = topicOf(terms);
  const period = periodOf(sentence, today);
  const isBilled = BILLED.some(one => one === (topic ?? before?.topic));
  const product = namingOf(terms, sentence, isBilled);

  const narrows =
    !topic && (period || product) && onlyNarrows(terms, product?.owner);
  if (before && narrows) {
    const same =
      before.topic === 'remaining' && period ? 'usage' : before.topic;
    return {
      ...before,
      topic: same,
      period: period ?? before.period,
      product: product ?? before.product,
    };
  }
  return {
    topic: topic ?? 'unknown',
    period,
    product,
    measure: MEASURES.find(measure => said.includes(measure)) ?? null,
  };
}
