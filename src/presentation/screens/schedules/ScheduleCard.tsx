import type { Schedule } from '@hearthbeam/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  describeDays,
  describeDisabledReason,
  formatRunTime,
} from '../../../domain/automation/schedules';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InlineNotice } from '../../components/InlineNotice';
import { LastRunLine } from '../../components/LastRunLine';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOptimisticValue } from '../../hooks/useOptimisticValue';
import type { SchedulesStackParamList } from '../../navigation/params/schedules';
import type { StackNavigation } from '../../navigation/types';
import { useIsOffline } from '../../store/connection.store';
import { updateSchedule } from '../../store/schedules.store';
import { createThemedStyles, SPACING, TOUCH_TARGET } from '../../theme';
import { TargetLine } from './TargetLine';

interface ScheduleProps {
  schedule: Schedule;
  nowMs: number;
}

export const ScheduleCard = memo(function ScheduleCard({
  schedule,
  nowMs,
}: ScheduleProps): ReactElement {
  const { id, name, timeLocal, days, timeZone, lastRunAt, lastResult } = schedule;
  const navigation = useNavigation<StackNavigation<SchedulesStackParamList>>();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const [isEnabled, setIsEnabled] = useOptimisticValue(schedule.enabled, enabled =>
    updateSchedule(id, { enabled }),
  );
  const disabledReason = describeDisabledReason(schedule);

  return (
    <Card flush testID="schedule-card">
      <Touchable
        onPress={() => navigation.navigate('ScheduleEditor', { scheduleId: id })}
        style={styles.summary}
      >
        <View style={styles.timing}>
          <Text variant="display" color={isEnabled ? 'text' : 'tertiary'}>
            {timeLocal}
          </Text>
          <Text variant="label" color="secondary">
            {describeDays(days)}
          </Text>
        </View>
        <Text variant="heading" color={isEnabled ? 'text' : 'secondary'}>
          {name}
        </Text>
        <TargetLine targetRef={schedule.targetRef} />
        {lastRunAt && lastResult && (
          <LastRunLine
            status={lastResult}
            text={`Last run: ${formatRunTime(lastRunAt, timeZone, nowMs)}`}
          />
        )}
      </Touchable>
      <View style={styles.switch}>
        <Switch
          label={name}
          value={isEnabled}
          disabled={isOffline || disabledReason !== null}
          onChange={setIsEnabled}
        />
      </View>
      {disabledReason ? (
        <View style={styles.notice}>
          <InlineNotice tone="warning" message={disabledReason} />
        </View>
      ) : (
        <NextRunRow schedule={schedule} nowMs={nowMs} isEnabled={isEnabled} />
      )}
    </Card>
  );
});

/** Keeps its height when the schedule is switched, so that the cards below do not move. */
function NextRunRow({
  schedule,
  nowMs,
  isEnabled,
}: ScheduleProps & { isEnabled: boolean }): ReactElement {
  const { id, name, days, timeZone, nextRunAt } = schedule;
  const styles = useStyles();
  const isOffline = useIsOffline();
  const [isSkipping, setIsSkipping] = useOptimisticValue(schedule.skipNext, skipNext =>
    updateSchedule(id, { skipNext }),
  );
  const skipLabel = isSkipping ? 'Undo skip' : 'Skip next';
  const prefix = schedule.skipNext ? 'Skipping one run. Next' : 'Next';
  const nextRunText = nextRunAt
    ? `${prefix}: ${formatRunTime(nextRunAt, timeZone, nowMs)}`
    : 'Switching on…';
  return (
    <View style={styles.nextRun}>
      <Text
        aria-live="polite"
        variant="label"
        color={isEnabled && schedule.skipNext ? 'warning' : 'secondary'}
        style={styles.nextRunText}
      >
        {isEnabled ? nextRunText : 'Switched off'}
      </Text>
      {isEnabled && nextRunAt && days.length > 0 && (
        <Button
          variant="text"
          label={skipLabel}
          accessibilityLabel={`${skipLabel}, ${name}`}
          disabled={isOffline}
          onPress={() => setIsSkipping(!isSkipping)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: { paddingHorizontal: SPACING.md, paddingTop: 10, paddingBottom: 12 },
  // The padding keeps the line clear of the switch.
  timing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    paddingRight: 56,
  },
  switch: { position: 'absolute', top: SPACING.sm, right: 12 },
  notice: { padding: SPACING.sm, paddingTop: 0 },
  nextRun: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET + 1,
    marginLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  nextRunText: { flex: 1, paddingVertical: SPACING.xs },
}));
