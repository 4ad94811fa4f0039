import { structureInputSchema, type StructureFields } from '@spanwise/core';
import { useMemo } from 'react';
import { useDebouncedRequest } from '../../../shared/hooks/useDebouncedRequest';
import { useIsOnline, useServices } from '../../../store/hooks';

const REQUEST_DELAY_MS = 300;

/** Replaces the unfinished values of an open form. Undefined without a valid position. */
function toBindingInput(fields: StructureFields) {
  const { shape } = structureInputSchema;
  return structureInputSchema.safeParse({
    ...fields,
    name: shape.name.safeParse(fields.name).data ?? fields.kind,
    maxHeightM: shape.maxHeightM.safeParse(fields.maxHeightM).data,
    maxMassT: shape.maxMassT.safeParse(fields.maxMassT).data,
    externalId: null,
  }).data;
}

/** Requests the roads that `fields` bind to. `fields` must keep its identity until a value changes. */
export function useBinding(fields: StructureFields) {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const request = useMemo(() => {
    const input = toBindingInput(fields);
    return input && isOnline ? () => api.previewBinding(input) : null;
  }, [api, fields, isOnline]);
  const { data, error, isLoading, retryRequest } = useDebouncedRequest(request, REQUEST_DELAY_MS);
  // Roads from an earlier request stay only while a newer one is loading.
  const preview = request && error === undefined ? data : undefined;
  return { preview, error, isLoading, isOnline, retryRequest };
}

export type Binding = ReturnType<typeof useBinding>;
