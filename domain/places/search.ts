import { fold } from '../text';
import { distanceKm, type Point } from './geometry';

export interface Place extends Point {
  name: string;
  /** A store's street, or a town's province. */
  address: string;
}

export const fullNameOf = ({ name, address }: Place) => `${name}, ${address}`;

const wordsOf = (text: string) => fold(text).match(/[a-z0-9]+/g) ?? [];

/** Every word has a space before it, so that a search can ask for a word's start. */
const spaced = (words: string[]) => ` ${words.join(' ')}`;

/**
 * Sorts places by distance, or by name when `here` is unknown, and gives a
 * function that searches them. Places named as typed come before those that
 * match only by their address.
 */
export function searchOver<T extends Place>(
  places: readonly T[],
  here?: Point | null,
) {
  const entries = places
    .map(place => ({
      place,
      name: spaced(wordsOf(place.name)),
      address: spaced(wordsOf(place.address)),
      awayKm: here ? distanceKm(here, place) : 0,
    }))
    .sort(
      (a, b) =>
        a.awayKm - b.awayKm ||
        Number(a.name > b.name) - Number(a.name < b.name),
    );

  return (query: string): T[] => {
    const words = wordsOf(query);
    const phrase = spaced(words);
    const fit = ({ name }: { name: string }) =>
      Number(name === phrase) + Number(name.includes(phrase));
    return entries
      .filter(({ name, address }) =>
        words.every(word => (name + address).includes(` ${word}`)),
      )
      .sort((a, b) => fit(b) - fit(a))
      .map(({ place }) => place);
  };
}
