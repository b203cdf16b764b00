export type PlanParams = {
  Usage: undefined;
  /** Without a `line`, the one in the switcher. */
  Movements: { line?: string } | undefined;
  FormerProduct: { line: string };
  RenewPlan: { line: string };
  /** With a `packageId`, a prepaid line is asked to confirm that package. */
  Packages: { packageId?: string } | undefined;
  Trial: undefined;
  Benefits: undefined;
};
