import { routes } from '@hearthbeam/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { ChecklistAppliance } from '../../../domain/account/appliance-checklist';
import { INVITATION_LIFETIME_DAYS } from '../../../domain/account/shares';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormError } from '../../components/FormError';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { EMAIL_INPUT_PROPS, TextField } from '../../components/TextField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOffline } from '../../store/connection.store';
import { showSnackbar } from '../../store/feedback.store';
import { sendInvitation } from '../../store/shares.store';
import { AppliancesField } from './AppliancesField';

interface InviteFormProps {
  appliances: readonly ChecklistAppliance[];
  initialApplianceId?: string;
}

export function InviteForm({ appliances, initialApplianceId }: InviteFormProps): ReactElement {
  const isOffline = useIsOffline();
  const form = useForm({
    resolver: zodResolver(routes.createShare.body),
    defaultValues: {
      applianceIds: initialApplianceId ? [initialApplianceId] : [],
      memberEmail: '',
    },
  });
  const [submit, isSending] = useFormSubmit(form, async invitation => {
    await sendInvitation(invitation);
    form.reset();
    Keyboard.dismiss();
    showSnackbar(`Invitation sent to ${invitation.memberEmail}.`);
  });
  useDiscardGuard(form.formState.isDirty, { message: "This invitation hasn't been sent." });

  return (
    <Section title="Invite someone">
      <Card>
        <Text color="secondary">
          Members can control and schedule what you share. Only you can edit, share or delete it.
        </Text>
        <AppliancesField control={form.control} appliances={appliances} />
        <TextField
          control={form.control}
          name="memberEmail"
          label="Member's e-mail address"
          hint={`The invitation lasts ${INVITATION_LIFETIME_DAYS} days.`}
          {...EMAIL_INPUT_PROPS}
          onSubmitEditing={submit}
        />
        <FormError control={form.control} />
        <Button label="Send invitation" loading={isSending} disabled={isOffline} onPress={submit} />
      </Card>
    </Section>
  );
}
