import type { Feature } from '../../navigation/feature';

export type BillingParams = {};

export const billing: Feature<BillingParams> = { routes: {} };
