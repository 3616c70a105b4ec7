import { decodeKeyCodes } from '../keys/decode';
import { isSameKeyCode, type KeyCode } from '../keys/protocol';
import { containsTimingsAt, splitSections } from '../timings';

/** Shorter sections are noise or a held key's repeat bursts. */
const MIN_SECTION_LENGTH = 7;
/** No remote sends more different sections in one press. This bounds the cost of comparing noise. */
const MAX_SECTION_COUNT = 8;

interface Section {
  timings: number[];
  code: KeyCode | undefined;
  repeatCount: number;
}

function isSameSection(left: Section, right: Section): boolean {
  if (left.code && right.code && isSameKeyCode(left.code, right.code)) return true;
  return (
    left.timings.length === right.timings.length &&
    containsTimingsAt(left.timings, 0, right.timings)
  );
}

/** Returns the sections of a press without noise, repeats, or a repeat that was cut short. */
function listDistinctSections(timings: readonly number[]): Section[] {
  const sections: Section[] = [];
  for (const section of splitSections(timings)) {
    if (sections.length === MAX_SECTION_COUNT) break;
    if (section.length < MIN_SECTION_LENGTH) continue;
    const original = sections.find(earlier => containsTimingsAt(earlier.timings, 0, section));
    if (original) original.repeatCount++;
    else sections.push({ timings: section, code: decodeKeyCodes(section)[0], repeatCount: 0 });
  }
  return sections;
}

/** Beside a key frame that is sent three times or more, an unreadable section is a damaged repeat. */
function dropDamagedRepeats(sections: Section[]): Section[] {
  const isRepeatedKey = sections.some(({ code, repeatCount }) => code && repeatCount >= 2);
  return isRepeatedKey ? sections.filter(({ code }) => code) : sections;
}

/** Whether `timings` holds a frame, and not just noise or a held key's repeat bursts. */
export function containsFrame(timings: readonly number[]): boolean {
  return splitSections(timings).some(section => section.length >= MIN_SECTION_LENGTH);
}

export type PressMatcher = (press: readonly number[]) => boolean;

/** Returns a test of whether `heard` holds every section of a press, whatever the repeats and toggle bits. */
export function createPressMatcher(heard: readonly number[]): PressMatcher {
  const heardSections = listDistinctSections(heard);
  return press => {
    const sections = dropDamagedRepeats(listDistinctSections(press));
    if (sections.length === 0)
      return heard.length === press.length && containsTimingsAt(heard, 0, press);
    return sections.every(section => heardSections.some(other => isSameSection(section, other)));
  };
}

export function containsPress(heard: readonly number[], press: readonly number[]): boolean {
  return createPressMatcher(heard)(press);
}
