import { nameSchema, type ApplianceType } from '@hearthbeam/contract';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { normalizeSearchText } from '../../../domain/format-text';
import { ListRow } from '../../components/ListRow';
import { SelectField } from '../../components/SelectField';
import { SelectionSheet } from '../../components/SelectionSheet';
import { loadBrands, useBrandList } from '../../store/codes.store';

interface BrandFieldProps {
  type: ApplianceType;
  brand: string;
  error?: string;
  onChange: (brand: string) => void;
}

export function BrandField({ type, brand, error, onChange }: BrandFieldProps): ReactElement {
  const { brands, error: loadError } = useBrandList(type);
  const options = useMemo(() => brands?.map(name => ({ value: name, label: name })), [brands]);
  const [isOpen, setIsOpen] = useState(false);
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
          onChange(query);
          setIsOpen(false);
        }}
      />
    );
  }

  return (
    <>
      <SelectField
        label="Brand"
        value={brand}
        placeholder="Choose a brand"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <SelectionSheet
        visible={isOpen}
        title="Choose a brand"
        searchable
        searchLabel="Search or type a brand"
        emptyMessage="That brand isn't listed, but it may still work."
        options={options ?? null}
        selected={brand}
        error={loadError}
        renderQueryRow={renderTypedBrand}
        onRetry={() => void loadBrands(type)}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
