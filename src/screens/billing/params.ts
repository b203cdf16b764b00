export type BillingParams = {
  Bills: undefined;
  BillDetail: { id: string };
  /**
   * A package with `line` and `packageId`, a top-up with `line` and
   * `amountCents`, and otherwise a bill: `billId`, or the one due first.
   */
  Payment:
    | {
        billId?: string;
        line?: string;
        packageId?: string;
        amountCents?: string;
        /** The package that a top-up is for. */
        forPackageId?: string;
      }
    | undefined;
  Receipt: { id: string; forPackageId?: string };
  Payments: undefined;
  TopUp: { line?: string; packageId?: string } | undefined;
};
