import { getRequestListener } from '@hono/node-server';
import { onRequest } from 'firebase-functions/https';
import { RUNTIME } from '../../core/runtime';
import { answerParseErrors } from './answerParseErrors';
import { routes } from './routes';

// Left to itself, the adapter replaces the global Request and Response.
const listener = getRequestListener(routes.fetch, {
  overrideGlobalObjects: false,
});

export const carrier = onRequest(
  { ...RUNTIME, memory: '1GiB', cors: false },
  (request, response) => {
    answerParseErrors(request);
    return listener(request, response);
  },
);
