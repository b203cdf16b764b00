import { distanceKm, type Point } from './geometry';
import { asWritten, respelled } from './spellings';

export interface Place extends Point {
  name: string;
  /** A store's street, or a town's province. */
  address: string;
  /** A town's partido or departamento, where that has another name. */
  district?: string;
  neighbourhoods?: readonly string[];
}

export const fullNameOf = ({ name, address }: Place) => `${name}, ${address}`;

export const whereaboutsOf = ({ district, address }: Place) =>
  district ? `${district}, ${address}` : address;

/**
 * Sorts places by distance, or by name when `here` is unknown, and gives a
 * function that searches them. Places named as typed come before those that
 * match only by where they are.
 */
export function searchOver<T extends Place>(
  places: readonly T[],
  here?: Point | null,
) {
  const entries = places
    .map(place => {
      const whole = `${place.name} ${whereaboutsOf(place)}`;
      return {
        place,
        name: respelled(place.name),
        words: asWritten(whole) + respelled(whole),
        parts: place.neighbourhoods?.map(respelled).join() ?? '',
        awayKm: here ? distanceKm(here, place) : 0,
      };
    })
    .sort(
      (a, b) =>
        a.awayKm - b.awayKm ||
        Number(a.name > b.name) - Number(a.name < b.name),
    );

  return (query: string): T[] => {
    const phrase = respelled(query);
    const typed = phrase.match(/ \w+/g) ?? [];
    const fit = ({ name }: { name: string }) =>
      Number(`${phrase} `.startsWith(`${name} `)) +
      Number(name.includes(phrase));
    return entries
      .filter(
        ({ words, parts }) =>
          typed.every(word => words.includes(word)) || parts.includes(phrase),
      )
      .sort((a, b) => fit(b) - fit(a))
      .map(({ place }) => place);
  };
}
