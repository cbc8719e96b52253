import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError } from '../api/apiError';
import { showErrorToast } from './toastStore';

/** Shows the server's field errors under the fields of form, and any other error in a toast. */
export function showSubmitError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const fieldErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {});
  const formErrors = fieldErrors.filter(([name]) => name in form.getValues());

  if (formErrors.length === 0) showErrorToast(error);
  for (const [name, message] of formErrors) form.setError(name as Path<Values>, { message });
}
