/** The key of a refusal of `setGbLimits`, whose rate limit is not the one on looking numbers up. */
export const sentenceOf = <Reason extends string>(reason: Reason) =>
  reason === 'rate_limited'
    ? 'limits.tooOften'
    : (`reasons.${reason}` as const);
