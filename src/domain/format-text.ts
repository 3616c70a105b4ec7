import { convertToFahrenheit } from '@hearthbeam/contract';

export type TemperatureUnit = 'C' | 'F';

export function convertTemperature(tempC: number, unit: TemperatureUnit): number {
  return unit === 'F' ? convertToFahrenheit(tempC) : tempC;
}

/** "24 °C" or "75 °F", with a no-break space. */
export function formatTemperature(tempC: number, unit: TemperatureUnit): string {
  return `${convertTemperature(tempC, unit)}\u00a0°${unit}`;
}

/** "1 hub" or "2 hubs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "A, B and C", or "A, B, C and 4 more" when there are more than `maxCount` items. */
export function formatList(items: readonly string[], maxCount = 5): string {
  const parts =
    items.length > maxCount
      ? [...items.slice(0, maxCount), `${items.length - maxCount} more`]
      : items;
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}

/** Removes case, accents, character width and separators, so that "sao paulo" finds "São_Paulo". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s_./&'’-]/g, '');
}

/** The matcher tests whether normalized text contains every word of `query`, in any order. */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = query.split(/[\s,()/]+/).map(normalizeSearchText);
  return normalizedText => words.every(word => normalizedText.includes(word));
}
