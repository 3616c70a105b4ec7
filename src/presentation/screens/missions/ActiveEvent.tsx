import { SECOND_MS, type MissionEvent, type MissionParticipation } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimeLeft } from '../../../domain/automation/format-timing';
import {
  describeActiveOutcome,
  formatAdjustment,
  formatOffset,
} from '../../../domain/automation/missions';
import { formatClockTime } from '../../../domain/format-time';
import { getApplianceLabel } from '../../../domain/labels';
import { APPLIANCE_ICONS } from '../../components/appliance-icons';
import { HeroCard } from '../../components/HeroCard';
import { InlineNotice } from '../../components/InlineNotice';
import { ListRow } from '../../components/ListRow';
import { SettingsGroup } from '../../components/SettingsGroup';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServerNow } from '../../hooks/useNow';
import { useIsOffline } from '../../store/connection.store';
import { announceMessage, requestConfirmation } from '../../store/feedback.store';
import { useAppliance } from '../../store/homes.store';
import { setEventOptOut } from '../../store/missions.store';
import { useTemperatureUnit } from '../../store/preferences.store';
import { SPACING } from '../../theme';

const OPT_OUT_PROMPT = {
  title: 'Opt out of this event?',
  message:
    "Your temperatures are restored now. The mission won't be achieved, and you can't rejoin it.",
  confirmLabel: 'Opt out',
  cancelLabel: 'Stay in',
};

export function ActiveEvent({
  event,
  isOptedIn,
}: {
  event: MissionEvent;
  isOptedIn: boolean;
}): ReactElement {
  const { applianceIds = [], prevSetTemps = [] } = event.participation ?? {};
  const nowMs = useServerNow(10 * SECOND_MS);
  const unit = useTemperatureUnit();
  const isOffline = useIsOffline();
  const outcomeText = describeActiveOutcome(event, isOptedIn);
  const isTakingPart = applianceIds.length > 0;

  const [confirmOptOut, isOptingOut] = useAsyncAction(async () => {
    if (!(await requestConfirmation(OPT_OUT_PROMPT))) return;
    await setEventOptOut(event.id, true);
    announceMessage('Opted out');
  });
  const optOutAction = {
    label: 'Opt out',
    onPress: confirmOptOut,
    loading: isOptingOut,
    disabled: isOffline,
  };

  return (
    <View testID="active-event" style={styles.event}>
      <HeroCard
        caption={`Active ${formatClockTime(event.startAt)}–${formatClockTime(event.endAt)} · Eases off by ${formatOffset(event.offsetC, unit)}`}
        figure={`${formatTimeLeft(event.endAt, nowMs)} left`}
        action={isTakingPart ? optOutAction : undefined}
      />
      {outcomeText ? <InlineNotice message={outcomeText} /> : null}
      {isTakingPart && (
        <SettingsGroup>
          {applianceIds.map(applianceId => (
            <AdjustedUnitRow
              key={applianceId}
              applianceId={applianceId}
              prevSetTemps={prevSetTemps}
            />
          ))}
        </SettingsGroup>
      )}
    </View>
  );
}

function AdjustedUnitRow({
  applianceId,
  prevSetTemps,
}: Pick<MissionParticipation, 'prevSetTemps'> & { applianceId: string }): ReactElement {
  const appliance = useAppliance(applianceId);
  const unit = useTemperatureUnit();
  const temperatures = prevSetTemps.find(item => item.applianceId === applianceId);
  return (
    <ListRow dense icon={APPLIANCE_ICONS.ac} tone="success" title={getApplianceLabel(appliance)}>
      <Text variant="detail" color="secondary">
        {appliance && `${appliance.room} · `}
        <Text variant="label" color="success">
          {temperatures ? formatAdjustment(temperatures, unit) : 'Adjusting…'}
        </Text>
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({ event: { gap: SPACING.sm } });
