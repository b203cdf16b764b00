export type Refusal<Reason extends string> = { ok: false; reason: Reason };

export type Result<Value, Reason extends string> =
  ({ ok: true } & Value) | Refusal<Reason>;

export const succeed = <Value extends object>(value: Value) => ({
  ok: true as const,
  ...value,
});

export const refuse = <const Reason extends string>(
  reason: Reason,
): Refusal<Reason> => ({ ok: false, reason });
