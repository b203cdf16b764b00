export const sumOf = <T>(
  things: readonly T[],
  amountOf: (thing: T) => number,
) => things.reduce((sum, thing) => sum + amountOf(thing), 0);
