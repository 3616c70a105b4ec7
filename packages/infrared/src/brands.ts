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
