const MAX_QUOTED_VALUES = 20;

/** A fault in the operator's file or options. The message says what to change. */
export class NetworkFileError extends Error {
  override name = 'NetworkFileError';
}

export function quoteValues(values: Iterable<string>): string {
  const quoted = [...values].map(value => JSON.stringify(value));
  const listed = quoted.slice(0, MAX_QUOTED_VALUES).join(', ');
  return quoted.length > MAX_QUOTED_VALUES
    ? `${listed} and ${quoted.length - MAX_QUOTED_VALUES} more`
    : listed;
}
