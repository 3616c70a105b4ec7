import { sceneInputSchema, type Scene, type SceneInput } from '@hearthbeam/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from 'nanoid';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, type Resolver } from 'react-hook-form';
import { describeSceneDeletion } from '../../../domain/automation/schedules';
import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { ScenesStackParamList } from '../../navigation/params/scenes';
import type { ScreenProps } from '../../navigation/types';
import { useIsOffline } from '../../store/connection.store';
import { requestConfirmation, showSnackbar } from '../../store/feedback.store';
import { deleteScene, saveScene, useScene } from '../../store/scenes.store';
import { useSchedulesStore } from '../../store/schedules.store';
import { ActionListField } from './ActionListField';
import { IconPicker } from './IconPicker';

/** The schema's input type has optional fields, which this form always fills. */
const resolver = zodResolver(sceneInputSchema) as Resolver<SceneInput>;

function createDefaultValues(scene: Scene | undefined): SceneInput {
  const { id = nanoid(), name = '', icon = 'sparkle', actions = [] } = scene ?? {};
  return { id, name, icon, actions };
}

export function SceneEditorScreen({
  navigation,
  route,
}: ScreenProps<ScenesStackParamList, 'SceneEditor'>): ReactElement {
  const scene = useScene(route.params?.sceneId);
  const isOffline = useIsOffline();
  const closeScreen = useCloseScreen();
  const [defaultValues] = useState(() => createDefaultValues(scene));
  const form = useForm({ resolver, defaultValues });
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  const [save, isSaving] = useFormSubmit(form, async input => {
    await saveScene(input);
    disableGuard();
    closeScreen(`Saved “${input.name}”.`);
  });

  const [confirmDeletion, isDeleting] = useAsyncAction(async ({ id, name }: Scene) => {
    await useSchedulesStore.getState().refresh();
    const isConfirmed = await requestConfirmation({
      title: `Delete “${name}”?`,
      message: describeSceneDeletion(id, useSchedulesStore.getState().data ?? []),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteScene(id);
    disableGuard();
    if (navigation.isFocused()) navigation.popToTop();
    showSnackbar(`Deleted “${name}”.`);
  });

  return (
    <Screen
      title={route.params ? 'Edit scene' : 'New scene'}
      footer={
        <>
          <FormError control={form.control} />
          <Button label="Save" loading={isSaving} disabled={isOffline} onPress={save} />
        </>
      }
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="For example, Good night"
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="icon"
        render={({ field }) => <IconPicker value={field.value} onChange={field.onChange} />}
      />
      <ActionListField control={form.control} />
      {scene && (
        <Button
          label="Delete scene"
          icon="delete-outline"
          variant="text"
          destructive
          loading={isDeleting}
          disabled={isOffline}
          onPress={() => confirmDeletion(scene)}
        />
      )}
    </Screen>
  );
}
