import type { Feature } from '../../navigation/feature';

export type PlanParams = {};

export const plan: Feature<PlanParams> = { routes: {} };
