import moment from 'moment-timezone';

const ZONE_BY_LOWER_CASE_NAME = new Map(moment.tz.names().map(name => [name.toLowerCase(), name]));

/** Returns the IANA spelling of `name`, or undefined if there is no such zone. */
export function findTimeZone(name: string): string | undefined {
  return ZONE_BY_LOWER_CASE_NAME.get(name.toLowerCase());
}
