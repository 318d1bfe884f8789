/** A reason not to start that the operator can mend. Its message is printed alone, without a stack. */
export class SetupError extends Error {}
