import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createSearchMatcher, normalizeSearchText } from '../../domain/format-text';
import { SPACING } from '../theme';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { ErrorState } from './ErrorState';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { SearchField } from './SearchField';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

const MAX_OPTIONS_WITHOUT_SEARCH = 7;

export interface SelectionOption<Value = string> extends Pick<
  ListRowProps,
  'detail' | 'icon' | 'tone' | 'disabled'
> {
  value: Value;
  label: string;
}

interface SelectionSheetProps<Value> extends Pick<
  BottomSheetProps,
  'visible' | 'title' | 'onClose' | 'footer'
> {
  /** Null while loading, or after a failure with `error` set. */
  options: readonly SelectionOption<Value>[] | null;
  selected?: Value | null;
  onSelect: (value: Value) => void;
  /** Whether `onClose` follows `onSelect`. True by default. */
  closeOnSelect?: boolean;
  /** By default, only long lists have a search field. */
  searchable?: boolean;
  searchLabel?: string;
  /** Replaces the default search of labels and details. */
  searchOptions?: (query: string) => readonly SelectionOption<Value>[];
  emptyMessage?: string;
  /** Renders a row after the matches, such as "Add “{query}”". `query` is trimmed. */
  renderQueryRow?: (query: string) => ReactNode;
  error?: string | null;
  onRetry?: () => void;
}

export function SelectionSheet<Value>(props: SelectionSheetProps<Value>): ReactElement {
  const {
    visible,
    title,
    onClose,
    footer,
    options,
    selected,
    onSelect,
    closeOnSelect = true,
  } = props;
  const hasSearch =
    !options?.length || (props.searchable ?? options.length > MAX_OPTIONS_WITHOUT_SEARCH);

  function renderOption({ value, label, ...rowProps }: SelectionOption<Value>): ReactElement {
    const isSelected = value === selected;
    return (
      <ListRow
        dense
        {...rowProps}
        title={label}
        aria-label={isSelected ? `${label}, selected` : undefined}
        accessory={isSelected ? <Icon name="check" color="primary" /> : null}
        onPress={() => {
          onSelect(value);
          if (closeOnSelect) onClose();
        }}
      />
    );
  }

  return (
    <BottomSheet
      visible={visible}
      title={title}
      onClose={onClose}
      footer={footer}
      flush
      scrollable={!hasSearch}
    >
      {hasSearch ? (
        <SearchableOptions {...props} renderOption={renderOption} />
      ) : (
        options.map(option => <View key={String(option.value)}>{renderOption(option)}</View>)
      )}
    </BottomSheet>
  );
}

function SearchableOptions<Value>({
  options,
  searchLabel = 'Search',
  searchOptions,
  emptyMessage = 'No matches. Check the spelling.',
  renderOption,
  renderQueryRow,
  error,
  onRetry,
}: SelectionSheetProps<Value> & {
  renderOption: (option: SelectionOption<Value>) => ReactElement;
}): ReactElement {
  const [query, setQuery] = useState('');
  const matches = useMemo(() => {
    if (searchOptions) return searchOptions(query);
    const isMatch = createSearchMatcher(query);
    return options?.filter(({ label, detail = '' }) =>
      isMatch(normalizeSearchText(label + detail)),
    );
  }, [options, query, searchOptions]);

  return (
    <View style={styles.body}>
      <SearchField label={searchLabel} value={query} onChange={setQuery} />
      {matches ? (
        <FlashList
          data={matches}
          keyExtractor={option => String(option.value)}
          renderItem={({ item }) => renderOption(item)}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <Text color="secondary" centered style={styles.message}>
              {emptyMessage}
            </Text>
          }
          ListFooterComponent={<>{renderQueryRow?.(query.trim())}</>}
        />
      ) : (
        <View style={styles.message}>
          {error ? <ErrorState message={error} onRetry={onRetry} /> : <Skeleton rowHeight={48} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the matches change.
  body: { height: 520, flexShrink: 1 },
  message: { padding: SPACING.md },
});
