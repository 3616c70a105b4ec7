import { LIMITS, MINUTE_MS, type Schedule } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sortByTime } from '../../../domain/automation/schedules';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useNow } from '../../hooks/useNow';
import { useRefreshOnFocus, useResource } from '../../hooks/useResource';
import type { SchedulesStackParamList } from '../../navigation/params/schedules';
import type { ScreenProps } from '../../navigation/types';
import { useIsOffline } from '../../store/connection.store';
import { showSnackbar } from '../../store/feedback.store';
import { useScenesStore } from '../../store/scenes.store';
import { useSchedulesStore } from '../../store/schedules.store';
import { SPACING } from '../../theme';
import { ActiveTimerRow } from './ActiveTimerRow';
import { ScheduleCard } from './ScheduleCard';

const LIMIT_MESSAGE = `You can have up to ${LIMITS.schedulesPerUser} schedules and timers. Delete one first.`;

export function SchedulesScreen({
  navigation,
}: ScreenProps<SchedulesStackParamList, 'Schedules'>): ReactElement {
  const resource = useResource(useSchedulesStore);
  const isOffline = useIsOffline();
  const scheduleCount = resource.data?.length ?? 0;
  useRefreshOnFocus(useScenesStore);

  function addSchedule(): void {
    if (scheduleCount < LIMITS.schedulesPerUser) navigation.navigate('ScheduleEditor');
    else showSnackbar(LIMIT_MESSAGE);
  }

  const addButtonProps = { label: 'Add schedule', onPress: addSchedule, disabled: isOffline };
  return (
    <Screen
      title="Schedules"
      onRefresh={resource.refresh}
      fab={scheduleCount > 0 ? addButtonProps : undefined}
    >
      <ResourceView resource={resource} skeleton={<Skeleton rowCount={3} rowHeight={140} />}>
        {schedules =>
          schedules.length > 0 ? (
            <ScheduleList schedules={schedules} />
          ) : (
            <EmptyState
              icon="schedule"
              title="No schedules"
              message="Run a scene or an action at a set time, even while your phone is off."
            >
              <Button {...addButtonProps} icon="add" />
            </EmptyState>
          )
        }
      </ResourceView>
    </Screen>
  );
}

function ScheduleList({ schedules }: { schedules: Schedule[] }): ReactElement {
  const nowMs = useNow(MINUTE_MS);
  return (
    <View style={styles.list}>
      {schedules
        .filter(schedule => schedule.isTimer)
        .map(timer => (
          <Card key={timer.id} flush>
            <ActiveTimerRow timer={timer} title={timer.name} />
          </Card>
        ))}
      {sortByTime(schedules.filter(schedule => !schedule.isTimer)).map(schedule => (
        <ScheduleCard key={schedule.id} schedule={schedule} nowMs={nowMs} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });
