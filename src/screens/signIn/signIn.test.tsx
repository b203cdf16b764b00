import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as Keychain from 'react-native-keychain';
import { PASSWORD, seedCustomer } from '../../../test/customers';
import { launch, launchAs, press, type } from '../../../test/native/app';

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
