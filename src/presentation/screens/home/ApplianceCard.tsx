import { COMMAND_ERRORS, type Appliance } from '@hearthbeam/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import { describeState } from '../../../domain/describe';
import { APPLIANCE_ICONS } from '../../components/appliance-icons';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { PowerButton } from '../../components/PowerButton';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { HomeStackParamList } from '../../navigation/params/home';
import type { StackNavigation } from '../../navigation/types';
import { useControlState } from '../../store/commands.store';
import { useAppliance } from '../../store/homes.store';
import { useTemperatureUnit } from '../../store/preferences.store';
import { setSelected, useAreSelected, useIsSelecting } from '../../store/selection.store';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';

const POWER_BUTTON_SIZE = 48;

export const ApplianceCard = memo(function ApplianceCard({
  applianceId,
}: {
  applianceId: string;
}): ReactElement | null {
  const appliance = useAppliance(applianceId);
  return appliance ? <CardContent appliance={appliance} /> : null;
});

function CardContent({ appliance }: { appliance: Appliance }): ReactElement {
  const { id, name, type, hubStatus } = appliance;
  const styles = useStyles();
  const navigation = useNavigation<StackNavigation<HomeStackParamList>>();
  const unit = useTemperatureUnit();
  const control = useControlState(appliance);
  const isSelecting = useIsSelecting();
  const isSelected = useAreSelected([id]);
  const isHubOnline = hubStatus === 'online';
  const stateText = control.transitionText ?? describeState(appliance, control.settings, unit);
  const problem = isHubOnline ? control.error : COMMAND_ERRORS.hubOffline;
  const label = `${name}, ${stateText}, ${problem ?? 'Hub online'}`;
  const longPress = useLongPressGesture({
    runOnJS: true,
    onActivate: () => setSelected([id], true),
  });

  function activateCard(): void {
    if (isSelecting) setSelected([id], !isSelected);
    else navigation.navigate('Appliance', { applianceId: id });
  }

  return (
    <Card flush testID="appliance-card" style={[styles.card, isSelected && styles.selectedCard]}>
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <Touchable
          aria-label={isSelecting ? `${label}, ${isSelected ? 'selected' : 'not selected'}` : label}
          onPress={activateCard}
          // With a long-press handler, the button does not treat the end of the gesture as a press.
          onLongPress={() => undefined}
          style={styles.body}
        >
          <IconCircle
            icon={APPLIANCE_ICONS[type]}
            tone={control.settings.power ? 'info' : 'neutral'}
          />
          <View style={styles.texts}>
            <View style={styles.line}>
              <Text variant="heading" style={styles.name}>
                {name}
              </Text>
              <View style={[styles.hubDot, isHubOnline && styles.onlineHubDot]} />
            </View>
            <View style={[styles.line, styles.statusLine]}>
              <Text color="secondary">{stateText}</Text>
              {problem ? (
                <StatusChip label={problem} tone={isHubOnline ? 'error' : 'neutral'} />
              ) : null}
            </View>
          </View>
          {isSelecting && (
            <View style={styles.checkmark}>
              <Icon
                name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
                size={28}
                color={isSelected ? 'primary' : 'outline'}
              />
            </View>
          )}
        </Touchable>
      </GestureDetector>
      {!isSelecting && (
        <View style={styles.power}>
          <PowerButton
            appliance={appliance}
            control={control}
            size={POWER_BUTTON_SIZE}
            includesName
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primaryFill },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  texts: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  statusLine: { flexWrap: 'wrap', minHeight: 22 },
  name: { flexShrink: 1 },
  hubDot: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  onlineHubDot: { borderColor: colors.success, backgroundColor: colors.success },
  checkmark: { width: POWER_BUTTON_SIZE, alignItems: 'center' },
  power: { paddingRight: 12 },
}));
