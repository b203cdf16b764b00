import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Keychain from 'react-native-keychain';
import { WebView } from 'react-native-webview';
import { PASSWORD, seedCustomer } from '../../../test/customers';
import { launch, launchAs, press, type } from '../../../test/native/app';
import { setSignInLanguage } from '../../services/firebase/signIn';
import { solveRecaptcha } from '../../services/recaptcha';

test.each(['dni', 'number'])('signs in by %s and code', async login => {
  const customer = await seedCustomer();
  await launch();
  await press("I'm a customer");
  await type('DNI or mobile number', customer[login]);
  await press('Text me a code');
  const shown = await screen.findByText(/Test code/);
  await type('6-digit code', shown.props.children);

  expect(
    await screen.findByLabelText('Data: 15 GB left of 15 GB'),
  ).toBeOnTheScreen();
});

test('a number signs in with the right password only', async () => {
  const customer = await seedCustomer({ products: [{}, {}] });
  await launch();
  await press("I'm a customer");
  await type('DNI or mobile number', customer.numbers[1]);
  await press('Use my password');
  await type('Password', 'not the one');
  await press('Sign in');
  await screen.findByText(/password isn't right/);
  await type('Password', PASSWORD);
  await press('Sign in');

  expect(await screen.findByText('Hello,')).toBeOnTheScreen();
});

test('keeps the session in the keychain, and the password nowhere', async () => {
  await launchAs(await seedCustomer());

  const keychain = JSON.stringify([...Keychain.entries.values()]);
  const storage = JSON.stringify(
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  );
  expect(keychain).toContain('refreshToken');
  expect(storage).not.toContain('refreshToken');
  expect(keychain + storage).not.toContain(PASSWORD);
});

// The emulator asks for no reCAPTCHA, so this one reply of Google's is a stand-in.
test("a real project's reCAPTCHA runs in a web view, which hands back its token", async () => {
  await launch();
  await press("I'm a customer");
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce(Response.json({ recaptchaSiteKey: 'site-key' }));
  let token;
  await act(async () => {
    setSignInLanguage('es');
    token = solveRecaptcha();
  });

  const view = await waitFor(() => screen.UNSAFE_getByType(WebView));
  expect(view.props.source.html).toContain('data-sitekey="site-key"');
  expect(view.props.source.html).toContain('hl=es-419');
  fireEvent(view, 'message', { nativeEvent: { data: 'solved' } });
  expect(await token).toBe('solved');
  expect(screen.UNSAFE_queryByType(WebView)).toBeNull();
});
