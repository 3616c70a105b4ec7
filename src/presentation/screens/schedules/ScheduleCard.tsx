import type { Schedule } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  describeDays,
  describeDisabledReason,
  formatRunTime,
  getTarget,
} from '../../../domain/automation/schedules';
import { describeAction } from '../../../domain/describe';
import { APPLIANCE_ICONS } from '../../components/appliance-icons';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { InlineNotice } from '../../components/InlineNotice';
import { LastRunLine } from '../../components/LastRunLine';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { useOptimisticValue } from '../../hooks/useOptimisticValue';
import { useIsOffline } from '../../store/connection.store';
import { useAppliance } from '../../store/homes.store';
import { useTemperatureUnit } from '../../store/preferences.store';
import { useScene } from '../../store/scenes.store';
import { updateSchedule } from '../../store/schedules.store';
import { createThemedStyles, SPACING, TOUCH_TARGET } from '../../theme';
import { SCENE_ICON_PROPS } from '../scenes/scene-icons';

interface ScheduleProps {
  schedule: Schedule;
  nowMs: number;
}

function useTargetSummary({ targetRef }: Schedule): Pick<ListRowProps, 'icon' | 'tone' | 'detail'> {
  const target = getTarget(targetRef);
  const action = target?.targetType === 'action' ? target.targetRef : undefined;
  const scene = useScene(target?.targetType === 'scene' ? target.targetRef.sceneId : undefined);
  const appliance = useAppliance(action?.applianceId ?? '');
  const unit = useTemperatureUnit();
  if (scene) return { ...SCENE_ICON_PROPS[scene.icon], detail: `Scene “${scene.name}”` };
  if (!action || !appliance) return { icon: 'schedule' };
  return {
    icon: APPLIANCE_ICONS[appliance.type],
    detail: `${appliance.name} · ${describeAction(action, appliance, unit)}`,
  };
}

export function ScheduleCard({
  schedule,
  nowMs,
  onPress,
}: ScheduleProps & { onPress: () => void }): ReactElement {
  const { id, name, timeLocal, days, timeZone, lastRunAt, lastResult } = schedule;
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { icon, tone, detail } = useTargetSummary(schedule);
  const [isEnabled, setIsEnabled] = useOptimisticValue(schedule.enabled, enabled =>
    updateSchedule(id, { enabled }),
  );
  const disabledReason = describeDisabledReason(schedule);

  return (
    <Card flush testID="schedule-card">
      <ListRow
        icon={icon}
        tone={isEnabled ? tone : 'neutral'}
        title={name}
        onPress={onPress}
        control={
          <Switch
            label={name}
            value={isEnabled}
            disabled={isOffline || disabledReason !== null}
            onChange={setIsEnabled}
          />
        }
      >
        <View style={styles.timing}>
          <Text variant="headline" color={isEnabled ? 'primary' : 'tertiary'}>
            {timeLocal}
          </Text>
          <Text variant="label" color="secondary">
            {describeDays(days)}
          </Text>
        </View>
        {detail ? (
          <Text variant="detail" color="secondary">
            {detail}
          </Text>
        ) : null}
        {lastRunAt && lastResult && (
          <LastRunLine status={lastResult} text={formatRunTime(lastRunAt, timeZone, nowMs)} />
        )}
      </ListRow>
      {disabledReason ? (
        <View style={styles.notice}>
          <InlineNotice tone="warning" message={disabledReason} />
        </View>
      ) : (
        <NextRunRow schedule={schedule} nowMs={nowMs} isEnabled={isEnabled} />
      )}
    </Card>
  );
}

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
  const prefix = schedule.skipNext ? 'Skipping one. Next' : 'Next';
  const nextRunText = nextRunAt
    ? `${prefix}: ${formatRunTime(nextRunAt, timeZone, nowMs)}`
    : 'Switching on…';
  return (
    <View style={styles.nextRun}>
      <Text aria-live="polite" variant="label" color="secondary" style={styles.nextRunText}>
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
  timing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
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
