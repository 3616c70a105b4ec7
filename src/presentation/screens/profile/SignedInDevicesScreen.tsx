import type { Session } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { formatDate, formatTimestamp } from '../../../domain/format-time';
import { ConfirmButton } from '../../components/ConfirmButton';
import { ListRow } from '../../components/ListRow';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { StatusChip } from '../../components/StatusChip';
import { useResource } from '../../hooks/useResource';
import { signOutDevice, useSignedInDevicesStore } from '../../store/signed-in-devices.store';

export function SignedInDevicesScreen(): ReactElement {
  const sessions = useResource(useSignedInDevicesStore);
  return (
    <Screen title="Signed-in devices" onRefresh={sessions.refresh}>
      <ResourceView resource={sessions}>
        {data => (
          <SettingsGroup
            footnote={
              data.length > 1
                ? "Sign out any device that you've lost or don't recognise."
                : "You're not signed in anywhere else."
            }
          >
            {[...data]
              .sort((a, b) => Number(b.current) - Number(a.current))
              .map(session => (
                <SessionRow key={session.id} session={session} />
              ))}
          </SettingsGroup>
        )}
      </ResourceView>
    </Screen>
  );
}

function SessionRow({ session }: { session: Session }): ReactElement {
  const { id, deviceName, current, createdAt, lastUsedAt } = session;
  const signInText = `Signed in ${formatDate(createdAt)}`;
  if (current) {
    return (
      <ListRow
        icon="smartphone"
        title={deviceName}
        detail={signInText}
        accessory={<StatusChip tone="success" label="This device" />}
      />
    );
  }
  return (
    <ListRow
      icon="smartphone"
      tone="neutral"
      title={deviceName}
      detail={`${signInText}\nLast used ${formatTimestamp(lastUsedAt)}`}
      control={
        <ConfirmButton
          label="Sign out"
          accessibilityLabel={`Sign out ${deviceName}`}
          question={`Sign out ${deviceName}?`}
          consequence="It will stop controlling your appliances and getting your notifications. If it's lost, remove its passkey too."
          successMessage={`${deviceName} was signed out.`}
          onConfirm={() => signOutDevice(id)}
        />
      }
    />
  );
}
