import type { Feature } from '../../navigation/feature';

export type ProspectParams = {};

export const prospect: Feature<ProspectParams> = { routes: {} };
