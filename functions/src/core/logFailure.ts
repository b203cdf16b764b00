import * as logger from 'firebase-functions/logger';

/** Logs where a failure happened, without its message: Firestore's name documents, and so numbers. */
export function logFailure(task: string, error: unknown) {
  const { name, code, stack } = error as Partial<Error> & { code?: unknown };
  const frames = stack?.split('\n').filter(line => /^\s+at /.test(line));
  logger.error(`${task} failed`, { name, code, frames });
}
