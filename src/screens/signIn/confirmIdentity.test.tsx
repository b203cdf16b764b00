import { act, screen, waitFor } from '@testing-library/react-native';
import * as Keychain from 'react-native-keychain';
import { setGbLimits } from '@domain/share/calls';
import { MINUTE_MS } from '@domain/time';
import { PASSWORD, readLine, seedCustomer } from '../../../test/customers';
import { launchAs, press, type } from '../../../test/native/app';
import { call } from '../../stores/connection';
import { signOut, useSession } from '../../stores/session';

const CONFIRM = "Confirm it's you";

const leaveIdle = () =>
  act(() => useSession.save({ idleSinceMs: Date.now() - 31 * MINUTE_MS }));
const closePrompt = () =>
  Keychain.prompt.mockRejectedValueOnce(new Error('E_AUTH_CANCELED'));

beforeEach(() => Keychain.prompt.mockClear());

test("the phone's unlock opens a sensitive screen with no tap, and can be asked for again", async () => {
  await launchAs(await seedCustomer());
  await leaveIdle();
  await press('Bills', 'tab');
  await screen.findByText('No bills yet');
  expect(Keychain.prompt.mock.calls).toEqual([[{ title: CONFIRM }]]);

  await leaveIdle();
  closePrompt();
  await press('Menu', 'tab');
  await press(/^\W*Settings$/);
  await waitFor(() => expect(Keychain.prompt).toHaveBeenCalledTimes(2));
  expect(screen.queryByText(/^DNI/)).toBeNull();
  await press("Use the phone's unlock");
  await screen.findByText(/^DNI/);

  await act(signOut);
  expect(await Keychain.hasGenericPassword({ service: 'device-unlock' })).toBe(
    false,
  );
});

test('on any screen, a call that could give something away waits for the confirmation', async () => {
  const customer = await seedCustomer();
  const edit = { line: customer.number, reserveGB: 2 };
  const reserveGB = async () =>
    (await readLine(customer.number)).sharing.settings.reserveGB;
  let reply;
  const startCall = () =>
    act(async () => {
      reply = call(setGbLimits, edit);
    });
  await launchAs(customer);
  await leaveIdle();

  closePrompt();
  await startCall();
  await press('Not now');
  expect((await reply).reason).toBe('not_confirmed');
  expect(await reserveGB()).toBeNull();

  await startCall();
  expect((await reply).ok).toBe(true);
  expect(await reserveGB()).toBe(2);
});

test('a phone that had no lock at sign-in confirms by signing in, whatever lock it has now', async () => {
  Keychain.isPasscodeAuthAvailable.mockResolvedValueOnce(false);
  await launchAs(await seedCustomer());
  await leaveIdle();
  await press('Bills', 'tab');
  await press('Use my password');
  await type('Password', PASSWORD);
  await press('Sign in');

  await screen.findByText('No bills yet');
  expect(Keychain.prompt).not.toHaveBeenCalled();
});
