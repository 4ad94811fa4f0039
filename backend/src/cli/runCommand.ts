import { existsSync } from 'node:fs';
import { DrizzleQueryError } from 'drizzle-orm';
import { OperatorError } from '../errors.ts';

type ErrorClass = new (...parameters: never[]) => Error;

/**
 * Runs `command` with the settings of .env, if that exists. Prints an `OperatorError` or one of
 * `inputErrors` as a message. Other errors keep their stack.
 */
export async function runCommand(
  command: () => Promise<void>,
  inputErrors: ErrorClass[] = [],
): Promise<void> {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  try {
    await command();
  } catch (error) {
    process.exitCode = 1;
    if (error instanceof DrizzleQueryError) {
      // Its own message quotes the parameters, which can be megabytes long.
      console.error(`PostgreSQL error: ${error.cause?.message}`);
    } else if ([OperatorError, ...inputErrors].some(errorClass => error instanceof errorClass)) {
      console.error((error as Error).message);
    } else {
      throw error;
    }
  }
}
