import type { Refused, Verdict } from '@domain/imports/verdict';

export interface Run {
  nowMs: number;
  /** Decide everything, and write nothing. */
  isRehearsal?: boolean;
}

/**
 * Takes records that their contract has parsed, and gives a verdict on each, in
 * order. A refused record stops no other, and a repeat changes nothing.
 */
export type Import<R, Outcome extends string> = (
  records: readonly R[],
  run: Run,
) => Promise<Verdict<Outcome>[]>;

/** Tells which records an import would refuse, for less than a rehearsal costs. */
export type Check<R> = (
  records: readonly R[],
  run: Run,
) => Promise<(Refused | undefined)[]>;
