import { nameSchema } from '@hearthbeam/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { confirmDiscard } from '../hooks/useDiscardGuard';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { FormError } from './FormError';
import { TextField } from './TextField';

const nameFormSchema = z.object({ name: nameSchema });

interface NameSheetProps {
  title: string;
  label: string;
  initialName?: string;
  submitLabel?: string;
  /** `onClose` follows once this has succeeded. */
  onSubmit: (name: string) => void | Promise<void>;
  onClose: () => void;
}

/** Asks for one name. Mount it only while it is open. */
export function NameSheet({
  title,
  label,
  initialName = '',
  submitLabel = 'Save',
  onSubmit,
  onClose,
}: NameSheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: initialName },
  });
  const [submit, isSaving] = useFormSubmit(form, async ({ name }) => {
    await onSubmit(name);
    onClose();
  });

  async function requestClose(): Promise<void> {
    if (form.getValues('name') === initialName || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet
      visible
      title={title}
      onClose={() => void requestClose()}
      footer={<Button label={submitLabel} loading={isSaving} onPress={submit} />}
    >
      <TextField
        control={form.control}
        name="name"
        label={label}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
    </BottomSheet>
  );
}
