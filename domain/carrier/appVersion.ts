import type { CarrierSettings } from './settings';

/** The first release sent no version. */
const FIRST_VERSION = '1.0.0';

const rank = (version: string) =>
  version
    .split('.', 3)
    .reduce((sum, part) => sum * 10_000 + parseInt(part, 10), 0);

export const mustUpdate = (
  appVersion: unknown,
  { minAppVersion }: CarrierSettings,
) =>
  !(
    rank(typeof appVersion === 'string' ? appVersion : FIRST_VERSION) >=
    rank(minAppVersion)
  );
