import { groupBy, type KeyRole } from '@hearthbeam/contract';
import { createBrandMatcher, normalizeBrand } from '../brands';
import { sumBy, deduplicateBy } from '../collections';
import type { Candidate, KeyMatch, TypeLibrary } from '../types';
import { decodeKeyCodes } from './decode';
import {
  findPowerKey,
  findSecondKey,
  formatKeyCode,
  formatKeySetId,
  isPowerRole,
  listKeys,
  type KeySet,
} from './key-set';
import type { KeyCode } from './protocol';
import type { BrandRelation } from './tables/related-brands';
import type { TableRow } from './tables/table';

/** What the sets of one relation, and all brands' sets, weigh against one remote of the brand itself. */
const RELATION_WEIGHT = 0.8;
const ALL_BRANDS_WEIGHT = 2;

interface DescribedSet extends Candidate {
  keySet: KeySet;
  powerCode: string;
  powerRole: KeyRole;
  hasSecondKey: boolean;
  /** Equal for two sets that the second-key test cannot tell apart. */
  secondKeyCode: string;
}

interface RankedSet extends DescribedSet {
  /** By normalized brand. */
  remoteCounts: Map<string, number>;
  /** How many brands use the set. This predicts the set of a brand that the library lacks. */
  brandCount: number;
}

interface SetMatch extends DescribedSet {
  /** The role of the heard key. */
  role: KeyRole;
}

function describeSet(keySet: KeySet): DescribedSet | null {
  const powerKey = findPowerKey(keySet);
  if (!powerKey) return null;
  const secondKey = findSecondKey(keySet);
  const codeSet = formatKeySetId(keySet);
  return {
    codeSet,
    protocol: powerKey.code.protocol.name,
    keySet,
    powerCode: formatKeyCode(powerKey.code),
    powerRole: powerKey.role,
    hasSecondKey: secondKey !== undefined,
    secondKeyCode: secondKey ? `${secondKey.role}=${formatKeyCode(secondKey.code)}` : codeSet,
  };
}

function createRankedSet({ keySet, remoteCounts }: TableRow): RankedSet | null {
  const set = describeSet(keySet);
  if (!set) return null;
  const counts = [...remoteCounts].filter(([brand]) => brand !== '');
  return {
    ...set,
    remoteCounts: new Map(counts.map(([brand, count]) => [normalizeBrand(brand), count])),
    brandCount: sumBy(counts, ([, count]) => Math.min(1, count)) + (remoteCounts.get('') ?? 0),
  };
}

function countRemotes(set: RankedSet, normalizedBrand: string): number {
  return set.remoteCounts.get(normalizedBrand) ?? 0;
}

/**
 * Makers reuse one keypad layout under many addresses. Returns the keys of `keySet` that share the
 * address of `powerCode`, moved to `address`; or null if no second key is left to confirm the guess.
 */
function moveToAddress(keySet: KeySet, powerCode: KeyCode, address: number): DescribedSet | null {
  const moved: KeySet = {};
  for (const { role, code } of listKeys(keySet)) {
    if (code.protocol === powerCode.protocol && code.address === powerCode.address) {
      moved[role] = { ...code, address };
    }
  }
  return findSecondKey(moved) ? describeSet(moved) : null;
}

/** Models that share an address may differ only in power. Returns null for discrete on or off codes. */
function replacePowerToggle(keySet: KeySet, power: KeyCode): DescribedSet | null {
  return keySet.powerOn || keySet.powerOff ? null : describeSet({ ...keySet, power });
}

function formatCommand({ protocol, command }: KeyCode): string {
  return `${protocol.name}.${command}`;
}

function formatAddress({ protocol, address }: KeyCode): string {
  return `${protocol.name}.${address}`;
}

function sortByScore<Item>(items: readonly Item[], getScore: (item: Item) => number): Item[] {
  return items
    .map(item => ({ item, score: getScore(item) }))
    .sort((left, right) => right.score - left.score)
    .map(({ item }) => item);
}

/** A set without a second key is accepted untested, which would hide the sets after it. */
function sortTestableFirst<Item extends DescribedSet>(sets: readonly Item[]): Item[] {
  return sortByScore(sets, set => Number(set.hasSecondKey));
}

