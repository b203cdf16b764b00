import { configure } from '@testing-library/react-native';
import * as admin from 'firebase-admin/app';
import { deleteApp, getApps } from 'firebase/app';

configure({ asyncUtilTimeout: 30_000 });

// Live listeners update screens whenever the emulators answer, which `act` cannot wrap.
const { error } = console;
console.error = (message, ...rest) =>
  /not wrapped in act/.test(message) || error(message, ...rest);

// The emulators close a connection after five idle seconds. A slow render can
// keep Node from noticing, and the next request would be lost on that socket.
const { fetch } = global;
global.fetch = (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set('connection', 'close');
  return fetch(url, { ...options, headers });
};

afterAll(() =>
  Promise.all([
    ...getApps().map(deleteApp),
    ...admin.getApps().map(admin.deleteApp),
  ]),
);
