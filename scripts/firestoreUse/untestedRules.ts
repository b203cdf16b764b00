interface Expression {
  sourcePosition: { line: number; currentOffset: number; endOffset: number };
  /** What it came to, if it ever ran. */
  values?: { value: { boolValue?: boolean } }[];
  children?: Expression[];
}

/** The emulator's report for one project: the condition of each rule and function. */
export interface RuleCoverage {
  report: Expression[];
}

const withParts = (expression: Expression): Expression[] => [
  expression,
  ...(expression.children ?? []).flatMap(withParts),
];

const placeOf = ({ sourcePosition }: Expression) =>
  `${sourcePosition.currentOffset}-${sourcePosition.endOffset}`;

function linesNever(all: Expression[], did: (one: Expression) => unknown) {
  const done = new Set(all.filter(did).map(placeOf));
  const lines = all
    .filter(expression => !done.has(placeOf(expression)))
    .map(expression => expression.sourcePosition.line);
  return [...new Set(lines)];
}

/** One line for each part of the rules that ran in no project, or that never allowed anything. */
export function untestedRules(coverages: RuleCoverage[]) {
  const conditions = coverages.flatMap(coverage => coverage.report);
  return [
    ...linesNever(conditions.flatMap(withParts), ({ values }) => values).map(
      line => `firestore.rules:${line} has a part that no test ran.`,
    ),
    ...linesNever(conditions, ({ values }) =>
      values?.some(({ value }) => value.boolValue),
    ).map(line => `firestore.rules:${line} allowed nothing in any test.`),
  ];
}
