import { MINUTE_MS, type MissionOverview } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { useResource } from '../../hooks/useResource';
import { useMissionsStore } from '../../store/missions.store';
import { ActiveEvent } from './ActiveEvent';
import { MissionExplanation } from './MissionExplanation';
import { OptInSettings } from './OptInSettings';
import { PastResults } from './PastResults';
import { UpcomingEvents } from './UpcomingEvents';

export function MissionsScreen(): ReactElement {
  const resource = useResource(useMissionsStore);
  return (
    <Screen title="Missions" onRefresh={resource.refresh}>
      <ResourceView resource={resource}>
        {overview => <Overview overview={overview} />}
      </ResourceView>
    </Screen>
  );
}

function Overview({ overview }: { overview: MissionOverview }): ReactElement {
  const { events, missionOptIn } = overview;
  const nowMs = useNow(MINUTE_MS);
  const activeEvents = events.filter(event => event.status === 'active');
  const upcomingEvents = events.filter(event => event.status === 'upcoming');
  const endedEvents = events.filter(event => event.status === 'ended').reverse();
  return (
    <>
      {activeEvents.map(event => (
        <ActiveEvent key={event.id} event={event} isOptedIn={missionOptIn} />
      ))}
      <OptInSettings overview={overview} />
      <UpcomingEvents events={upcomingEvents} isOptedIn={missionOptIn} nowMs={nowMs} />
      {endedEvents.length > 0 ? (
        <PastResults events={endedEvents} nowMs={nowMs} />
      ) : (
        <MissionExplanation />
      )}
    </>
  );
}