export function createKeyLibrary(
  rows: readonly TableRow[],
  relations: readonly BrandRelation[],
): TypeLibrary {
  const sets = rows.flatMap(row => createRankedSet(row) ?? []);
  const totalBrandCount = sumBy(sets, set => set.brandCount);
  const relationsByBrand = groupBy(relations, ({ brand }) => normalizeBrand(brand));
  const brands = [
    ...rows.flatMap(row => [...row.remoteCounts.keys()]),
    ...relations.map(({ brand }) => brand),
  ].filter(brand => brand !== '');
  const matchBrand = createBrandMatcher(brands.map(normalizeBrand));
  const keysByCommand = groupBy(
    sets.flatMap(set => listKeys(set.keySet).map(key => ({ set, ...key }))),
    ({ code }) => formatCommand(code),
  );
  const setsByAddress = groupBy(sets, ({ keySet }) => {
    const secondKey = findSecondKey(keySet);
    return secondKey ? formatAddress(secondKey.code) : '';
  });

  function createScorer(brandName: string): (set: RankedSet) => number {
    const brand = matchBrand(brandName);
    const relatedScorers = (relationsByBrand.get(brand) ?? []).map(({ sourceBrands }) => {
      const names = sourceBrands.map(normalizeBrand);
      const countRelated = (set: RankedSet): number =>
        sumBy(names, name => countRemotes(set, name));
      const weight = RELATION_WEIGHT / Math.max(1, sumBy(sets, countRelated));
      return (set: RankedSet) => weight * countRelated(set);
    });
    return set =>
      countRemotes(set, brand) +
      sumBy(relatedScorers, getRelatedScore => getRelatedScore(set)) +
      (ALL_BRANDS_WEIGHT * set.brandCount) / totalBrandCount;
  }

  function groupByPowerCode(brand: string): Candidate[][] {
    const getScore = createScorer(brand);
    const rankGroups = (items: RankedSet[], getKey: (set: RankedSet) => string): RankedSet[][] =>
      sortByScore([...groupBy(items, getKey).values()], group => sumBy(group, getScore));

    return rankGroups(sortByScore(sets, getScore), set => set.powerCode).map(group => {
      // One code toggles some appliances and only switches others on. The likelier meaning leads.
      const ranked = deduplicateBy(
        rankGroups(group, set => set.powerRole).flat(),
        set => set.secondKeyCode,
      );
      return [...ranked.slice(0, 1), ...sortTestableFirst(ranked.slice(1))];
    });
  }

  function identify(timings: readonly number[], brand: string): KeyMatch[] {
    const getScore = createScorer(brand);
    const powerMatches: SetMatch[] = [];
    const otherMatches: SetMatch[] = [];
    const addressGuesses: SetMatch[] = [];
    const powerGuesses: SetMatch[] = [];
    for (const heard of decodeKeyCodes(timings)) {
      const keys = keysByCommand.get(formatCommand(heard)) ?? [];
      for (const { set, role, code } of sortByScore(keys, key => getScore(key.set))) {
        if (code.address === heard.address) {
          (isPowerRole(role) ? powerMatches : otherMatches).push({ ...set, role });
        } else if (isPowerRole(role)) {
          const movedSet = moveToAddress(set.keySet, code, heard.address);
          if (movedSet) addressGuesses.push({ ...movedSet, role });
        }
      }
      for (const set of sortByScore(setsByAddress.get(formatAddress(heard)) ?? [], getScore)) {
        const changedSet = replacePowerToggle(set.keySet, heard);
        if (changedSet) powerGuesses.push({ ...changedSet, role: 'power' });
      }
    }
    const exactMatches = [...sortTestableFirst(powerMatches), ...otherMatches];
    // The second-key test cannot confirm a power guess, so a known key is never taken for power.
    const matches = [
      ...exactMatches,
      ...addressGuesses,
      ...(exactMatches.length > 0 ? [] : powerGuesses),
    ];
    return deduplicateBy(matches, match => match.secondKeyCode).map(
      ({ codeSet, protocol, role }) => ({
        codeSet,
        protocol,
        key: role,
      }),
    );
  }

  return { brands, groupByPowerCode, identify };
}
