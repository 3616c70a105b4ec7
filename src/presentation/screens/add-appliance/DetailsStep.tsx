import { routes } from '@hearthbeam/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { suggestApplianceName } from '../../../domain/setup/suggestions';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { Field } from '../../components/Field';
import { FlowScreen } from '../../components/FlowScreen';
import { FormError } from '../../components/FormError';
import { RoomField } from '../../components/RoomField';
import { StepHeading } from '../../components/StepHeading';
import { TextField } from '../../components/TextField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useOwnHome } from '../../store/homes.store';
import { useHub } from '../../store/setup.store';
import type { StepProps } from './step-props';

const POWER_QUESTION = 'Is it on now?';
const POWER_OPTIONS = [
  { value: true, label: "It's on" },
  { value: false, label: "It's off" },
];

// `power` has no default, because a wrong one would invert every press of a toggle code.
const detailsSchema = routes.createAppliance.body
  .pick({ name: true, room: true })
  .extend({ power: z.boolean("Choose whether it's on or off.") });

interface DetailsStepProps extends Omit<StepProps, 'dispatch'> {
  onSave: (details: z.output<typeof detailsSchema>) => Promise<void>;
}

export function DetailsStep({ header, target, onSave }: DetailsStepProps): ReactElement {
  const appliances = useOwnHome()?.appliances ?? [];
  const room = useHub(target.hubId)?.room ?? '';
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { name: suggestApplianceName(target.type, appliances), room },
  });
  const { control } = form;
  const { dirtyFields } = form.formState;
  const power = useController({ control, name: 'power' });
  const [submit, isSaving] = useFormSubmit(form, onSave);

  function saveAppliance(): void {
    // The keyboard would cover an error under the power question.
    Keyboard.dismiss();
    submit();
  }

  return (
    <FlowScreen
      {...header}
      hasChanges={Boolean(dirtyFields.name || dirtyFields.room)}
      footer={<Button label="Save" loading={isSaving} onPress={saveAppliance} />}
    >
      <StepHeading title="Name your appliance" message="This is how it will appear on Home." />
      <Card>
        <TextField control={control} name="name" label="Name" returnKeyType="done" />
        <RoomField control={control} name="room" />
        <Field
          label={POWER_QUESTION}
          hint="Appliances can't report back, so Hearthbeam keeps track from here."
          error={power.fieldState.error?.message}
        >
          <ChoiceChips
            stretch
            label={POWER_QUESTION}
            options={POWER_OPTIONS}
            selected={power.field.value}
            onSelect={power.field.onChange}
          />
        </Field>
        <FormError control={control} />
      </Card>
    </FlowScreen>
  );
}
