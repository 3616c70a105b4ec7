import { COMMAND_ERRORS, type Hub } from '@hearthbeam/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimestamp } from '../../../domain/format-time';
import { APPLIANCE_ICONS } from '../../components/appliance-icons';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { InlineNotice } from '../../components/InlineNotice';
import { ListRow } from '../../components/ListRow';
import { NameSheet } from '../../components/NameSheet';
import { RemovedScreen } from '../../components/RemovedScreen';
import { RoomSheet } from '../../components/RoomSheet';
import { Screen } from '../../components/Screen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { Spinner } from '../../components/Spinner';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRefreshOnFocus } from '../../hooks/useResource';
import type { SetupParamList } from '../../navigation/params/setup';
import type { ScreenProps, StackNavigation } from '../../navigation/types';
import { useIsOffline } from '../../store/connection.store';
import { showSnackbar } from '../../store/feedback.store';
import { useHomesStore } from '../../store/homes.store';
import { restartHub, updateHub, useHub, useHubAppliances } from '../../store/setup.store';
import { SPACING } from '../../theme';
import { HUB_STATUS_CHIPS } from './hub-status';
import { RemoveHubRow } from './RemoveHubRow';

const TITLE = 'Hub settings';

export function HubSettingsScreen({
  route,
}: ScreenProps<SetupParamList, 'HubSettings'>): ReactElement {
  const hub = useHub(route.params.hubId);
  useRefreshOnFocus(useHomesStore);
  if (!hub) return <RemovedScreen title={TITLE} message="This hub was removed." />;
  return (
    <Screen title={TITLE} onRefresh={useHomesStore.getState().refresh}>
      <HubSummary hub={hub} />
      <HubControls hub={hub} />
      {hub.status !== 'pairing' && <HubAppliances hub={hub} />}
      <SettingsGroup title="About">
        <FactRow title="Serial number" value={hub.serial.toUpperCase()} />
        {hub.firmware ? <FactRow title="Firmware" value={hub.firmware} /> : null}
        {hub.status === 'offline' && hub.lastSeenAt !== null && (
          <FactRow title="Last seen" value={formatTimestamp(hub.lastSeenAt)} />
        )}
      </SettingsGroup>
      <RemoveHubRow hub={hub} />
    </Screen>
  );
}

function HubSummary({ hub }: { hub: Hub }): ReactElement {
  return (
    <Card raised>
      <View style={styles.summary}>
        <IconCircle icon="router" tone={hub.status === 'online' ? 'info' : 'neutral'} size={56} />
        <View style={styles.summaryTexts}>
          <Text variant="title" style={styles.name}>
            {hub.name}
          </Text>
          <StatusChip {...HUB_STATUS_CHIPS[hub.status]} />
        </View>
      </View>
      {hub.status === 'offline' && (
        <InlineNotice
          tone="warning"
          icon="wifi-off"
          title={COMMAND_ERRORS.hubOffline}
          message="Check that it has power. If your router or its password changed, choose Change Wi-Fi."
        />
      )}
    </Card>
  );
}

function HubControls({ hub }: { hub: Hub }): ReactElement {
  const navigation = useNavigation<StackNavigation<SetupParamList>>();
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'name' | 'room' | null>(null);
  const [moveToRoom, isMoving] = useAsyncAction((room: string) => updateHub(hub.id, { room }));
  const [requestRestart, isRestarting] = useAsyncAction(async () => {
    await restartHub(hub.id);
    showSnackbar(`${hub.name} is restarting.`);
  });

  return (
    <>
      <SettingsGroup title="Settings">
        <ListRow
          dense
          icon="edit"
          title="Rename"
          disabled={isOffline}
          onPress={() => setOpenSheet('name')}
        />
        <ListRow
          dense
          icon="meeting-room"
          title="Room"
          detail={hub.room || 'Not chosen yet'}
          accessory={isMoving ? <Spinner /> : undefined}
          disabled={isOffline}
          onPress={() => setOpenSheet('room')}
        />
        <ListRow
          dense
          icon="wifi"
          title="Change Wi-Fi"
          detail="Keeps its appliances, scenes and schedules"
          disabled={isOffline || hub.status === 'pairing'}
          onPress={() => navigation.navigate('HubWifi', { hubId: hub.id })}
        />
        <ListRow
          dense
          icon="restart-alt"
          title="Restart hub"
          accessory={isRestarting ? <Spinner /> : null}
          disabled={isOffline || hub.status !== 'online'}
          onPress={requestRestart}
        />
      </SettingsGroup>
      {openSheet === 'name' && (
        <NameSheet
          title="Rename hub"
          label="Hub name"
          initialName={hub.name}
          onSubmit={name => updateHub(hub.id, { name })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      <RoomSheet
        visible={openSheet === 'room'}
        selected={hub.room}
        onSelect={moveToRoom}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

function HubAppliances({ hub }: { hub: Hub }): ReactElement {
  const navigation = useNavigation<StackNavigation<SetupParamList>>();
  const appliances = useHubAppliances(hub.id);
  const isOffline = useIsOffline();
  return (
    <SettingsGroup title="Appliances">
      {appliances.map(({ id, type, name, room }) => (
        <ListRow
          key={id}
          dense
          icon={APPLIANCE_ICONS[type]}
          tone="neutral"
          title={name}
          detail={room}
          onPress={() => navigation.navigate('EditAppliance', { applianceId: id })}
        />
      ))}
      <ListRow
        dense
        icon="add"
        title="Add appliance"
        disabled={isOffline || hub.status !== 'online'}
        onPress={() => navigation.navigate('AddAppliance', { hubId: hub.id })}
      />
    </SettingsGroup>
  );
}

function FactRow({ title, value }: { title: string; value: string }): ReactElement {
  const valueText = (
    <Text selectable color="secondary" style={styles.factValue}>
      {value}
    </Text>
  );
  return <ListRow dense title={title} accessory={valueText} />;
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  summaryTexts: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  name: { alignSelf: 'stretch' },
  factValue: { maxWidth: '60%' },
});
