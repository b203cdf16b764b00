import { readFileSync } from 'node:fs';
import { readQuestion } from '@domain/assistant/reading/readQuestion';
import { productAt } from '@domain/line/lineAt';
import { dayOf } from '@domain/time';
import { seedBill } from '../../../test/bills';
import { readLine, seedCustomer } from '../../../test/customers';
import { answerTo } from './answerTo';

/** By heading, the kinds of answer that are right. */
const RIGHT = {
  usagePeriod: ['usedIn', 'cannotTell'],
  bill: ['bill', 'seeBills'],
  outOfData: ['outOfData', 'packages'],
  suspended: ['notSuspended'],
  share: ['share', 'requestGb'],
  wrongSend: ['undoSend'],
  newCase: ['newCase', 'lostPhone'],
};
const WITH_FIGURES = [
  'usage',
  'usedIn',
  'forecast',
  'balance',
  'bill',
  'nextBill',
  'paid',
  'plan',
  'outOfData',
];

test("everyday phrasings get their answer, and never another question's figures", async () => {
  const customer = await seedCustomer({
    products: [{}, { type: 'fibre' }, { type: 'landline' }],
  });
  await seedBill(customer);
  const context = customer.at();
  const line = productAt(await readLine(customer.number), context.nowMs);
  const asked = [];
  let right: string[] = [];
  for (const text of readFileSync('test/assistant/phrasings.txt', 'utf8').match(
    /^[^#\n].*/gm,
  )!) {
    const heading = /^\[(.*)\]$/.exec(text)?.[1];
    if (heading) {
      right = RIGHT[heading] ?? [heading];
    } else {
      const { kind } = await answerTo(
        readQuestion(text, dayOf(context.nowMs)),
        line,
        context,
      );
      asked.push({ text, kind, isRight: right.includes(kind) });
    }
  }
  const missed = asked.filter(({ isRight }) => !isRight);
  expect(asked).toHaveLength(200);
  expect(missed.filter(({ kind }) => WITH_FIGURES.includes(kind))).toEqual([]);
  expect(missed.length).toBeLessThanOrEqual(0.15 * asked.length);
});
