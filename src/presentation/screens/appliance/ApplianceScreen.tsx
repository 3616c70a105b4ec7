import { COMMAND_ERRORS, hasLevelControl, type Appliance } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createPowerAction, supportsAction } from '../../../domain/shared-actions';
import { InlineNotice } from '../../components/InlineNotice';
import { RemovedScreen } from '../../components/RemovedScreen';
import { Screen } from '../../components/Screen';
import { useRefreshOnFocus } from '../../hooks/useResource';
import type { HomeStackParamList } from '../../navigation/params/home';
import type { ScreenProps } from '../../navigation/types';
import { useControlState } from '../../store/commands.store';
import { loadHistory } from '../../store/history.store';
import { useAppliance, useHomesStore } from '../../store/homes.store';
import { SPACING } from '../../theme';
import { OffTimerRow } from '../schedules/OffTimerRow';
import { AcSettings } from './AcSettings';
import { HistorySection } from './HistorySection';
import { KeyPad } from './KeyPad';
import { LearnedKeys } from './LearnedKeys';
import { LevelSelector } from './LevelSelector';
import { MissionBanner } from './MissionBanner';
import { OwnerMenu } from './OwnerMenu';
import { PowerCard } from './PowerCard';
import { TemperatureControl } from './TemperatureControl';

export function ApplianceScreen({
  route,
}: ScreenProps<HomeStackParamList, 'Appliance'>): ReactElement {
  const appliance = useAppliance(route.params.applianceId);
  const isOwner = useHomesStore(({ data }) => data?.[0]?.ownerId === appliance?.ownerId);
  useRefreshOnFocus(useHomesStore);

  if (!appliance) {
    return (
      <RemovedScreen
        title="Appliance"
        message="This appliance was deleted, or it is no longer shared with you."
      />
    );
  }
  return (
    <Screen
      title={appliance.name}
      subtitle={[appliance.room, appliance.brand].filter(Boolean).join(' · ')}
      action={isOwner && <OwnerMenu appliance={appliance} />}
      onRefresh={() => Promise.all([useHomesStore.getState().refresh(), loadHistory(appliance.id)])}
    >
      <Panel appliance={appliance} isOwner={isOwner} />
      <HistorySection appliance={appliance} />
    </Screen>
  );
}

/** The controls follow the appliance's capabilities, so learned keys get the normal panel too. */
function Panel({ appliance, isOwner }: { appliance: Appliance; isOwner: boolean }): ReactElement {
  const control = useControlState(appliance);
  const { ac } = appliance.capabilities;
  return (
    <>
      <View style={styles.status}>
        {appliance.hubStatus !== 'online' && (
          <InlineNotice
            tone="warning"
            icon="wifi-off"
            title={COMMAND_ERRORS.hubOffline}
            message="Check that it has power and Wi-Fi. The controls come back when it reconnects."
          />
        )}
        <PowerCard appliance={appliance} control={control}>
          {ac && <TemperatureControl appliance={appliance} control={control} ac={ac} />}
        </PowerCard>
        <MissionBanner appliance={appliance} />
      </View>
      {ac && <AcSettings appliance={appliance} control={control} ac={ac} />}
      {hasLevelControl(appliance) && <LevelSelector appliance={appliance} control={control} />}
      <KeyPad appliance={appliance} control={control} />
      {supportsAction(appliance, createPowerAction(false)) && <OffTimerRow appliance={appliance} />}
      <LearnedKeys appliance={appliance} control={control} isOwner={isOwner} />
    </>
  );
}

const styles = StyleSheet.create({ status: { gap: SPACING.sm } });
