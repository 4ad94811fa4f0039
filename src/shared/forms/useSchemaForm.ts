import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver } from 'react-hook-form';
import type { z } from 'zod';

/** A form that validates each field when it is left, and every field after a failed submission. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<Values, FieldValues>,
  defaultValues: NoInfer<DefaultValues<Values>>,
) {
  // The schema's input type has optional fields that `defaultValues` always provides.
  const resolver = zodResolver(schema) as Resolver<Values>;
  const form = useForm<Values>({ resolver, defaultValues, mode: 'onTouched' });
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;

  // react-hook-form revalidates only the changed field, which leaves a cross-field error stale.
  useEffect(() => {
    if (!isSubmitted) {
      return undefined;
    }
    return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, subscribe, trigger]);

  return form;
}
