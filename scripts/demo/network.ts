import { setTimeout as sleep } from 'node:timers/promises';
import { isMobile } from '@domain/line/product';
import { SECOND_MS } from '@domain/time';
import { BYTES_PER_MB } from '@domain/units';
import {
  openSessions,
  receiveEvents,
} from '../../examples/carrier/standInCarrier';
import { createApiKey, revokeApiKey } from '../../functions/src/link/apiKeys';
import {
  removeWebhook,
  setWebhook,
  webhookStatus,
} from '../../functions/src/link/webhook';
import { functionUrl } from '../lib/functionUrl';
import { beforeExit } from '../lib/programs';
import { ALL_PRODUCTS } from './customers';

const KEY_NAME = 'stand-in';
const REPORT_EVERY_MS = 3 * SECOND_MS;
/** Far more than people use, so that a ring can be seen to move. */
const MOST_BYTES_A_REPORT = 40 * BYTES_PER_MB;

/** With the last run's stand-in gone, its webhook would leave every gift "activating". */
export async function forgetStandIn() {
  await revokeApiKey(KEY_NAME);
  if ((await webhookStatus(Date.now())).url?.endsWith(`/${KEY_NAME}`)) {
    await removeWebhook();
  }
}

/** Gives the stand-in carrier its key and secret, as an operator would, and runs it until the demo ends. */
export async function runNetwork() {
  let secret = '';
  const url = await receiveEvents(
    () => secret,
    ({ type, data }) => console.log(`Verified ${type} ${JSON.stringify(data)}`),
  );
  const [hook, created] = [
    await setWebhook(url),
    await createApiKey(KEY_NAME, Date.now()),
  ];
  if (!hook.ok || !created.ok) {
    throw new Error('The stand-in carrier was refused its webhook or its key.');
  }
  secret = hook.secret;
  const numbers = ALL_PRODUCTS.filter(isMobile).map(({ number }) => number);
  const letLinesBrowse = openSessions(
    functionUrl('carrier/v1'),
    created.key,
    numbers,
  );

  let stopped = false;
  beforeExit(() => (stopped = true));
  console.log(
    '\nThe stand-in carrier is reporting usage, and prints each event that it verifies.',
  );
  while (!stopped) {
    await letLinesBrowse(MOST_BYTES_A_REPORT).catch(
      error => stopped || console.error(error.message),
    );
    await sleep(REPORT_EVERY_MS);
  }
}
