import { nameSchema, type ApplianceType } from '@hearthbeam/contract';
import { useEffect, useMemo, type ReactElement } from 'react';
import { normalizeSearchText } from '../../../domain/format-text';
import { ListRow } from '../../components/ListRow';
import { SelectionSheet } from '../../components/SelectionSheet';
import { loadBrands, useBrandList } from '../../store/codes.store';

interface BrandSheetProps {
  visible: boolean;
  type: ApplianceType;
  selected: string;
  onSelect: (brand: string) => void;
  onClose: () => void;
}

/** Offers the code library's brands, and accepts any other that the user types. */
export function BrandSheet({ type, ...sheetProps }: BrandSheetProps): ReactElement {
  const { brands, error } = useBrandList(type);
  const options = useMemo(() => brands?.map(name => ({ value: name, label: name })), [brands]);
  useEffect(() => void loadBrands(type), [type]);

  function renderTypedBrand(query: string): ReactElement | null {
    const searchText = normalizeSearchText(query);
    if (!searchText || brands?.some(name => normalizeSearchText(name) === searchText)) return null;
    const problem = nameSchema.safeParse(query).error?.issues[0]?.message;
    return (
      <ListRow
        dense
        icon="add"
        title={`Use “${query}”`}
        detail={problem ?? 'Tries the codes that most brands share'}
        disabled={problem !== undefined}
        onPress={() => {
          sheetProps.onSelect(query);
          sheetProps.onClose();
        }}
      />
    );
  }

  return (
    <SelectionSheet
      {...sheetProps}
      title="Choose a brand"
      searchable
      searchLabel="Search or type a brand"
      emptyMessage="That brand isn't listed, but it may still work."
      options={options ?? null}
      error={error}
      renderQueryRow={renderTypedBrand}
      onRetry={() => void loadBrands(type)}
    />
  );
}
