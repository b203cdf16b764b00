import { fold } from '../../text';
import {
  BEYOND,
  CUES,
  FILLERS,
  PRODUCTS,
  SHORTHAND,
  TALK,
  THINGS,
  TIME,
} from './vocabulary';

const VOCABULARY = {
  ...THINGS,
  ...CUES,
  ...PRODUCTS,
  time: TIME,
  ...TALK,
  ...BEYOND,
  filler: FILLERS,
};
export type Meaning = keyof typeof VOCABULARY;

/** A word or phrase of a question, as the vocabulary spells it. An unknown word has no meanings. */
export interface Term {
  text: string;
  meanings: Meaning[];
}

const LONGEST_PHRASE = 5;
const SHORTEST_MISTYPED = 4;
/** Among more unknown words than this, one that resembles ours is probably not ours. */
const MOST_UNKNOWN_SHARE = 1 / 5;

/** One spelling for all that sounds alike in Spanish: "kuantos jigas" is "cuántos gigas". */
const soundOf = (word: string) =>
  word
    .replace(/c(?=[ei])|z/g, 's')
    .replace(/g(?=[ei])/g, 'j')
    .replace(/qu?|c(?!h)/g, 'k')
    .replace(/ll(?=[aeiou])/g, 'y')
    .replace(/v/g, 'b')
    .replace(/n(?=[bp])/g, 'm')
    .replace(/(^|[aeiou])h/g, '$1')
    .replace(/(.)\1+/g, '$1');

/** Two words are a slip apart if they share one of these: a letter missing, added, changed or moved. */
const slipsOf = (sound: string) => [
  sound,
  ...[...sound.slice(1)].map(
    (_, at) => sound.slice(0, at + 1) + sound.slice(at + 2),
  ),
];

/** Where two entries have one key, the earlier wins. */
const firstOfEach = (entries: (readonly [string, string])[]) =>
  new Map(entries.reverse());

function compile() {
  const meanings = new Map<string, Meaning[]>();
  for (const [meaning, terms] of Object.entries(VOCABULARY)) {
    for (const term of terms.split(/\s+/)) {
      const text = term.replace(/_/g, ' ');
      meanings.set(text, [...(meanings.get(text) ?? []), meaning as Meaning]);
    }
  }
  const all = [...new Set([...meanings.keys()].flatMap(t => t.split(' ')))];
  const words = all.filter(word => !word.endsWith('*'));
  return {
    meanings,
    bySpelling: firstOfEach([
      ...Object.entries(SHORTHAND).flatMap(([word, forms]) =>
        forms.split(' ').map(form => [form, word] as const),
      ),
      ...words.map(word => [word, word] as const),
    ]),
    bySound: firstOfEach(words.map(word => [soundOf(word), word])),
    stems: all
      .filter(word => word.endsWith('*'))
      .map(stem => ({ stem, sound: soundOf(stem.slice(0, -1)) })),
    bySlip: firstOfEach(
      words
        .filter(word => word.length > SHORTEST_MISTYPED)
        .flatMap(word => slipsOf(soundOf(word)).map(s => [s, word] as const)),
    ),
  };
}

let compiled: ReturnType<typeof compile> | undefined;
const dictionary = () => (compiled ??= compile());

function recognised(word: string) {
  const { bySpelling, bySound, stems } = dictionary();
  const heard = soundOf(word);
  return /^\d/.test(word)
    ? word
    : (bySpelling.get(word) ??
        bySound.get(heard) ??
        stems.find(
          ({ stem, sound }) =>
            word.startsWith(stem.slice(0, -1)) || heard.startsWith(sound),
        )?.stem);
}

const guessed = (word: string) =>
  word.length < SHORTEST_MISTYPED
    ? undefined
    : slipsOf(soundOf(word))
        .map(slip => dictionary().bySlip.get(slip))
        .find(Boolean);

function wordsOf(question: string) {
  const typed: string[] =
    fold(question)
      .replace(/['’]/g, '')
      // "¿Tengo gigas o no?" denies nothing.
      .replace(/ o (ya )?no\W*$/, '')
      .match(/\b[345]g\b|\d+(?:\/\d+)*|\p{L}+/gu) ?? [];
  const sure = typed.map(recognised);
  const hopeful = typed.map((word, at) => sure[at] ?? guessed(word));
  const unknown = hopeful.filter(word => !word).length;
  const read = unknown > typed.length * MOST_UNKNOWN_SHARE ? sure : hopeful;
  return typed.flatMap((word, at) => (read[at] ?? word).split(' '));
}

/** Phrases may overlap. A word or phrase that lies wholly inside a longer one does not count. */
export function termsOf(question: string) {
  const { meanings } = dictionary();
  const words = wordsOf(question);
  const terms: Term[] = [];
  let readTo = 0;
  words.forEach((word, from) => {
    let to = Math.min(from + LONGEST_PHRASE, words.length);
    while (to > from + 1 && !meanings.has(words.slice(from, to).join(' '))) {
      to--;
    }
    if (to > readTo) {
      const text = words.slice(from, to).join(' ');
      const isHarmless = word.length === 1 || recognised(word) !== undefined;
      terms.push({
        text,
        meanings: meanings.get(text) ?? (isHarmless ? ['filler'] : []),
      });
      readTo = to;
    }
  });
  return { terms, sentence: words.join(' ') };
}
