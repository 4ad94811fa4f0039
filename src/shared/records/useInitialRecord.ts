import type { Collection } from '@spanwise/core';
import { useState } from 'react';
import { useRecord } from '../../store/hooks';

/**
 * The record as it was when the component mounted. A form saves against this version, so that it
 * cannot overwrite a change that arrives while it is open.
 */
export function useInitialRecord<C extends Collection>(collection: C, id: string | undefined) {
  const [initialRecord] = useState(useRecord(collection, id));
  return initialRecord;
}
