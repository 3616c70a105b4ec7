import type { Passkey } from '@hearthbeam/contract';
import { useState, type ReactElement } from 'react';
import { ApiError } from '../../../domain/api-error';
import { formatDate } from '../../../domain/format-time';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmButton';
import { EmptyState } from '../../components/EmptyState';
import { InlineNotice } from '../../components/InlineNotice';
import { ListRow } from '../../components/ListRow';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useResource } from '../../hooks/useResource';
import { useIsOffline } from '../../store/connection.store';
import { getDeviceServices } from '../../store/device-services';
import { showSnackbar } from '../../store/feedback.store';
import { addPasskey, removePasskey, usePasskeysStore } from '../../store/passkeys.store';

const AUTHENTICATOR_ERROR =
  "Couldn't add a passkey. This phone may already have one, or need a screen lock first.";

export function PasskeysScreen(): ReactElement {
  const passkeys = useResource(usePasskeysStore);
  return (
    <Screen title="Passkeys" onRefresh={passkeys.refresh} footer={<AddPasskeyButton />}>
      <ResourceView resource={passkeys}>
        {data =>
          data.length === 0 ? (
            <EmptyState
              icon="fingerprint"
              title="No passkeys yet"
              message="Add one to sign in with your fingerprint, face or screen lock instead of an e-mailed code."
            />
          ) : (
            <SettingsGroup footnote="You can always sign in with an e-mailed code too.">
              {data.map(passkey => (
                <PasskeyRow key={passkey.id} passkey={passkey} />
              ))}
            </SettingsGroup>
          )
        }
      </ResourceView>
    </Screen>
  );
}

function PasskeyRow({ passkey }: { passkey: Passkey }): ReactElement {
  const { id, name, createdAt, lastUsedAt } = passkey;
  const usage = lastUsedAt ? `Last used ${formatDate(lastUsedAt)}` : 'Not used yet';
  return (
    <ListRow
      icon="fingerprint"
      title={name}
      detail={`Added ${formatDate(createdAt)}\n${usage}`}
      control={
        <ConfirmButton
          label="Remove"
          accessibilityLabel={`Remove the passkey from ${name}`}
          question="Remove this passkey?"
          consequence={`The passkey added on ${name} will no longer sign you in.`}
          successMessage="Passkey removed."
          onConfirm={() => removePasskey(id)}
        />
      }
    />
  );
}

function AddPasskeyButton(): ReactElement {
  const isOffline = useIsOffline();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [startEnrolment, isEnrolling] = useAsyncAction(
    async () => {
      setErrorMessage(null);
      if (await addPasskey()) showSnackbar('Passkey added.');
    },
    error => setErrorMessage(error instanceof ApiError ? error.message : AUTHENTICATOR_ERROR),
  );
  if (!getDeviceServices().passkeys.isSupported()) {
    return <InlineNotice message="This phone can't make passkeys. A system update may add them." />;
  }
  return (
    <>
      {errorMessage ? <InlineNotice tone="error" message={errorMessage} /> : null}
      <Button
        label="Add a passkey"
        icon="add"
        loading={isEnrolling}
        disabled={isOffline}
        onPress={startEnrolment}
      />
    </>
  );
}
