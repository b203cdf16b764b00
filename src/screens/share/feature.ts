import type { Feature } from '../../navigation/feature';

export type ShareParams = {};

export const share: Feature<ShareParams> = { routes: {} };
