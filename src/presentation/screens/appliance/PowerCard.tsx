import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { APPLIANCE_ICONS } from '../../components/appliance-icons';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { PowerButton } from '../../components/PowerButton';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sendAction, type ControlProps } from '../../store/commands.store';
import { RADIUS, SPACING } from '../../theme';

/** The believed power state, its correction and the power button. */
export function PowerCard({
  appliance,
  control,
  children,
}: PropsWithChildren<ControlProps>): ReactElement {
  const { power } = control.settings;
  const stateText = control.transitionText ?? (power ? 'On' : 'Off');
  return (
    <Card raised style={styles.card}>
      <View style={styles.row}>
        <IconCircle
          icon={APPLIANCE_ICONS[appliance.type]}
          tone={power ? 'info' : 'neutral'}
          size={56}
        />
        <View style={styles.texts}>
          <View style={styles.stateLine}>
            <Text testID="power-state" variant="headline" numberOfLines={1} adjustsFontSizeToFit>
              {stateText}
            </Text>
            {control.error ? <StatusChip tone="error" label={control.error} /> : null}
          </View>
          <Touchable
            accessibilityHint="Corrects the state shown here. Nothing is sent to the appliance."
            disabled={control.isDisabled}
            onPress={() => sendAction(appliance, { action: 'mark', params: { power: !power } })}
            style={styles.mark}
          >
            <Text variant="strong" color="primary">
              Mark as {power ? 'off' : 'on'}
            </Text>
          </Touchable>
        </View>
        <PowerButton appliance={appliance} control={control} size={64} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, alignItems: 'flex-start' },
  stateLine: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  // The touch target overlaps the space around the link, so that the two lines of text stay together.
  mark: {
    justifyContent: 'center',
    marginVertical: -12,
    paddingVertical: 12,
    marginLeft: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.md,
  },
});
