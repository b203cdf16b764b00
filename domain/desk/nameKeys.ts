import { fold } from '../text';

const MOST_WORDS = 6;

export const wordsOf = (name: string) => [
  ...new Set(fold(name).match(/\p{L}{2,}/gu)),
];

const keyOf = (words: string[]) => [...words].sort().join(' ');

/** Firestore matches one element of a list, so each word and each pair of words is one. */
export function nameKeysOf(name: string) {
  const words = wordsOf(name).slice(0, MOST_WORDS);
  return words.flatMap((word, at) => [
    word,
    ...words.slice(0, at).map(other => keyOf([word, other])),
  ]);
}

/** The key that narrows a typed name the most. Empty if it has no word. */
export const searchKeyOf = (typed: string) =>
  keyOf(
    wordsOf(typed)
      .sort((a, b) => b.length - a.length)
      .slice(0, 2),
  );
