/** An error in the operator's input. It is printed without a stack trace. */
export class CommandError extends Error {}

export interface CommandResult {
  message: string;
  setupLink: string;
}
