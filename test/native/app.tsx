import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { go, type Destination } from '../../src/navigation/go';
import { PASSWORD, type Customer } from '../customers';

/** Starts the whole app as on a new phone. */
export async function launch() {
  await AsyncStorage.clear();
  render(<App />);
}

export const readStorage = async () =>
  AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

/** Presses a control as soon as it is there and enabled. */
export const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

export const type = async (label: string | RegExp, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const openScreen = (...destination: Destination) =>
  act(async () => go(...destination));

export async function launchAs(customer: Customer) {
  await launch();
  await press("I'm a customer");
  await type('DNI or mobile number', customer.dni);
  await press('Use my password');
  await type('Password', PASSWORD);
  await press('Sign in');
  await screen.findByText('Hello,');
}
