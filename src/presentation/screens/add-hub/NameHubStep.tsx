import { routes } from '@hearthbeam/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { suggestHubName, suggestHubRoom } from '../../../domain/setup/suggestions';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FlowScreen, type FlowHeader } from '../../components/FlowScreen';
import { FormError } from '../../components/FormError';
import { InlineNotice } from '../../components/InlineNotice';
import { PromptCard } from '../../components/PromptCard';
import { RoomField } from '../../components/RoomField';
import { StepHeading } from '../../components/StepHeading';
import { TextField } from '../../components/TextField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { SetupParamList } from '../../navigation/params/setup';
import type { StackNavigation } from '../../navigation/types';
import { updateHub, usePairedHubs } from '../../store/setup.store';

const hubFormSchema = routes.updateHub.body.required();

interface NameHubStepProps {
  header: FlowHeader;
  hubId: string;
}

export function NameHubStep({ header, hubId }: NameHubStepProps): ReactElement {
  const otherHubs = usePairedHubs().filter(hub => hub.id !== hubId);
  const suggestedRoom = suggestHubRoom(otherHubs);
  const form = useForm({
    resolver: zodResolver(hubFormSchema),
    defaultValues: { name: suggestHubName(suggestedRoom, otherHubs), room: suggestedRoom },
  });
  const { isDirty } = form.formState;
  const [isSaved, setIsSaved] = useState(false);
  const [save, isSaving] = useFormSubmit(form, async values => {
    await updateHub(hubId, values);
    setIsSaved(true);
  });

  /** The name follows the room until the user types one. */
  function updateSuggestedName(room: string, previousRoom: string): void {
    if (form.getValues('name') === suggestHubName(previousRoom, otherHubs)) {
      form.setValue('name', suggestHubName(room, otherHubs));
      form.clearErrors('name');
    }
  }

  if (isSaved) return <HubReadyStep header={header} hubId={hubId} />;
  return (
    <FlowScreen
      {...header}
      hasChanges={isDirty}
      footer={<Button label="Save" loading={isSaving} onPress={save} />}
    >
      <InlineNotice tone="success" message="Your hub is online." />
      <StepHeading title="Name your hub" message="Appliances you add to it start in its room." />
      <Card>
        <TextField control={form.control} name="name" label="Hub name" returnKeyType="done" />
        <RoomField control={form.control} name="room" onChange={updateSuggestedName} />
        <FormError control={form.control} />
      </Card>
    </FlowScreen>
  );
}

function HubReadyStep({ header, hubId }: NameHubStepProps): ReactElement {
  const navigation = useNavigation<StackNavigation<SetupParamList>>();
  const footer = (
    <>
      <Button label="Add appliance" onPress={() => navigation.replace('AddAppliance', { hubId })} />
      <Button label="Not now" variant="text" onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <FlowScreen {...header} footer={footer}>
      <PromptCard
        icon="check"
        tone="success"
        title="Your hub is ready"
        message="Now add the air conditioner, TV, fan or light that it should control."
      />
    </FlowScreen>
  );
}
