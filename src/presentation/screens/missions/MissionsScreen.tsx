import { MINUTE_MS, type MissionEvent, type MissionOverview } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { useResource } from '../../hooks/useResource';
import { useMissionsStore } from '../../store/missions.store';
import { ActiveEvent } from './ActiveEvent';
import { OptInSettings } from './OptInSettings';
import { PastResults } from './PastResults';
import { UpcomingEvents } from './UpcomingEvents';

function listEvents({ events }: MissionOverview, status: MissionEvent['status']): MissionEvent[] {
  return events.filter(event => event.status === status);
}

export function MissionsScreen(): ReactElement {
  const resource = useResource(useMissionsStore);
  const nowMs = useNow(MINUTE_MS);
  return (
    <Screen title="Missions" onRefresh={resource.refresh}>
      <ResourceView resource={resource}>
        {overview => (
          <>
            {listEvents(overview, 'active').map(event => (
              <ActiveEvent key={event.id} event={event} isOptedIn={overview.missionOptIn} />
            ))}
            <OptInSettings overview={overview} />
            <UpcomingEvents
              events={listEvents(overview, 'upcoming')}
              isOptedIn={overview.missionOptIn}
              nowMs={nowMs}
            />
            <PastResults events={listEvents(overview, 'ended').reverse()} nowMs={nowMs} />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
