import type { CommandTarget, Schedule } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeAction } from '../../../domain/describe';
import { APPLIANCE_ICONS } from '../../components/appliance-icons';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAppliance } from '../../store/homes.store';
import { useTemperatureUnit } from '../../store/preferences.store';
import { useScene } from '../../store/scenes.store';
import { ICON_SIZE, SPACING } from '../../theme';
import { SCENE_ICON_PROPS } from '../scenes/scene-icons';

/** What a schedule runs. Absent once that is deleted or no longer shared. */
export function TargetLine({ targetRef }: Pick<Schedule, 'targetRef'>): ReactElement | null {
  if (!targetRef) return null;
  return 'sceneId' in targetRef ? <SceneLine {...targetRef} /> : <ActionLine target={targetRef} />;
}

function SceneLine({ sceneId }: { sceneId: string }): ReactElement | null {
  const scene = useScene(sceneId);
  if (!scene) return null;
  return <IconLine icon={SCENE_ICON_PROPS[scene.icon].icon} text={`Scene “${scene.name}”`} />;
}

function ActionLine({ target }: { target: CommandTarget }): ReactElement | null {
  const appliance = useAppliance(target.applianceId);
  const unit = useTemperatureUnit();
  if (!appliance) return null;
  const text = `${appliance.name} · ${describeAction(target, appliance, unit)}`;
  return <IconLine icon={APPLIANCE_ICONS[appliance.type]} text={text} />;
}

function IconLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={ICON_SIZE.sm} color="primary" />
      <Text variant="detail" color="secondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, marginVertical: SPACING.xs },
  text: { flex: 1 },
});
