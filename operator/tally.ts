/** How many times each of `kinds` occurs. */
export const tally = <const Kind extends string>(
  kinds: readonly Kind[],
  outcomes: readonly NoInfer<Kind>[],
) =>
  Object.fromEntries(
    kinds.map(kind => [kind, outcomes.filter(one => one === kind).length]),
  ) as Record<Kind, number>;
