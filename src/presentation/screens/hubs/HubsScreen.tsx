import type { Hub } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { formatCount } from '../../../domain/format-text';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StatusChip } from '../../components/StatusChip';
import { useResource } from '../../hooks/useResource';
import type { SetupParamList } from '../../navigation/params/setup';
import type { ScreenProps } from '../../navigation/types';
import { useIsOffline } from '../../store/connection.store';
import { useHomesStore } from '../../store/homes.store';
import { useHubAppliances } from '../../store/setup.store';
import { HUB_STATUS_CHIPS } from './hub-status';
import { NoHubs } from './NoHubs';

export function HubsScreen({ navigation }: ScreenProps<SetupParamList, 'Hubs'>): ReactElement {
  const homes = useResource(useHomesStore);
  const isOffline = useIsOffline();
  const hubs = homes.data?.[0]?.hubs ?? [];
  const onlineCount = hubs.filter(hub => hub.status === 'online').length;
  const addHub = (): void => navigation.navigate('AddHub');

  return (
    <Screen
      title="Hubs"
      onRefresh={homes.refresh}
      fab={hubs.length > 0 ? { label: 'Add hub', onPress: addHub, disabled: isOffline } : undefined}
    >
      <ResourceView resource={homes}>
        {() =>
          hubs.length === 0 ? (
            <NoHubs onAddHub={addHub} />
          ) : (
            <Section title="Your hubs" note={`${onlineCount} of ${hubs.length} online`}>
              {hubs.map(hub => (
                <HubCard
                  key={hub.id}
                  hub={hub}
                  onPress={() => navigation.navigate('HubSettings', { hubId: hub.id })}
                />
              ))}
            </Section>
          )
        }
      </ResourceView>
    </Screen>
  );
}

function HubCard({ hub, onPress }: { hub: Hub; onPress: () => void }): ReactElement {
  const applianceCount = useHubAppliances(hub.id).length;
  const contents = applianceCount > 0 ? formatCount(applianceCount, 'appliance') : 'No appliances';
  return (
    <Card flush>
      <ListRow
        icon="router"
        tone={hub.status === 'online' ? 'primary' : 'neutral'}
        title={hub.name}
        detail={[hub.room, contents].filter(Boolean).join(' · ')}
        accessory={<StatusChip {...HUB_STATUS_CHIPS[hub.status]} />}
        onPress={onPress}
      />
    </Card>
  );
}
