import { SECOND_MS, type Schedule } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { formatTimeLeft } from '../../../domain/automation/format-timing';
import { formatClockTime } from '../../../domain/format-time';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServerNow } from '../../hooks/useNow';
import { useIsOffline } from '../../store/connection.store';
import { showSnackbar } from '../../store/feedback.store';
import { deleteSchedule } from '../../store/schedules.store';

interface ActiveTimerRowProps {
  timer: Schedule;
  title: string;
  onPress?: () => void;
}

export function ActiveTimerRow({
  timer: { id, name, nextRunAt },
  title,
  onPress,
}: ActiveTimerRowProps): ReactElement {
  const nowMs = useServerNow(10 * SECOND_MS);
  const isOffline = useIsOffline();
  const [cancelTimer, isCancelling] = useAsyncAction(async () => {
    await deleteSchedule(id);
    showSnackbar('Timer cancelled.');
  });
  return (
    <ListRow
      icon="timer"
      title={title}
      detail={
        nextRunAt
          ? `In ${formatTimeLeft(nextRunAt, nowMs)}, at ${formatClockTime(nextRunAt)}`
          : undefined
      }
      onPress={isOffline ? undefined : onPress}
      control={
        <IconButton
          icon="close"
          label={`Cancel timer: ${name}`}
          variant="neutral"
          loading={isCancelling}
          disabled={isOffline}
          onPress={cancelTimer}
        />
      }
    />
  );
}
