import { SETTINGS_DOC } from '@domain/carrier/collections';
import { callRecords } from '@domain/once/collections';
import { startOfDayMs } from '@domain/time';
import { newId, readLine, seedCustomer } from '../../../test/customers';
import { NOW } from '../../../test/lines';
import { answer, ask, heldGB, send, undo } from '../../../test/sharing';
import {
  activateTrial,
  requestAccountDeletion,
  returnGbGift,
  setGbLimits,
  settleCall,
} from '..';
import { firestore } from '../core/admin';
import { transact, Tx } from '../core/transact';
import { setBarred } from '../share/barSharing';
import { saveSetting } from './carrierSettings';

let ana, beto;
beforeEach(async () => {
  await firestore().doc(SETTINGS_DOC.path).delete();
  [ana, beto] = await Promise.all(
    [2, 15].map(gb =>
      seedCustomer({ nowMs: NOW, products: [{ gb, anchorDay: 11 }] }),
    ),
  );
});
afterEach(() => jest.restoreAllMocks());

const startTrial = () =>
  activateTrial.invoke({ id: newId(), line: ana.number }, ana.at());
const bar = (line, barred = true) =>
  transact(tx => setBarred(tx, line.number, barred));

test.each([
  ['sharing.enabled', on => saveSetting('sharing.enabled', !on)],
  ["a bar on the sender's line", on => bar(ana, on)],
  ["a bar on the recipient's", on => bar(beto, on)],
])(
  '%s stops all that moves data, but not an undo or a decline',
  async (_, stop) => {
    const { transfer: gift } = await send(ana, beto);
    const { transfer: request } = await ask(beto, ana, { gb: 1 });
    await stop(true);
    const replies = [
      await send(ana, beto),
      await ask(ana, beto),
      await answer(ana, request),
      await returnGbGift.invoke({ id: gift.id }, beto.at()),
    ];
    expect(replies.map(({ reason }) => reason)).toEqual(
      Array(4).fill('sharing_unavailable'),
    );
    expect([
      (await undo(ana, gift)).ok,
      (await answer(ana, request, { answer: 'decline' })).ok,
    ]).toEqual([true, true]);
    await stop(false);
    expect((await send(ana, beto)).ok).toBe(true);
  },
);

test('deleting the account does not lift a bar', async () => {
  await bar(ana);
  await requestAccountDeletion.invoke({}, ana.at());
  expect((await readLine(ana.number)).sharing.barred).toBe(true);
});

test.each([
  ['sendsPerDay', () => send(beto, ana), 'daily_limit'],
  ['heldGifts', () => send(beto, ana), 'recipient_full'],
  [
    'requestsPerDay',
    async () => ask(ana, await seedCustomer({ nowMs: NOW })),
    'daily_limit',
  ],
  [
    'openOutgoingRequests',
    async () => ask(ana, await seedCustomer({ nowMs: NOW })),
    'too_many_open_requests',
  ],
  [
    'openIncomingRequests',
    async () => ask(await seedCustomer({ nowMs: NOW }), ana),
    'recipient_full',
  ],
  [
    'numbersCheckedPerDay',
    async () => send(beto, await seedCustomer({ nowMs: NOW })),
    'rate_limited',
  ],
])('sharing.%s of 1 allows one', async (key, act, reason) => {
  await saveSetting(`sharing.${key}`, 1);
  expect([(await act()).reason, (await act()).reason]).toEqual([
    undefined,
    reason,
  ]);
});

test("with sharing.trialData off, the trial's data stays on its line", async () => {
  await startTrial();
  await saveSetting('sharing.trialData', false);
  expect((await send(ana, beto, { gb: 3 })).reason).toBe('not_enough_data');
  await send(ana, beto, { gb: 2 });
  expect((await readLine(ana.number)).parts.map(({ kind }) => kind)).toEqual([
    'trial',
  ]);
  await saveSetting('sharing.trialData', true);
  expect((await send(ana, beto, { gb: 10 })).ok).toBe(true);
});

test('trial.enabled', async () => {
  await saveSetting('trial.enabled', false);
  expect((await startTrial()).reason).toBe('trial_unavailable');
});

test('an app older than minAppVersion moves nothing, and can still settle a call', async () => {
  await saveSetting('minAppVersion', '1.10.0');
  for (const appVersion of [undefined, '1.9.9']) {
    expect((await send(ana, beto, { appVersion })).reason).toBe(
      'update_required',
    );
  }
  expect(await heldGB(ana)).toEqual([2]);
  expect((await settleCall.invoke({ id: newId() }, ana.at())).ok).toBe(true);
  expect((await send(ana, beto, { appVersion: '1.10.0' })).ok).toBe(true);
});

test('a send is one read and one commit', async () => {
  const reads = jest.spyOn(firestore(), 'getAll');
  const commits = jest.spyOn(Tx.prototype, 'commit');
  await send(ana, beto);
  expect([reads.mock.calls.length, commits.mock.calls.length]).toEqual([1, 1]);
});

test('a call that keeps its old time across a renewal cannot pass the cap', async () => {
  const renewalMs = startOfDayMs('2027-01-11');
  await setGbLimits.invoke({ line: beto.number, cycleCapGB: 2 }, beto.at());
  await send(beto, ana, { gb: 2, atMs: renewalMs });
  expect((await send(beto, ana, { gb: 2, atMs: renewalMs - 1 })).reason).toBe(
    'own_limit',
  );
});

test('an id whose record has expired still sends nothing twice', async () => {
  const { transfer } = await send(beto, ana);
  await firestore().doc(callRecords().doc(transfer.id).path).delete();
  expect((await send(beto, ana, { id: transfer.id })).ok).toBe(false);
  expect(await heldGB(beto)).toEqual([14]);
});
