export interface ErrorDescription {
  type: string;
  /** A SQLSTATE or a system error code, such as ECONNREFUSED. */
  code?: string;
  frames?: string[];
  cause?: ErrorDescription;
}

const STACK_FRAME = /^\s+at .*:\d+:\d+\)?$/;

/** Omits the message, which can quote SQL parameters, e-mail addresses or positions. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    code: 'code' in error && typeof error.code === 'string' ? error.code : undefined,
    frames: stackLines.filter(line => STACK_FRAME.test(line)).map(line => line.trim()),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}
