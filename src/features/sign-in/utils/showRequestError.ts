import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { isApiError } from '../../../shared/services/ApiError';
import { formatError } from '../../../shared/wording';

/** Shows a 422's messages on the form's fields, and any other failure as the form's root error. */
export function showRequestError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const values = form.getValues();
  const fieldErrors = Object.entries(isApiError(error) ? error.fieldErrors : {}).filter(
    ([name]) => name in values,
  );
  for (const [name, [message]] of fieldErrors) {
    form.setError(name as Path<Values>, { message });
  }
  if (fieldErrors.length === 0) {
    form.setError('root', { message: formatError(error) });
  }
}
