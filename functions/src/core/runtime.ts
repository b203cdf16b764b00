import type { GlobalOptions } from 'firebase-functions/options';
import { REGION } from '@domain/contract';

/** Every function starts from these options. */
export const RUNTIME = {
  region: REGION,
  // A new project's quota can refuse more, and the default is 100.
  maxInstances: 10,
  // With less, an instance takes one request at a time instead of 80.
  cpu: 1,
  // The libraries alone take over half of the default 256.
  memory: '512MiB',
} as const satisfies GlobalOptions;
