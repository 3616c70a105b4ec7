import type { MissionEvent } from '@hearthbeam/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatAdjustment,
  formatEventPeriod,
  REASON_LABELS,
  summarizeAchievements,
  type UnitTemperatures,
} from '../../../domain/automation/missions';
import { getApplianceLabel } from '../../../domain/labels';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { useAppliance } from '../../store/homes.store';
import { useTemperatureUnit } from '../../store/preferences.store';
import { SPACING } from '../../theme';

const PAGE_SIZE = 10;

/** `events` are ended events, newest first. */
export function PastResults({
  events,
  nowMs,
}: {
  events: MissionEvent[];
  nowMs: number;
}): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Section title="Past results" note={summarizeAchievements(events)}>
      {events.slice(0, visibleCount).map(event => (
        <ResultCard key={event.id} event={event} nowMs={nowMs} />
      ))}
      {events.length > visibleCount && (
        <Button
          label="Show earlier results"
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

function ResultCard({ event, nowMs }: { event: MissionEvent; nowMs: number }): ReactElement {
  const { achieved, reason, prevSetTemps = [] } = event.participation ?? {};
  const tone = achieved ? 'success' : 'neutral';
  return (
    <Card flush testID="past-result">
      <ListRow
        icon={achieved ? 'emoji-events' : 'remove'}
        tone={tone}
        title={formatEventPeriod(event, nowMs)}
        detail={reason ? REASON_LABELS[reason] : undefined}
      >
        {prevSetTemps.map(temperatures => (
          <TemperatureLine key={temperatures.applianceId} temperatures={temperatures} />
        ))}
        <View style={styles.chip}>
          <StatusChip label={achieved ? 'Achieved' : 'Not achieved'} tone={tone} />
        </View>
      </ListRow>
    </Card>
  );
}

function TemperatureLine({ temperatures }: { temperatures: UnitTemperatures }): ReactElement {
  const appliance = useAppliance(temperatures.applianceId);
  const unit = useTemperatureUnit();
  return (
    <Text variant="detail" color="secondary">
      {getApplianceLabel(appliance)} · {formatAdjustment(temperatures, unit)}
    </Text>
  );
}

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start', marginTop: SPACING.xs } });
