import type { Appliance } from '@hearthbeam/contract';
import { useState, type ReactElement } from 'react';
import { formatMinutes } from '../../../domain/automation/format-timing';
import { BottomSheet } from '../../components/BottomSheet';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRefreshOnFocus } from '../../hooks/useResource';
import { useIsOffline } from '../../store/connection.store';
import { announceMessage } from '../../store/feedback.store';
import { setOffTimer, useOffTimer, useSchedulesStore } from '../../store/schedules.store';
import { ActiveTimerRow } from './ActiveTimerRow';
import { DurationPicker } from './DurationPicker';

const TITLE = 'Turn off in…';

export function OffTimerRow({ appliance }: { appliance: Appliance }): ReactElement {
  const timer = useOffTimer(appliance.id);
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useRefreshOnFocus(useSchedulesStore);

  const [startTimer, isStarting] = useAsyncAction(async (minutes: number) => {
    setIsSheetOpen(false);
    await setOffTimer(appliance.id, minutes);
    announceMessage(`${appliance.name} turns off in ${formatMinutes(minutes)}`);
  });

  return (
    <Card flush>
      {timer && !isStarting ? (
        <ActiveTimerRow timer={timer} title="Turns off" onPress={() => setIsSheetOpen(true)} />
      ) : (
        <ListRow
          icon="timer"
          title={TITLE}
          accessory={isStarting ? <Spinner /> : undefined}
          disabled={isOffline || isStarting || appliance.hubStatus !== 'online'}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <BottomSheet visible={isSheetOpen} title={TITLE} onClose={() => setIsSheetOpen(false)}>
        <DurationPicker onSelect={startTimer} />
      </BottomSheet>
    </Card>
  );
}
