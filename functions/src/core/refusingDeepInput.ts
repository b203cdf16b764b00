import type { HttpsFunction } from 'firebase-functions/https';

const MOST_DEPTH = 32;

export const isDeeperThan = (depth: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 ||
    Object.values(value).some(inner => isDeeperThan(depth - 1, inner)));

/** The SDK decodes a call by recursion, and overflows its stack before any schema sees the input. */
export function refusingDeepInput<F extends HttpsFunction>(callable: F): F {
  const guarded = (...[request, response]: Parameters<HttpsFunction>) => {
    if (isDeeperThan(MOST_DEPTH, request.body)) {
      // No contract takes text, so the reply is `invalid_input`.
      request.body = { data: 'too deep' };
    }
    return callable(request, response);
  };
  return Object.assign(guarded, callable);
}
