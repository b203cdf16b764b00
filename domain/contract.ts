import { z } from 'zod';
import type { Result } from './result';

export const REGION = 'southamerica-east1';

export type Role = 'customer' | 'agent';

/** Any call can be refused for these. */
export const COMMON_REASONS = [
  'invalid_input',
  'not_signed_in',
  'holder_only',
  'rate_limited',
  'busy',
  'update_required',
] as const;
export type CommonReason = (typeof COMMON_REASONS)[number];

export interface Contract<
  Input extends z.ZodTypeAny = z.ZodTypeAny,
  Output extends z.ZodTypeAny = z.ZodTypeAny,
  Reason extends string = string,
> {
  name: string;
  /** A `customer` is an account's holder or a line's member. */
  access: Role | 'holder' | 'anyone';
  /** The uses of a customer's call that are the holder's alone. */
  holderOnly?(input: z.output<Input>): boolean;
  /** It gives nothing away, so the app makes it without confirming who an idle customer is. */
  harmless?: true;
  /** An app older than `minAppVersion` may still make it. */
  anyVersion?: true;
  input: Input;
  /** The fields beside `ok: true`. */
  output: Output;
  reasons: readonly Reason[];
}

export const defineCall = <
  Input extends z.ZodTypeAny,
  Output extends z.ZodTypeAny,
  const Reason extends string = never,
>(
  contract: Contract<Input, Output, Reason>,
) => contract;

export const isCustomers = ({ access }: Contract) =>
  access === 'customer' || access === 'holder';

export const isHoldersOnly = (contract: Contract, input: unknown) =>
  contract.access === 'holder' || Boolean(contract.holderOnly?.(input));

export type InputOf<C extends Contract> = z.input<C['input']>;
export type OutputOf<C extends Contract> = z.output<C['output']>;
export type ReasonOf<C extends Contract> = C['reasons'][number] | CommonReason;
export type ReplyOf<C extends Contract> = Result<OutputOf<C>, ReasonOf<C>>;

/** The id that the app stores before a call that must happen at most once. */
export const callId = z.string().regex(/^(?!__.*__$)[A-Za-z0-9_-]{16,64}$/);

/** A product's own number: ten digits for a phone, the service number for internet. */
export const lineNumber = z.string().regex(/^[A-Z0-9-]{1,32}$/);

/** A phone number as somebody typed it. */
export const typedNumber = z.string().max(64);
