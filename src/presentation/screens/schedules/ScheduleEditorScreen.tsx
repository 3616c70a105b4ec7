import {
  scheduleInputSchema,
  type Schedule,
  type ScheduleInput,
  type ScheduleTarget,
} from '@hearthbeam/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from 'nanoid';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch, type DefaultValues } from 'react-hook-form';
import type { z } from 'zod';
import {
  describeTimeZone,
  formatRunTime,
  getDefaultTime,
  getTarget,
  getTargetTimeZone,
  shouldEnableOnSave,
} from '../../../domain/automation/schedules';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { FormError } from '../../components/FormError';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { SchedulesStackParamList } from '../../navigation/params/schedules';
import type { ScreenProps } from '../../navigation/types';
import { useIsOffline } from '../../store/connection.store';
import { requestConfirmation } from '../../store/feedback.store';
import { useHomesStore } from '../../store/homes.store';
import { useScenesStore } from '../../store/scenes.store';
import { deleteSchedule, saveSchedule, useSchedule } from '../../store/schedules.store';
import { DayPicker } from './DayPicker';
import { TargetField } from './TargetField';
import { TimePicker } from './TimePicker';

function useTargetTimeZone(target?: ScheduleTarget): string {
  const scenes = useScenesStore(state => state.data);
  return useHomesStore(({ data: homes }) => getTargetTimeZone(target, scenes ?? [], homes ?? []));
}

function createDefaultValues(
  schedule: Schedule | undefined,
  homeTimeZone: string,
): DefaultValues<ScheduleInput> {
  if (!schedule)
    return {
      id: nanoid(),
      name: '',
      timeLocal: getDefaultTime(homeTimeZone, Date.now()),
      days: [],
    };
  const { id, name, timeLocal, days, targetRef } = schedule;
  return { id, name, timeLocal, days, ...getTarget(targetRef) };
}

function describeSave({ nextRunAt, timeZone }: Schedule): string {
  return nextRunAt
    ? `Saved. Next run: ${formatRunTime(nextRunAt, timeZone, Date.now())}.`
    : 'Saved. This schedule is still switched off.';
}

export function ScheduleEditorScreen({
  route,
}: ScreenProps<SchedulesStackParamList, 'ScheduleEditor'>): ReactElement {
  const schedule = useSchedule(route.params?.scheduleId);
  const isOffline = useIsOffline();
  const closeScreen = useCloseScreen();
  const homeTimeZone = useTargetTimeZone();
  const [defaultValues] = useState(() => createDefaultValues(schedule, homeTimeZone));
  const form = useForm<z.input<typeof scheduleInputSchema>, unknown, ScheduleInput>({
    resolver: zodResolver(scheduleInputSchema),
    defaultValues,
  });
  const { control, formState } = form;
  const target = getTarget(useWatch({ control, name: 'targetRef' }));
  const timeZone = useTargetTimeZone(target);
  const disableGuard = useDiscardGuard(formState.isDirty);

  function changeTarget({ targetType, targetRef }: ScheduleTarget, targetName = ''): void {
    form.setValue('targetType', targetType, { shouldDirty: true });
    form.setValue('targetRef', targetRef, { shouldDirty: true });
    if (form.getValues('name').trim() === '') form.setValue('name', targetName);
    if (formState.isSubmitted) void form.trigger();
  }

  const [save, isSaving] = useFormSubmit(form, async input => {
    const saved = await saveSchedule({ ...input, enabled: shouldEnableOnSave(schedule, input) });
    disableGuard();
    closeScreen(describeSave(saved));
  });

  const [confirmDeletion, isDeleting] = useAsyncAction(async ({ id, name }: Schedule) => {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${name}”?`,
      message: "This can't be undone. To pause the schedule instead, switch it off in the list.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteSchedule(id);
    disableGuard();
    closeScreen(`Deleted “${name}”.`);
  });

  return (
    <Screen
      title={route.params ? 'Edit schedule' : 'New schedule'}
      footer={
        <>
          <FormError control={control} />
          <Button label="Save" loading={isSaving} disabled={isOffline} onPress={save} />
        </>
      }
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="For example, Wake up"
        returnKeyType="done"
      />
      <TargetField
        value={target}
        error={formState.errors.targetType?.message ?? formState.errors.targetRef?.message}
        onChange={changeTarget}
      />
      <Controller
        control={control}
        name="timeLocal"
        render={({ field, fieldState }) => (
          <Field
            label="Time"
            hint={`24-hour clock, ${describeTimeZone(timeZone)}. Tap the digits to type.`}
            error={fieldState.error?.message}
          >
            <TimePicker value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="days"
        render={({ field }) => <DayPicker value={field.value} onChange={field.onChange} />}
      />
      {schedule && (
        <Button
          label="Delete schedule"
          icon="delete-outline"
          variant="text"
          destructive
          loading={isDeleting}
          disabled={isOffline}
          onPress={() => confirmDeletion(schedule)}
        />
      )}
    </Screen>
  );
}
