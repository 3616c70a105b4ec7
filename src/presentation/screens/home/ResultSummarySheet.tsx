import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { summarizeResults, type CommandResult } from '../../../domain/commands';
import { describeAction } from '../../../domain/describe';
import { APPLIANCE_ICONS } from '../../components/appliance-icons';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import {
  applyToAppliances,
  closeResultSummary,
  useResultSummaryStore,
} from '../../store/bulk-commands.store';
import { useIsOffline } from '../../store/connection.store';
import { getAppliance } from '../../store/homes.store';
import { useTemperatureUnit } from '../../store/preferences.store';
import { SPACING } from '../../theme';

function ResultRow({ appliance, error, note }: CommandResult): ReactElement {
  return (
    <ListRow
      dense
      testID="command-result"
      icon={APPLIANCE_ICONS[appliance.type]}
      tone="neutral"
      title={appliance.name}
      detail={appliance.room}
      accessory={<StatusChip label={error ?? note ?? 'Done'} tone={error ? 'error' : 'success'} />}
    />
  );
}

/** The outcome of one action on several appliances, with the failures first. */
export function ResultSummarySheet(): ReactElement | null {
  const { summary, isOpen } = useResultSummaryStore();
  const unit = useTemperatureUnit();
  const isOffline = useIsOffline();
  if (!summary) return null;

  const { action, results } = summary;
  const failures = results.filter(result => result.error !== null);

  function retryFailures(): void {
    closeResultSummary();
    void applyToAppliances(
      failures.map(({ appliance }) => getAppliance(appliance.id) ?? appliance),
      action,
    );
  }

  return (
    <BottomSheet
      visible={isOpen}
      title={summarizeResults(results)}
      onClose={closeResultSummary}
      scrollable={false}
      footer={
        <>
          {failures.length > 0 && (
            <Button
              label="Retry failed"
              variant="outlined"
              disabled={isOffline}
              onPress={retryFailures}
            />
          )}
          <Button label="Done" onPress={closeResultSummary} />
        </>
      }
    >
      <Text color="secondary" style={styles.action}>
        {describeAction(action, results[0]?.appliance, unit)}
      </Text>
      {/* Unlike FlashList, FlatList takes the height of its content. */}
      <FlatList
        focusable
        data={[...failures, ...results.filter(result => result.error === null)]}
        keyExtractor={result => result.appliance.id}
        renderItem={({ item }) => <ResultRow {...item} />}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
