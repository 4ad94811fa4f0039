import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { isApiError } from '../services/ApiError';
import { formatError } from '../wording';

/** Shows a 422's messages on the form's fields, and any other failure as the form's root error. */
export function showRequestError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const values = form.getValues();
  const fieldErrors = Object.entries(isApiError(error) ? error.fieldErrors : {}).filter(
    ([path]) => get(values, path) !== undefined,
  );
  fieldErrors.forEach(([path, [message]], index) => {
    const fieldError = { type: 'server', message };
    form.setError(path as Path<Values>, fieldError, { shouldFocus: index === 0 });
  });
  if (fieldErrors.length === 0) {
    form.setError('root', { message: formatError(error) });
  }
}
