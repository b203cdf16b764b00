export function ensure(holds: unknown, rule: string) {
  if (!holds) {
    throw new Error(`broke the rule that ${rule}`);
  }
}

export function ensureSame(actual: unknown, expected: unknown, what: string) {
  const [found, wanted] = [actual, expected].map(one => JSON.stringify(one));
  ensure(found === wanted, `${what} is ${wanted}: it is ${found}`);
}
