import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  buildChecklistRows,
  toggleSelection,
  type ChecklistAppliance,
  type ChecklistRow,
} from '../../../domain/account/appliance-checklist';
import { APPLIANCE_ICONS } from '../../components/appliance-icons';
import { CheckRow } from '../../components/CheckRow';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { createThemedStyles, SPACING } from '../../theme';

const ROW_HEIGHT = 56;
/** Half a row shows that the list scrolls. */
const MAX_VISIBLE_ROW_COUNT = 9.5;

interface ApplianceChecklistProps {
  appliances: readonly ChecklistAppliance[];
  selectedIds: ReadonlySet<string>;
  onChange: (selectedIds: ReadonlySet<string>) => void;
}

export function ApplianceChecklist({
  appliances,
  selectedIds,
  onChange,
}: ApplianceChecklistProps): ReactElement {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const rows = useMemo(() => buildChecklistRows(appliances, query), [appliances, query]);
  // Sizing by the unfiltered list keeps the search field still while the matches change.
  const [initialRowCount] = useState(rows.length);

  function renderRow(row: ChecklistRow): ReactElement {
    const selectedCount = row.applianceIds.filter(id => selectedIds.has(id)).length;
    const isComplete = selectedCount === row.applianceIds.length;
    return (
      <View style={row.kind === 'group' && styles.group}>
        <CheckRow
          title={row.label}
          icon={row.kind === 'appliance' ? APPLIANCE_ICONS[row.type] : undefined}
          checked={selectedCount > 0 && !isComplete ? 'mixed' : isComplete}
          onPress={() => onChange(toggleSelection(selectedIds, row.applianceIds))}
        />
      </View>
    );
  }

  const height = Math.min(initialRowCount, MAX_VISIBLE_ROW_COUNT) * ROW_HEIGHT;
  return (
    <View style={[styles.container, { height }]}>
      {initialRowCount > MAX_VISIBLE_ROW_COUNT && (
        <SearchField label="Search by name or room" value={query} onChange={setQuery} />
      )}
      <FlashList
        data={rows}
        renderItem={({ item }) => renderRow(item)}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text color="secondary" centered style={styles.message}>
            No matches. Check the spelling.
          </Text>
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flexShrink: 1 },
  group: { backgroundColor: colors.background },
  message: { padding: SPACING.md },
}));
