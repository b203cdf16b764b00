import { STATUS_CODES } from 'node:http';

export const PROBLEM_TYPE = 'application/problem+json';

/** A failure of a whole request. */
export class Problem extends Error {
  constructor(
    readonly status: 400 | 401 | 403 | 404 | 413 | 429 | 503,
    detail: string,
  ) {
    super(detail);
  }

  static tooLarge = () => new Problem(413, 'The body is over 1 MB.');

  static malformed = () =>
    new Problem(400, 'The body is not JSON, or is nested too deeply.');

  get headers() {
    return {
      'content-type': PROBLEM_TYPE,
      ...(this.status === 401 && { 'www-authenticate': 'Bearer' }),
      ...(this.status >= 429 && { 'retry-after': '1' }),
    };
  }

  get body() {
    const { status, message: detail } = this;
    return JSON.stringify({
      type: 'about:blank',
      title: STATUS_CODES[status],
      status,
      detail,
    });
  }
}
