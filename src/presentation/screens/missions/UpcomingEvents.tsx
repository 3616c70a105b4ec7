import type { MissionEvent } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { formatEventPeriod, formatOffset } from '../../../domain/automation/missions';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Switch } from '../../components/Switch';
import { useOptimisticValue } from '../../hooks/useOptimisticValue';
import { useIsOffline } from '../../store/connection.store';
import { setEventOptOut } from '../../store/missions.store';
import { useTemperatureUnit } from '../../store/preferences.store';

interface SharedProps {
  isOptedIn: boolean;
  nowMs: number;
}

export function UpcomingEvents({
  events,
  ...rowProps
}: SharedProps & { events: MissionEvent[] }): ReactElement {
  return (
    <Section title="Upcoming">
      {events.map(event => (
        <Card key={event.id} flush testID="upcoming-event">
          <EventRow event={event} {...rowProps} />
        </Card>
      ))}
      {events.length === 0 && (
        <Card flush>
          <ListRow
            icon="event-available"
            tone="neutral"
            title="No upcoming events"
            detail="Your supplier's next event will appear here."
          />
        </Card>
      )}
    </Section>
  );
}

function EventRow({
  event,
  isOptedIn,
  nowMs,
}: SharedProps & { event: MissionEvent }): ReactElement {
  const isOffline = useIsOffline();
  const offset = formatOffset(event.offsetC, useTemperatureUnit());
  const [isOptedOut, setIsOptedOut] = useOptimisticValue(
    event.participation?.optedOut ?? false,
    value => setEventOptOut(event.id, value),
  );
  const title = formatEventPeriod(event, nowMs);
  if (!isOptedIn) {
    return (
      <ListRow icon="event" tone="neutral" title={title} detail={`Would ease off by ${offset}`} />
    );
  }
  return (
    <ListRow
      icon={isOptedOut ? 'event-busy' : 'event'}
      tone={isOptedOut ? 'neutral' : 'primary'}
      title={title}
      detail={isOptedOut ? `Opted out · ${offset} offset` : `Eases off by ${offset}`}
      control={
        <Switch
          label={`Take part: ${title}`}
          value={!isOptedOut}
          disabled={isOffline}
          onChange={isTakingPart => setIsOptedOut(!isTakingPart)}
        />
      }
    />
  );
}
