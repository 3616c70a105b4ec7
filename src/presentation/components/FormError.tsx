import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { InlineNotice } from './InlineNotice';

/** Shows a failed submit that `useFormSubmit` could not attribute to a field. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <InlineNotice tone="error" message={message} /> : null;
}
