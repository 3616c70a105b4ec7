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
import { getSheetListStyle, MAX_VISIBLE_ROW_COUNT } from './sheet-list';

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
      <View style={row.kind === 'room' && styles.room}>
        <CheckRow
          title={row.label}
          icon={row.kind === 'appliance' ? APPLIANCE_ICONS[row.type] : undefined}
          checked={selectedCount > 0 && !isComplete ? 'mixed' : isComplete}
          onPress={() => onChange(toggleSelection(selectedIds, row.applianceIds))}
        />
      </View>
    );
  }

  return (
    <View style={getSheetListStyle(initialRowCount)}>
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
  room: { backgroundColor: colors.primaryTint },
  message: { padding: SPACING.md },
}));
