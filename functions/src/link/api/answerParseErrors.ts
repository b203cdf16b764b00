import type { ErrorRequestHandler } from 'express';
import type { Request } from 'firebase-functions/https';
import { Problem } from './Problem';

const answer: ErrorRequestHandler = (error, _request, response, _next) => {
  const { status, headers, body } =
    error.status === 413 ? Problem.tooLarge() : Problem.malformed();
  response.writeHead(status, headers).end(body);
};

let isAnswering = false;

/**
 * The platform's Express parses a body before any function runs, and answers a
 * failure in HTML. From an instance's first request on, this answers instead.
 */
export function answerParseErrors({ app }: Request) {
  if (!isAnswering) {
    isAnswering = true;
    app.use(answer);
  }
}
