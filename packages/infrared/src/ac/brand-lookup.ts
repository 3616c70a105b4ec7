import { normalizeBrand } from '../brands';
import { BRAND_FORMATS } from './brand-formats';

/** Shorter names resemble too many other words to be matched inexactly. */
const MIN_INEXACT_LENGTH = 5;

const FORMAT_IDS_BY_NAME = new Map(
  Object.entries(BRAND_FORMATS).map(([brand, formatIds]) => [normalizeBrand(brand), formatIds]),
);

const NAMES_LONGEST_FIRST = [...FORMAT_IDS_BY_NAME.keys()]
  .filter(name => name.length >= MIN_INEXACT_LENGTH)
  .sort((left, right) => right.length - left.length);

/** Whether inserting, deleting or replacing one character turns `left` into `right`. */
function isOneEditApart(left: string, right: string): boolean {
  let index = 0;
  while (index < left.length && left[index] === right[index]) index++;
  const leftRest = left.slice(index + 1);
  const rightRest = right.slice(index + 1);
  return (
    leftRest === rightRest || leftRest === right.slice(index) || left.slice(index) === rightRest
  );
}

/**
 * Looks `brand` up as typed, then with one typing error ("Dalkin"), then by the longest name that
 * it contains ("Mitsubishi Electric Starmex"). Returns no ids for an unknown brand.
 */
export function findBrandFormatIds(brand: string): readonly string[] {
  const typed = normalizeBrand(brand);
  const name = FORMAT_IDS_BY_NAME.has(typed)
    ? typed
    : (NAMES_LONGEST_FIRST.find(known => isOneEditApart(known, typed)) ??
      NAMES_LONGEST_FIRST.find(known => typed.includes(known)));
  return FORMAT_IDS_BY_NAME.get(name ?? '') ?? [];
}
