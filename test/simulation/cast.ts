/** The first three are one family's. Plans are small, so that lines run out. */
export const LINES = [
  { account: 0, anchorDay: 18, gb: 15, priceCents: 1_845_000 },
  { account: 0, anchorDay: 31, gb: 3, priceCents: 200_000, isPrepaid: true },
  { account: 0, anchorDay: 11, gb: 2, priceCents: 999_999 },
  { account: 1, anchorDay: 1, gb: 8, priceCents: 500_000, isPrepaid: true },
  { account: 2, anchorDay: 29, gb: 25, priceCents: 2_500_050 },
].map((terms, at) => ({
  ...terms,
  number: `115555010${at}`,
  balanceCents: terms.isPrepaid ? 300_000 : 0,
}));

export const NUMBERS = LINES.map(({ number }) => number);

/** One of the last `reach` of a list. */
export const lately = (list, pick: number, reach: number) =>
  list.at(-1 - (pick % Math.min(reach, list.length)));
