const TIME_PART_MAXIMUMS = { hour: 23, minute: 59 } as const;
export type TimePart = keyof typeof TIME_PART_MAXIMUMS;

/** Converts full-width digits and removes everything that is not a digit. */
export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

/** Empty input stays empty, so that validation rejects it instead of saving a zero. */
export function padDigits(digits: string): string {
  return digits && digits.padStart(2, '0');
}

/** True when `digits` is in range and no further digit could follow it. */
export function isCompleteTimePart(digits: string, part: TimePart): boolean {
  const maximum = TIME_PART_MAXIMUMS[part];
  return digits.length === 2 ? Number(digits) <= maximum : Number(digits) * 10 > maximum;
}

/** Wraps around at both ends. */
export function stepTimePart(digits: string, part: TimePart, delta: 1 | -1): string {
  const valueCount = TIME_PART_MAXIMUMS[part] + 1;
  return padDigits(String((Number(digits) + delta + valueCount) % valueCount));
}
