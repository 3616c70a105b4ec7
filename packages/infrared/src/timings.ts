/** A space at least this long ends a section: a frame, a repeat of it, or one part of a long frame. */
const SECTION_GAP_US = 5500;
/** Slow protocols have spaces of that length inside a frame, so a short section needs a longer gap. */
const SHORT_SECTION = { timingCount: 22, gapUs: 15_000 };

const DURATION_TOLERANCE = { ratio: 0.3, minUs: 250 };
/** Receivers move time between a mark and its space but keep their sum, so the sum is held tighter. */
const PERIOD_TOLERANCE = { ratio: 0.125, minUs: 220 };

export function sumDurations(timings: readonly number[]): number {
  return timings.reduce((total, duration) => total + duration, 0);
}

/** Whether a section may end at `spaceIndex`: the space there is a gap, is last, or is absent. */
export function isSectionEnd(timings: readonly number[], spaceIndex: number): boolean {
  return spaceIndex >= timings.length - 1 || (timings[spaceIndex] ?? 0) >= SECTION_GAP_US;
}

/** Returns the index of each section's first mark. */
export function findSectionStarts(timings: readonly number[]): number[] {
  const starts = [0];
  for (let index = 2; index < timings.length; index += 2) {
    const isLongSection = index - (starts.at(-1) ?? 0) > SHORT_SECTION.timingCount;
    const gapUs = isLongSection ? SECTION_GAP_US : SHORT_SECTION.gapUs;
    if ((timings[index - 1] ?? 0) >= gapUs) starts.push(index);
  }
  return starts;
}

export function trimTrailingSpace(timings: readonly number[]): number[] {
  return timings.slice(0, timings.length % 2 === 0 ? -1 : undefined);
}

/** Splits `timings` at its gaps. Each section starts and ends with a mark. */
export function splitSections(timings: readonly number[]): number[][] {
  return findSectionStarts(timings).map((start, index, starts) =>
    trimTrailingSpace(timings.slice(start, starts[index + 1])),
  );
}

function isWithinTolerance(
  expectedUs: number,
  actualUs: number,
  { ratio, minUs }: typeof DURATION_TOLERANCE,
): boolean {
  return Math.abs(expectedUs - actualUs) <= Math.max(minUs, ratio * Math.max(expectedUs, actualUs));
}

/** Whether `timings` holds `expected` from index `start`, within a receiver's distortion. */
export function containsTimingsAt(
  timings: readonly number[],
  start: number,
  expected: readonly number[],
): boolean {
  if (start + expected.length > timings.length) return false;
  return expected.every((expectedUs, index) => {
    const actualUs = timings[start + index] ?? 0;
    if (!isWithinTolerance(expectedUs, actualUs, DURATION_TOLERANCE)) return false;
    if (index % 2 === 0) return true;
    const expectedPeriodUs = expectedUs + (expected[index - 1] ?? 0);
    const actualPeriodUs = actualUs + (timings[start + index - 1] ?? 0);
    return isWithinTolerance(expectedPeriodUs, actualPeriodUs, PERIOD_TOLERANCE);
  });
}
