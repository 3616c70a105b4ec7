import { levelCountSchema, LIMITS, routes, type Appliance } from '@hearthbeam/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { getLevelLabel } from '../../../domain/labels';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { FormError } from '../../components/FormError';
import { ListRow } from '../../components/ListRow';
import { RemovedScreen } from '../../components/RemovedScreen';
import { RoomField } from '../../components/RoomField';
import { Screen } from '../../components/Screen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { Stepper } from '../../components/Stepper';
import { TextField } from '../../components/TextField';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { SetupParamList } from '../../navigation/params/setup';
import type { ScreenProps, StackNavigation } from '../../navigation/types';
import { useIsOffline } from '../../store/connection.store';
import { useAppliance } from '../../store/homes.store';
import { updateAppliance } from '../../store/setup.store';
import { HubField } from '../hubs/HubField';
import { getRoleAppearance } from '../learn/role-appearance';

const TITLE = 'Edit appliance';

const applianceFormSchema = routes.updateAppliance.body.required({
  name: true,
  room: true,
  hubId: true,
});

export function EditApplianceScreen({
  route,
}: ScreenProps<SetupParamList, 'EditAppliance'>): ReactElement {
  const appliance = useAppliance(route.params.applianceId);
  if (!appliance) return <RemovedScreen title={TITLE} message="This appliance was deleted." />;
  return <ApplianceForm appliance={appliance} />;
}

function ApplianceForm({ appliance }: { appliance: Appliance }): ReactElement {
  const { id, type, name, room, hubId, levelCount } = appliance;
  const closeScreen = useCloseScreen();
  const isOffline = useIsOffline();
  const form = useForm({
    resolver: zodResolver(applianceFormSchema),
    defaultValues: { name, room, hubId, levelCount: levelCount ?? undefined },
  });
  const { control } = form;
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  const [save, isSaving] = useFormSubmit(form, async values => {
    await updateAppliance(id, values);
    disableGuard();
    closeScreen(`${values.name} was saved.`);
  });

  return (
    <Screen
      title={TITLE}
      subtitle={name}
      footer={<Button label="Save" loading={isSaving} disabled={isOffline} onPress={save} />}
    >
      <Card>
        <TextField control={control} name="name" label="Name" returnKeyType="done" />
        <RoomField control={control} name="room" />
        <Controller
          control={control}
          name="hubId"
          render={({ field, fieldState }) => (
            <HubField
              hubId={field.value}
              onChange={field.onChange}
              hint="On another hub it keeps its keys, shares, scenes and schedules."
              error={fieldState.error?.message}
            />
          )}
        />
        {levelCount !== null && (
          <Field
            label={`${getLevelLabel(type)} steps`}
            hint="How many levels the appliance itself has."
          >
            <Controller
              control={control}
              name="levelCount"
              render={({ field }) => (
                <Stepper
                  label="steps"
                  value={field.value ?? levelCount}
                  min={levelCountSchema.minValue ?? 1}
                  max={LIMITS.levelCount}
                  onChange={field.onChange}
                />
              )}
            />
          </Field>
        )}
        <FormError control={control} />
      </Card>
      <LearnedKeyList appliance={appliance} />
    </Screen>
  );
}

function LearnedKeyList({ appliance }: { appliance: Appliance }): ReactElement {
  const navigation = useNavigation<StackNavigation<SetupParamList>>();
  const isOffline = useIsOffline();
  const applianceId = appliance.id;
  return (
    <SettingsGroup title="Learned keys">
      {appliance.learnedKeys.map(key => {
        const { label, ...iconProps } = getRoleAppearance(key.role);
        return (
          <ListRow
            key={key.id}
            dense
            {...iconProps}
            title={key.label}
            detail={key.role ? `Works as “${label}”` : label}
            onPress={() => navigation.navigate('EditKey', { applianceId, keyId: key.id })}
          />
        );
      })}
      <ListRow
        dense
        icon="add"
        title="Learn a key"
        disabled={isOffline}
        onPress={() => navigation.navigate('LearnKey', { applianceId })}
      />
    </SettingsGroup>
  );
}
