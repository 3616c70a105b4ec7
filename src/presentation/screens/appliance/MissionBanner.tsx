import type { Appliance } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { describeMissionAdjustment } from '../../../domain/describe';
import { formatClockTime } from '../../../domain/format-time';
import { InlineNotice } from '../../components/InlineNotice';
import { useTemperatureUnit } from '../../store/preferences.store';

export function MissionBanner({ appliance }: { appliance: Appliance }): ReactElement | null {
  const unit = useTemperatureUnit();
  const { mission } = appliance.state;
  if (!mission) return null;
  return (
    <InlineNotice
      tone="success"
      icon="eco"
      title={`Energy mission until ${formatClockTime(mission.endAt)}`}
      message={`${describeMissionAdjustment(appliance, unit)} Changing the temperature or mode leaves the mission.`}
    />
  );
}
