import { getRequestListener } from '@hono/node-server';
import { onRequest } from 'firebase-functions/https';
import { RUNTIME } from '../../core/runtime';
import { routes } from './routes';

export const carrier = onRequest(
  { ...RUNTIME, memory: '1GiB', cors: false },
  // Left to itself, the adapter replaces the global Request and Response.
  getRequestListener(routes.fetch, { overrideGlobalObjects: false }),
);
