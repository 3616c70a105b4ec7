import { learnedKeyInputSchema, type KeyRole } from '@hearthbeam/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { suggestKeyLabel } from '../../../domain/setup/suggestions';
import type { KeyDraft } from '../../../domain/setup/learned-keys';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FlowScreen, type FlowHeader } from '../../components/FlowScreen';
import { FormError } from '../../components/FormError';
import { ListRow } from '../../components/ListRow';
import { SettingsGroup } from '../../components/SettingsGroup';
import { Spinner } from '../../components/Spinner';
import { TextField } from '../../components/TextField';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { testCode } from '../../store/codes.store';
import { useIsOffline } from '../../store/connection.store';
import { showSnackbar } from '../../store/feedback.store';
import { RoleField } from './RoleField';

export interface KeyFormProps {
  header: FlowHeader;
  hubId: string;
  initialKey: KeyDraft;
  roles: readonly KeyRole[];
  otherKeys: readonly KeyDraft[];
  onSave: (key: KeyDraft) => void | Promise<void>;
  /** Set for a key that is not saved yet. Receives the form's current values. */
  onRelearn?: (key: KeyDraft) => void;
  onRemove?: () => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function KeyForm({
  header,
  hubId,
  initialKey,
  roles,
  otherKeys,
  onSave,
  onRelearn,
  onRemove,
  children,
}: KeyFormProps): ReactElement {
  const isOffline = useIsOffline();
  const form = useForm({ resolver: zodResolver(learnedKeyInputSchema), defaultValues: initialKey });
  const role = useWatch({ control: form.control, name: 'role' }) ?? null;
  const [save, isSaving] = useFormSubmit(form, async key => onSave(key));
  const [sendKey, isSending] = useAsyncAction(async () => {
    await testCode(hubId, { irCode: initialKey.irCode });
    showSnackbar('Sent. Check that the appliance responded.');
  });

  /** The name follows the role until the user types one. */
  function changeRole(nextRole: KeyRole | null): void {
    if (['', suggestKeyLabel(role)].includes(form.getValues('label')) && nextRole !== null) {
      form.setValue('label', suggestKeyLabel(nextRole), { shouldValidate: true });
    }
    form.setValue('role', nextRole, { shouldDirty: true });
  }

  return (
    <FlowScreen
      {...header}
      hasChanges={form.formState.isDirty || onRelearn !== undefined}
      footer={<Button label="Save key" loading={isSaving} disabled={isOffline} onPress={save} />}
    >
      {children}
      <Card>
        <TextField control={form.control} name="label" label="Key name" returnKeyType="done" />
        {roles.length > 0 && (
          <RoleField role={role} roles={roles} otherKeys={otherKeys} onChange={changeRole} />
        )}
        <FormError control={form.control} />
      </Card>
      <SettingsGroup>
        <ListRow
          dense
          icon="sensors"
          title="Try it"
          detail="The hub sends this key now"
          accessory={isSending ? <Spinner /> : null}
          disabled={isOffline}
          onPress={sendKey}
        />
        {onRelearn && (
          <ListRow
            dense
            icon="replay"
            tone="neutral"
            title="Learn it again"
            detail="If the appliance doesn't respond"
            onPress={() => onRelearn({ ...form.getValues(), role })}
          />
        )}
      </SettingsGroup>
      {onRemove && (
        <Card flush>
          <ListRow
            dense
            destructive
            icon="delete"
            title="Remove key"
            disabled={isOffline}
            onPress={onRemove}
          />
        </Card>
      )}
    </FlowScreen>
  );
}
