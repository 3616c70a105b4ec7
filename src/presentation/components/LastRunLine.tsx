import type { SceneRun } from '@hearthbeam/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { RunStatusChip } from './RunStatusChip';
import { Text } from './Text';

export function LastRunLine({
  status,
  text,
}: {
  status: SceneRun['status'];
  text: string;
}): ReactElement {
  return (
    <View style={styles.line}>
      <RunStatusChip status={status} />
      <Text variant="detail" color="tertiary">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
  },
});
