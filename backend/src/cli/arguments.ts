import { resolve } from 'node:path';
import { parseArgs, type ParseArgsConfig } from 'node:util';
import type { z } from 'zod';
import { OperatorError } from '../errors.ts';

/** Returns the options, and the positional arguments as absolute paths. */
export function parseCommandLine<Options extends NonNullable<ParseArgsConfig['options']>>(
  options: Options,
  usage: string,
) {
  if (process.argv.includes('--help')) {
    console.log(usage);
    process.exit(0);
  }
  try {
    const { values, positionals } = parseArgs({ options, allowPositionals: true });
    // npm runs a script in the package's directory, and sets INIT_CWD to the operator's.
    const paths = positionals.map(path => resolve(process.env.INIT_CWD ?? '', path));
    return { values, paths };
  } catch (error) {
    throw new OperatorError(`${(error as Error).message}\n${usage}`);
  }
}

export function parseOption<Value>(
  name: string,
  value: string | undefined,
  schema: z.ZodType<Value>,
): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    const problem = value === undefined ? `Missing --${name}.` : `Invalid --${name} "${value}".`;
    throw new OperatorError(`${problem} ${result.error.issues[0].message}`);
  }
  return result.data;
}
