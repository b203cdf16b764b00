// The Functions emulator keeps a pool of processes for each function, each
// process over 100 MB and a second in starting. This runs inside the emulator,
// and makes all the HTTP functions one, so that they share a pool.
import {
  onRequest,
  type HttpsFunction,
  type Request,
} from 'firebase-functions/https';
import { REGION } from '@domain/contract';
import { firestore } from '../../functions/src/core/admin';
import { answerParseErrors } from '../../functions/src/link/api/answerParseErrors';

/** A group of functions has no endpoint. */
const takesHttp = ({ __endpoint }: Partial<HttpsFunction>) =>
  Boolean(__endpoint?.httpsTrigger ?? __endpoint?.callableTrigger);

/** Leaves the request with the path that it has in a real project. */
function takeNameFrom(request: Request) {
  const [, name = '', rest] = /^\/([^/?]*)\/?(.*)$/s.exec(request.url) ?? [];
  request.url = request.originalUrl = `/${rest}`;
  return name;
}

/** `pool/NAME` reaches the function of that name. Triggers stay as they are. */
export function inOnePool(functions: Record<string, HttpsFunction>) {
  const all = Object.entries(functions);
  const pooled = new Map(all.filter(([, made]) => takesHttp(made)));
  const pool = onRequest(
    // Each function answers for its own CORS.
    { region: REGION, cors: false },
    async (request, response) => {
      const named = pooled.get(takeNameFrom(request));
      if (named) {
        await named(request, response);
      } else {
        // A warm-up, whose read opens the connection that a first call would wait for.
        // It is also the first request that the carrier's API needs, in each process.
        answerParseErrors(request);
        await firestore().doc('warm/up').get();
        response.sendStatus(404);
      }
    },
  );
  return {
    ...Object.fromEntries(all.filter(([name]) => !pooled.has(name))),
    pool,
  };
}
