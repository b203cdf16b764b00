/** Something that the operator can mend. It is shown without a stack. */
export class OperatorError extends Error {}
