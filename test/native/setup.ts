import { configure } from '@testing-library/react-native';
import * as admin from 'firebase-admin/app';
import { deleteApp, getApps } from 'firebase/app';

configure({ asyncUtilTimeout: 30_000 });

// Live listeners update screens whenever the emulators answer, which `act` cannot wrap.
const { error } = console;
console.error = (message, ...rest) =>
  /not wrapped in act/.test(message) || error(message, ...rest);

afterAll(() =>
  Promise.all([
    ...getApps().map(deleteApp),
    ...admin.getApps().map(admin.deleteApp),
  ]),
);
