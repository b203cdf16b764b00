import { Command } from 'commander';
import { SETTINGS_DOC } from '@domain/carrier/collections';
import { DEFAULT_SETTINGS } from '@domain/carrier/settings';
import { MINUTE_MS } from '@domain/time';
import { readSettings } from '../../functions/src/carrier/carrierSettings';
import { firestore } from '../../functions/src/core/admin';
import { printResult } from '../output';
import { addCarrierCommands } from './commands';

jest.mock('../output');

function settings(...words: string[]) {
  const program = new Command();
  addCarrierCommands({ program, imports: program, exports: program });
  return program.parseAsync(['settings', ...words], { from: 'user' });
}

test('a key that is set changes, and the others keep their defaults', async () => {
  expect(await readSettings()).toEqual(DEFAULT_SETTINGS);
  await Promise.all([
    settings('set', 'sharing.enabled', 'OFF'),
    settings('set', 'sharing.sendsperday', '100'),
    settings('set', 'minAppVersion', '1.10.0'),
  ]);
  await settings('show');
  expect(printResult).toHaveBeenLastCalledWith(
    expect.objectContaining({
      minAppVersion: '1.10.0',
      'sharing.enabled': false,
      'sharing.sendsPerDay': 100,
      'sharing.requestsPerDay': 10,
    }),
  );
});

test.each([
  ['sharing.sendsPerDay', '101', 'from 1 to 100'],
  ['nextBill.ceilingPesos', '50.000', 'in digits alone'],
  ['trial.enabled', 'maybe', 'true or false'],
  ['minAppVersion', '2', 'a version such as 1.1.0'],
  ['sharing', 'false', 'is not one of minAppVersion, sharing.enabled'],
])('%s %s is refused, and changes nothing', async (key, value, message) => {
  const stored = async () =>
    (await firestore().doc(SETTINGS_DOC.path).get()).data();
  const before = await stored();
  await expect(settings('set', key, value)).rejects.toThrow(message);
  expect(await stored()).toEqual(before);
});

test("another process's change is read within a minute, and a damaged value as its default", async () => {
  await readSettings();
  await firestore()
    .doc(SETTINGS_DOC.path)
    .set({ trial: { enabled: false }, sharing: { heldGifts: 'many' } });
  const laterMs = Date.now() + MINUTE_MS;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(laterMs);
  const later = await readSettings().finally(() => clock.mockRestore());
  expect(later).toEqual({ ...DEFAULT_SETTINGS, trial: { enabled: false } });
});
