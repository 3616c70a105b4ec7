import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError, getErrorMessage } from '../../domain/api-error';
import { useAsyncAction } from './useAsyncAction';

/**
 * Validates `form` and calls `onValid`. A rejection becomes the error of the field that the server
 * names, or else the root error that `FormError` shows.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onValid: (values: Output) => Promise<unknown>,
): [submit: () => void, isSubmitting: boolean] {
  return useAsyncAction(
    () => form.handleSubmit(onValid)(),
    error => {
      const field = error instanceof ApiError ? error.field : undefined;
      const name = field && field in form.getValues() ? (field as FieldPath<Values>) : 'root';
      form.setError(name, { message: getErrorMessage(error) });
    },
  );
}
