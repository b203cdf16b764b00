import type { Feature } from '../../navigation/feature';

export type PlacesParams = {};

export const places: Feature<PlacesParams> = { routes: {} };
