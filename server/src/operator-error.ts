/** A failure that the operator can fix. Commands print its message on one line, with no stack. */
export class OperatorError extends Error {
  override readonly name = "OperatorError";
}
