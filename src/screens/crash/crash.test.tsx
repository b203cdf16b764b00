import * as Sentry from '@sentry/react-native';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { seedCustomer } from '../../../test/customers';
import { launchAs, openScreen, press } from '../../../test/native/app';
import { sentryOptions } from '../../services/crashReports/sentryOptions';

jest.mock('../signIn/SetPasswordScreen', () => ({
  SetPasswordScreen() {
    throw new Error('cannot draw');
  },
}));

beforeEach(async () => {
  sentryOptions.dsn = 'https://key@sentry.invalid/1';
  Linking.getInitialURL.mockResolvedValue(null);
  await launchAs(await seedCustomer());
  // React prints the errors that a boundary catches.
  const printing = jest.spyOn(console, 'error').mockImplementation();
  await openScreen('SetPassword');
  await screen.findByText("We couldn't show this screen");
  printing.mockRestore();
});

test('a screen that fails is reported, and Home comes back even if a link opened it', async () => {
  Linking.getInitialURL.mockResolvedValue('milinea://home/password');
  await press('Back to the start');

  expect(await screen.findByText('Hello,')).toBeOnTheScreen();
  expect(Sentry.captureException).toHaveBeenCalledWith(
    new Error('cannot draw'),
  );
});

test('the customer can start again from sign-in', async () => {
  await press('Sign in again');

  expect(
    await screen.findByLabelText('DNI or mobile number'),
  ).toBeOnTheScreen();
});
