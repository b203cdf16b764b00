import type { Point } from './geometry';

// Hermes stores a flat list of integers in a third of the room of pairs of decimals.
const STEPS_PER_DEGREE = 1000;

/** Latitude and longitude by turns, in thousandths of a degree (about 100 m). */
export const packPoints = (points: readonly Point[]) =>
  points
    .flatMap(({ lat, lng }) => [lat, lng])
    .map(degrees => Math.round(degrees * STEPS_PER_DEGREE));

export const unpackPoints = (packed: readonly number[]): Point[] =>
  Array.from({ length: packed.length / 2 }, (_, index) => ({
    lat: packed[2 * index]! / STEPS_PER_DEGREE,
    lng: packed[2 * index + 1]! / STEPS_PER_DEGREE,
  }));
