import type { Feature } from '../../navigation/feature';

export type SupportParams = {};

export const support: Feature<SupportParams> = { routes: {} };
