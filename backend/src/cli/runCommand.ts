import { OperatorError } from '../errors.ts';

/** Prints an operator's mistake as a message, and lets any other error surface with its stack. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof OperatorError)) {
      throw error;
    }
    console.error(error.message);
    process.exitCode = 1;
  }
}
