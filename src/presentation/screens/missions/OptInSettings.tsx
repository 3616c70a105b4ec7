import type { MissionOverview } from '@hearthbeam/contract';
import { useState, type ReactElement } from 'react';
import { describeUnits } from '../../../domain/automation/missions';
import { APPLIANCE_ICONS } from '../../components/appliance-icons';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SwitchRow } from '../../components/Switch';
import { useOptimisticValue } from '../../hooks/useOptimisticValue';
import { useIsOffline } from '../../store/connection.store';
import { setMissionOptIn } from '../../store/missions.store';
import { UnitList } from './UnitList';

const NO_UNITS_EXPLANATION =
  "Missions need an air conditioner of your own, added by its brand. Shared ones follow their owner's choice.";

export function OptInSettings({ overview }: { overview: MissionOverview }): ReactElement {
  const { missionOptIn, units } = overview;
  const isOffline = useIsOffline();
  const [isOptedIn, setIsOptedIn] = useOptimisticValue(missionOptIn, setMissionOptIn);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasUnits = units.length > 0;
  return (
    <>
      <SettingsGroup footnote={hasUnits ? undefined : NO_UNITS_EXPLANATION}>
        <SwitchRow
          icon="eco"
          tone="success"
          title="Take part in missions"
          detail="Save energy when demand is high"
          value={isOptedIn}
          disabled={isOffline}
          onChange={setIsOptedIn}
        />
        {isOptedIn && hasUnits && (
          <ListRow
            dense
            icon={APPLIANCE_ICONS.ac}
            title="Air conditioners"
            detail={describeUnits(units)}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </SettingsGroup>
      <BottomSheet
        flush
        visible={isSheetOpen}
        title="Air conditioners taking part"
        onClose={() => setIsSheetOpen(false)}
      >
        <UnitList units={units} />
      </BottomSheet>
    </>
  );
}
