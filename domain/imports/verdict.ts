import { dayOf, startOfDayMs, type Day } from '../time';

export interface Refused {
  status: 'refused';
  /** For programs, such as `unknown_number`. */
  reason: string;
  /** The record's field at fault. */
  field: string;
  /** For people. It follows the field's name. */
  cause: string;
}

export interface Taken<Outcome extends string> {
  status: 'recorded' | 'unchanged';
  /** What a file's result counts it as. */
  outcome: Outcome;
  /** Something about it that the operator should hear. */
  note?: string;
}

/** What became of one imported record. */
export type Verdict<Outcome extends string> = Taken<Outcome> | Refused;

const taken =
  (status: Taken<string>['status']) =>
  <const Outcome extends string>(
    outcome: Outcome,
    note?: string,
  ): Taken<Outcome> => ({ status, outcome, ...(note && { note }) });

export const recorded = taken('recorded');
export const unchanged = taken('unchanged');

export const refused = (
  reason: string,
  field: string,
  cause: string,
): Refused => ({ status: 'refused', reason, field, cause });

/** Refuses a record's `date` if that day has not begun. */
export const futureDate = (date: Day, nowMs: number) =>
  startOfDayMs(date) > nowMs
    ? refused(
        'future_date',
        'date',
        `${date} is in the future: today is ${dayOf(nowMs)} in Buenos Aires`,
      )
    : undefined;

export const unknownNumber = (number: string) =>
  refused(
    'unknown_number',
    'number',
    `"${number}" is not a product: import products first`,
  );
