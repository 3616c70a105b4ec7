import { groupBy } from '@hearthbeam/contract';
import { createBrandMatcher, normalizeBrand, splitBrandList } from '../brands';
import { BRAND_FORMATS } from './brand-formats';
import { PRESUMED_BRANDS } from './manufacturers';

const ENTRIES = [
  ...Object.entries(BRAND_FORMATS).flatMap(([brand, formatIds]) =>
    formatIds.map(formatId => ({ brand, formatId })),
  ),
  ...Object.entries(PRESUMED_BRANDS).flatMap(([formatId, brands]) =>
    splitBrandList(brands).map(brand => ({ brand, formatId })),
  ),
];
const ENTRIES_BY_NAME = groupBy(ENTRIES, ({ brand }) => normalizeBrand(brand));
const matchBrand = createBrandMatcher(ENTRIES_BY_NAME.keys());

export function listAcBrands(): string[] {
  return [...new Set(ENTRIES.map(({ brand }) => brand))];
}

/** Returns the known formats of `brand`, then the presumed ones, or none for an unknown brand. */
export function findBrandFormatIds(brand: string): string[] {
  return (ENTRIES_BY_NAME.get(matchBrand(brand)) ?? []).map(({ formatId }) => formatId);
}
