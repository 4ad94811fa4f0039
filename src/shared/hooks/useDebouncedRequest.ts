import { useEffect, useState } from 'react';

type Request<Data> = () => Promise<Data>;

interface Outcome<Data> {
  request: Request<Data> | null;
  data?: Data;
  error?: unknown;
}

/**
 * Runs a memoized `request` once it has been unchanged for `delayMs`, and ignores the responses of
 * earlier ones. `data` keeps its last value while loading. A null `request` runs nothing.
 */
export function useDebouncedRequest<Data>(request: Request<Data> | null, delayMs: number) {
  const [outcome, setOutcome] = useState<Outcome<Data>>({ request: null });
  const isLoading = request !== null && outcome.request !== request;

  useEffect(() => {
    if (!isLoading) {
      return undefined;
    }
    let isCurrent = true;
    const timer = setTimeout(() => {
      request().then(
        data => isCurrent && setOutcome({ request, data }),
        (error: unknown) => isCurrent && setOutcome(({ data }) => ({ request, data, error })),
      );
    }, delayMs);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [request, delayMs, isLoading]);

  return {
    data: outcome.data,
    error: outcome.request === request ? outcome.error : undefined,
    isLoading,
    retryRequest: () => setOutcome(({ data }) => ({ request: null, data })),
  };
}
