interface Reading {
  /** By the device's clock. */
  askedAtMs: number;
  answeredAtMs: number;
  serverMs: number;
}

/**
 * The server's time less the device's. A reading only bounds it, and a slow one
 * loosely, so an earlier measure stands for as long as it fits.
 */
export function clockOffsetMs(
  knownMs: number,
  { askedAtMs, answeredAtMs, serverMs }: Reading,
) {
  // A cold start delays only the way there, so the reply's arrival is the better mark.
  const leastMs = serverMs - answeredAtMs;
  const fits = knownMs >= leastMs && knownMs <= serverMs - askedAtMs;
  return knownMs !== 0 && fits ? knownMs : leastMs;
}
