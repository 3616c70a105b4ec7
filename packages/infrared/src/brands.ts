/** Shorter names resemble too many other words to be matched inexactly. */
const MIN_INEXACT_LENGTH = 5;

/**
 * Returns the comparison form of `brand`: without case, accents, character width, spaces or
 * punctuation, and with "&" spelled "and". "Bowers & Wilkins" gives "bowersandwilkins".
 */
export function normalizeBrand(brand: string): string {
  return brand
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[^\p{Letter}\p{Number}]/gu, '');
}

export function splitBrandList(commaSeparated: string): string[] {
  return commaSeparated.split(',').map(brand => brand.trim());
}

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
 * Returns a function that finds a typed brand among the normalized `names`: as typed, with one typing
 * error ("Dalkin"), inside a longer name ("Mitsubishi Electric Starmex"), or as its first word ("LG
 * OLED"). That function returns an empty string for an unknown brand.
 */
export function createBrandMatcher(names: Iterable<string>): (brand: string) => string {
  const knownNames = new Set(names);
  const longestFirst = [...knownNames]
    .filter(name => name.length >= MIN_INEXACT_LENGTH)
    .sort((left, right) => right.length - left.length);
  return brand => {
    const typed = normalizeBrand(brand);
    if (knownNames.has(typed)) return typed;
    const firstWord = normalizeBrand(brand.trim().split(/[\s_-]/, 1)[0] ?? '');
    return (
      longestFirst.find(name => isOneEditApart(name, typed)) ??
      longestFirst.find(name => typed.includes(name)) ??
      (knownNames.has(firstWord) ? firstWord : '')
    );
  };
}
