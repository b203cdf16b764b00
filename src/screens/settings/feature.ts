import type { Feature } from '../../navigation/feature';

export type SettingsParams = {};

export const settings: Feature<SettingsParams> = { routes: {} };
