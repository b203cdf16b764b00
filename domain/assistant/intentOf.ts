import { fold } from '../text';
import { BEFORE_NOUN, CUES, FILLERS, TOPICS } from './vocabulary';

const WORDS = {
  ...TOPICS,
  ...CUES,
  beforeNoun: BEFORE_NOUN,
  filler: FILLERS,
};
type Meaning = keyof typeof WORDS;

/** The first rule whose meanings are all in the question gives its intent. */
const RULES = [
  ['agent', 'agent'],
  ['agent', 'talk', 'person'],
  ['phoneSetup', 'setup'],
  ['newCase', 'fault'],
  ['newCase', 'not', 'works'],
  ['unknown', 'otherSense'],
  ['unknown', 'share', 'balance'],
  ['unknown', 'share', 'money'],
  ['unknown', 'give', 'balance'],
  // Lending one's connection is tethering, not Share GB.
  ['unknown', 'share', 'internet'],
  ['unknown', 'share', 'works'],
  ['share', 'share'],
  ['share', 'give', 'data'],
  ['bill', 'bill'],
  ['forecast', 'lasts', 'data'],
  ['forecast', 'until', 'data'],
  ['forecast', 'lasts', 'when'],
  ['forecast', 'lasts', 'howMuch'],
  ['forecast', 'howMuch', 'days', 'data'],
  ['usage', 'left', 'data', 'howMuch'],
  ['packages', 'package'],
  ['packages', 'buy', 'data'],
  ['packages', 'more', 'data'],
  ['packages', 'topUp', 'data'],
  ['packages', 'ranOut', 'data'],
  ['topUp', 'topUp'],
  ['topUp', 'buy', 'balance'],
  ['topUp', 'buy', 'money'],
  ['topUp', 'ranOut', 'balance'],
  ['bill', 'pay'],
  ['bill', 'howMuch', 'must'],
  ['balance', 'balance'],
  ['newCase', 'not', 'internet'],
  ['usage', 'usage'],
  ['usage', 'data'],
  ['usage', 'allowance'],
  ['usage', 'howMuch', 'left'],
  ['usage', 'howMuch', 'used'],
  ['thanks', 'thanks'],
  ['greeting', 'greeting'],
] as const satisfies readonly (readonly [string, ...Meaning[]])[];

export type Intent = (typeof RULES)[number][0];

const LONGEST_PHRASE = 4;
const MOST_UNKNOWN_SHARE = 1 / 4;

/** One spelling for all that sounds alike in Spanish: "kuantos jigas" is "cuántos gigas". */
const soundOf = (word: string) =>
  word
    .replace(/c(?=[ei])|z/g, 's')
    .replace(/g(?=[ei])/g, 'j')
    .replace(/qu?|c(?!h)/g, 'k')
    .replace(/v/g, 'b')
    .replace(/^h/, '')
    .replace(/(.)\1+/g, '$1');

const keyOf = (words: string[]) => words.map(soundOf).join(' ');

const dictionary = new Map<string, Meaning[]>();
for (const [meaning, terms] of Object.entries(WORDS)) {
  for (const term of terms.split(/\s+/)) {
    const key = keyOf(term.split('_'));
    dictionary.set(key, [...(dictionary.get(key) ?? []), meaning as Meaning]);
  }
}

/** The meanings of each word or phrase of a question. An unknown word has none. */
function termsOf(question: string): Meaning[][] {
  const words: string[] =
    fold(question)
      .replace(/['’]/g, '')
      .match(/\b[45]g\b|\p{L}+/gu) ?? [];
  const terms: Meaning[][] = [];
  while (words.length > 0) {
    let length = LONGEST_PHRASE;
    while (length > 1 && !dictionary.has(keyOf(words.slice(0, length)))) {
      length--;
    }
    const key = keyOf(words.splice(0, length));
    // A lone letter is shorthand: "q", "x", "d".
    terms.push(dictionary.get(key) ?? (key.length > 1 ? [] : ['filler']));
  }
  return terms;
}

const isTopic = (term: Meaning[] = []) => term.some(word => word in TOPICS);

/**
 * "La factura de luz" and "my bank balance" use our words for somebody else's
 * things. What gives them away is an unknown noun, or an unknown word beside the topic.
 */
function isForeign(terms: Meaning[][]) {
  const unknownAt = terms.flatMap((term, at) => (term.length ? [] : at));
  const mostUnknown = terms.some(isTopic)
    ? terms.length * MOST_UNKNOWN_SHARE
    : 0;
  return (
    unknownAt.length > mostUnknown ||
    unknownAt.some(
      at =>
        isTopic(terms[at - 1]) ||
        isTopic(terms[at + 1]) ||
        terms[at - 1]?.includes('beforeNoun'),
    )
  );
}

/** What a question in Spanish or English asks for. In doubt it is `unknown`, never a guess. */
export function intentOf(question: string): Intent {
  const terms = termsOf(question);
  const said = new Set(terms.flat());
  const rule = RULES.find(([, ...needed]) => needed.every(m => said.has(m)));
  return rule && !isForeign(terms) ? rule[0] : 'unknown';
}
