/** Bounds the work of one request, so that no trip can hold a worker for long. */
import type { Router } from '../routing/index.ts';

/** For finding the routes: about ten seconds of search, and 300 MB of labels. */
export const ROUTE_LABEL_BUDGET = 2_000_000;
/** For the hidden routes, and again for explaining a missing route. */
export const EXPLANATION_LABEL_BUDGET = 100_000;

/** The message is for the user. */
export class SearchLimitError extends Error {
  constructor() {
    super('The search for this trip is too large for this vehicle. Plan it in shorter parts.');
    this.name = 'SearchLimitError';
  }
}

/** A search that gave up must not be reported as proof that there is no route. */
export function assertSearchComplete(router: Router): void {
  if (router.isBudgetExhausted) {
    throw new SearchLimitError();
  }
}
