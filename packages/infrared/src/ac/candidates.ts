import type { Candidate } from '../types';
import { findBrandFormatIds } from './brand-lookup';
import { FORMATS_BY_ID, listBundledCandidates } from './code-sets';
import { COMMON_FORMATS, MANUFACTURER_FORMATS, OTHER_RESOLD_FORMATS } from './manufacturers';

/** The app tries this many candidates before it offers one-press matching. */
const FIRST_ROUND_COUNT = 5;

const CANDIDATES_BY_FORMAT = new Map(
  [...FORMATS_BY_ID].map(([formatId, format]) => [formatId, listBundledCandidates(format)]),
);

function listFormatCandidates(formatId: string): Candidate[] {
  return CANDIDATES_BY_FORMAT.get(formatId) ?? [];
}

/**
 * Ranks every bundled code set for `brand`: the first template of the five likeliest formats, all
 * templates of the brand's own formats, then the rest. An unknown brand gets the commonest formats.
 */
export function listAcCandidates(brand: string): Candidate[] {
  const ownIds = findBrandFormatIds(brand);
  const relatedIds = ownIds.flatMap(
    formatId => MANUFACTURER_FORMATS.find(group => group.includes(formatId)) ?? [],
  );
  const rankedIds = [
    ...new Set([
      ...ownIds,
      ...COMMON_FORMATS,
      ...relatedIds,
      ...OTHER_RESOLD_FORMATS,
      ...FORMATS_BY_ID.keys(),
    ]),
  ];
  const firstRound = rankedIds
    .flatMap(formatId => listFormatCandidates(formatId).slice(0, 1))
    .slice(0, FIRST_ROUND_COUNT);
  return [
    ...new Set([
      ...firstRound,
      ...[...ownIds, ...relatedIds, ...rankedIds].flatMap(listFormatCandidates),
    ]),
  ];
}
