import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { normalizeSearchText } from '../../domain/format-text';
import { createThemedStyles, FONTS, RADIUS, SPACING, useColors } from '../theme';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { ErrorState } from './ErrorState';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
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
  emptyMessage = 'No matches. Check the spelling.',
  renderOption,
  renderQueryRow,
  error,
  onRetry,
}: SelectionSheetProps<Value> & {
  renderOption: (option: SelectionOption<Value>) => ReactElement;
}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => {
    const searchText = normalizeSearchText(query);
    return options?.filter(({ label, detail = '' }) =>
      normalizeSearchText(label + detail).includes(searchText),
    );
  }, [options, query]);

  return (
    <View style={styles.body}>
      <View style={styles.search}>
        <TextInput
          role="searchbox"
          aria-label={searchLabel}
          placeholder={searchLabel}
          placeholderTextColor={colors.tertiary}
          selectionColor={colors.primary}
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
          value={query}
          onChangeText={setQuery}
          style={styles.searchInput}
        />
        <View style={styles.searchIcon}>
          <Icon name="search" color="tertiary" />
        </View>
      </View>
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

const useStyles = createThemedStyles(colors => ({
  // A fixed height keeps the search field still while the matches change.
  body: { height: 520, flexShrink: 1 },
  search: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm, justifyContent: 'center' },
  searchInput: {
    ...FONTS.regular,
    fontSize: 17,
    minHeight: 48,
    paddingLeft: 44,
    paddingRight: 12,
    borderRadius: RADIUS.md,
    color: colors.text,
    backgroundColor: colors.background,
  },
  searchIcon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  message: { padding: SPACING.md },
}));
