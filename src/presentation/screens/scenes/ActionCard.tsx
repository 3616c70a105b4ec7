import type { SceneAction } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../../domain/automation/format-timing';
import { TargetRow } from '../../components/action-picker/TargetRow';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import type { ListRowProps } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { ICON_SIZE, SPACING } from '../../theme';

interface ActionCardProps extends Pick<
  ListRowProps,
  'accessory' | 'control' | 'onPress' | 'children'
> {
  action: SceneAction;
}

/** One action of a scene, under the delay that precedes it. */
export function ActionCard({ action, ...rowProps }: ActionCardProps): ReactElement {
  return (
    <View testID="scene-action" style={styles.action}>
      {action.delaySec > 0 && (
        <View style={styles.delay}>
          <View style={styles.delayIcon}>
            <Icon name="hourglass-empty" size={ICON_SIZE.sm} color="secondary" />
          </View>
          <Text variant="label" color="secondary">
            Wait {formatDuration(action.delaySec)}
          </Text>
        </View>
      )}
      <Card flush>
        <TargetRow target={action} {...rowProps} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  action: { gap: SPACING.sm },
  // Aligned with the icon and the title of the row below.
  delay: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: SPACING.md },
  delayIcon: { width: 36, alignItems: 'center' },
});
