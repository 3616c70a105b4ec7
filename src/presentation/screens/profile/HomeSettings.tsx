import { MINUTE_MS } from '@hearthbeam/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { describeSharing } from '../../../domain/account/shares';
import { formatTimeZone } from '../../../domain/account/time-zones';
import { describeHubs } from '../../../domain/home-rows';
import { ListRow } from '../../components/ListRow';
import { SettingsGroup } from '../../components/SettingsGroup';
import { Spinner } from '../../components/Spinner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNow } from '../../hooks/useNow';
import { useRefreshOnFocus, useResource } from '../../hooks/useResource';
import type { ProfileStackParamList } from '../../navigation/params/profile';
import type { StackNavigation } from '../../navigation/types';
import { updateAccount } from '../../store/account.store';
import { useIsOffline } from '../../store/connection.store';
import { showSnackbar } from '../../store/feedback.store';
import { renameHome, useHomesStore, useOwnHome } from '../../store/homes.store';
import { useSharesStore } from '../../store/shares.store';
import { NameRow } from './NameRow';
import { TimeZoneSheet } from './TimeZoneSheet';

export function HomeSettings({ timeZone }: { timeZone: string }): ReactElement {
  const navigation = useNavigation<StackNavigation<ProfileStackParamList>>();
  const home = useOwnHome();
  const shares = useResource(useSharesStore).data;
  useRefreshOnFocus(useHomesStore);
  return (
    <SettingsGroup title="Home">
      {home && (
        <NameRow
          icon="home"
          title="Home name"
          name={home.name}
          onSave={name => renameHome(home.id, name)}
        />
      )}
      <TimeZoneRow timeZone={timeZone} />
      <ListRow
        dense
        icon="router"
        title="Hubs"
        detail={home && (describeHubs(home.hubs) ?? 'None yet')}
        onPress={() => navigation.navigate('Hubs')}
      />
      <ListRow
        dense
        icon="group"
        title="Sharing"
        detail={shares ? describeSharing(shares) : undefined}
        onPress={() => navigation.navigate('Share')}
      />
    </SettingsGroup>
  );
}

function TimeZoneRow({ timeZone }: { timeZone: string }): ReactElement {
  const isOffline = useIsOffline();
  const nowMs = useNow(MINUTE_MS);
  const [isOpen, setIsOpen] = useState(false);
  const [saveTimeZone, isSaving] = useAsyncAction(async (selectedZone: string) => {
    await updateAccount({ timeZone: selectedZone });
    showSnackbar('Time zone changed. Schedules now follow it.');
  });
  return (
    <>
      <ListRow
        dense
        icon="public"
        title="Home time zone"
        detail={formatTimeZone(timeZone, nowMs)}
        accessory={isSaving ? <Spinner /> : undefined}
        onPress={isOffline || isSaving ? undefined : () => setIsOpen(true)}
      />
      {isOpen && (
        <TimeZoneSheet
          selected={timeZone}
          onSelect={saveTimeZone}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
