import { routes } from '@hearthbeam/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { InlineNotice } from '../../components/InlineNotice';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { TextField } from '../../components/TextField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { deleteAccount, useAccountStore } from '../../store/account.store';
import { useIsOffline } from '../../store/connection.store';
import { showSnackbar } from '../../store/feedback.store';
import { clearSession } from '../../store/session.store';

const DELETED_DATA = [
  {
    icon: 'home',
    title: 'Your home, hubs and appliances',
    detail: 'Each hub is reset, ready to be set up again',
  },
  {
    icon: 'schedule',
    title: 'Scenes, schedules and missions',
    detail: 'Nothing will run by itself any more',
  },
  {
    icon: 'group',
    title: 'Shares',
    detail: "Members lose access, and you leave others' homes",
  },
  { icon: 'fingerprint', title: 'Passkeys and sign-ins', detail: 'Every device is signed out' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const isOffline = useIsOffline();
  const email = useAccountStore(({ data }) => data?.email ?? 'this account');
  const form = useForm({
    resolver: zodResolver(routes.deleteAccount.body),
    defaultValues: { confirmation: '' },
  });
  const [submit, isDeleting] = useFormSubmit(form, async ({ confirmation }) => {
    await deleteAccount(confirmation);
    await clearSession();
    showSnackbar('Your account was deleted.');
  });

  return (
    <Screen
      title="Delete account"
      footer={
        <>
          <TextField
            control={form.control}
            name="confirmation"
            label="Type DELETE to confirm"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
          <FormError control={form.control} />
          <Button
            label="Delete account"
            destructive
            loading={isDeleting}
            disabled={isOffline}
            onPress={submit}
          />
        </>
      }
    >
      <InlineNotice
        tone="warning"
        title="This can't be undone"
        message={`Everything stored for ${email} is deleted at once.`}
      />
      <SettingsGroup title="What is deleted">
        {DELETED_DATA.map(rowProps => (
          <ListRow key={rowProps.title} dense tone="neutral" {...rowProps} />
        ))}
      </SettingsGroup>
    </Screen>
  );
}
