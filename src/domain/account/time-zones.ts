import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import zoneMetadata from 'moment-timezone/data/meta/latest.json';
import { createSearchMatcher, normalizeSearchText } from '../format-text';

const ZONES: Record<string, { countries: string[]; comments: string }> = zoneMetadata.zones;
const COUNTRIES: Record<string, { name: string }> = {
  ...zoneMetadata.countries,
  GB: { name: 'United Kingdom' },
  KP: { name: 'North Korea' },
  KR: { name: 'South Korea' },
};

/** Common names that the tz database lacks, by country code. */
const COUNTRY_ALIASES: Record<string, string> = {
  AE: 'UAE, Abu Dhabi',
  CZ: 'Czechia',
  GB: 'UK, Great Britain, England, Scotland, Wales, Northern Ireland',
  IN: 'Calcutta, New Delhi, Mumbai',
  NL: 'Holland',
  TR: 'Türkiye',
  UA: 'Kiev',
  US: 'USA',
  VN: 'Saigon, Hanoi',
};

/** "+9", "UTC−3", "GMT+05:30", "+0530" or "+5.30". */
const OFFSET_QUERY = /^(?:utc|gmt)?([+\-−–])(\d{1,2}?)[:.]?(\d{2})?$/i;

export interface TimeZoneOption {
  /** The IANA name. */
  value: string;
  label: string;
  detail: string;
  offsetMinutes: number;
  /** The country code, aliases and zone abbreviations, normalized. */
  keywords: string[];
  searchText: string;
}

function createOption(timeZone: string, nowMs: number): TimeZoneOption {
  const { countries: [countryCode = ''] = [], comments = '' } = ZONES[timeZone] ?? {};
  const country = COUNTRIES[countryCode]?.name ?? '';
  const aliases = COUNTRY_ALIASES[countryCode]?.split(',') ?? [];
  const abbreviations = new Set(moment.tz.zone(timeZone)?.abbrs);
  const time = moment.tz(nowMs, timeZone);
  return {
    value: timeZone,
    label: timeZone.replace(/^.*\//, '').replaceAll('_', ' '),
    detail: [country, time.format('[UTC]Z').replace('-', '−')].filter(Boolean).join(' · '),
    offsetMinutes: time.utcOffset(),
    keywords: [country, countryCode, ...aliases, ...abbreviations]
      .filter(Boolean)
      .map(normalizeSearchText),
    searchText: [timeZone, country, comments, ...aliases].map(normalizeSearchText).join(' '),
  };
}

/** "Berlin · Germany · UTC+01:00". */
export function formatTimeZone(timeZone: string, nowMs: number): string {
  const { label, detail } = createOption(timeZone, nowMs);
  return timeZone === 'UTC' ? label : `${label} · ${detail}`;
}

/** `pinnedZones` first, then every inhabited zone by city name. */
export function listTimeZones(pinnedZones: readonly string[], nowMs: number): TimeZoneOption[] {
  const pinned = new Set(pinnedZones.filter(timeZone => moment.tz.zone(timeZone)));
  const others = [...Object.keys(ZONES), 'UTC']
    .filter(timeZone => !pinned.has(timeZone))
    .map(timeZone => createOption(timeZone, nowMs))
    .sort((a, b) => (a.label < b.label ? -1 : 1));
  return [...[...pinned].map(timeZone => createOption(timeZone, nowMs)), ...others];
}

function parseOffsetMinutes(query: string): number | null {
  const match = OFFSET_QUERY.exec(query.normalize('NFKC').replace(/\s/g, ''));
  if (!match) return null;
  const [, sign, hours, minutes = 0] = match;
  return (sign === '+' ? 1 : -1) * (Number(hours) * 60 + Number(minutes));
}

/** Finds zones by city, country, IANA name, abbreviation or UTC offset, the closest matches first. */
export function searchTimeZones(
  options: readonly TimeZoneOption[],
  query: string,
): TimeZoneOption[] {
  const offsetMinutes = parseOffsetMinutes(query);
  if (offsetMinutes !== null) return options.filter(zone => zone.offsetMinutes === offsetMinutes);

  const searchText = normalizeSearchText(query);
  const isMatch = createSearchMatcher(query);
  return [
    ...new Set([
      ...options.filter(zone => zone.keywords.includes(searchText)),
      ...options.filter(zone => normalizeSearchText(zone.label).startsWith(searchText)),
      ...options.filter(zone => isMatch(zone.searchText)),
    ]),
  ];
}
