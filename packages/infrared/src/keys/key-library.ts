import type { KeyRole } from '@hearthbeam/contract';
import { normalizeBrand } from '../brands';
import { groupBy, sumBy, uniqueBy } from '../collections';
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
import type { TableRow } from './tables/table';

/** What a related maker's sets, and all brands' sets, weigh against one remote of the brand itself. */
const MAKER_WEIGHT = 0.8;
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

function formatCommand({ protocol, command }: KeyCode): string {
  return `${protocol.name}.${command}`;
}

function sortByScore<Item>(items: readonly Item[], getScore: (item: Item) => number): Item[] {
  return items
    .map(item => ({ item, score: getScore(item) }))
    .sort((left, right) => right.score - left.score)
    .map(({ item }) => item);
}

/** A set without a second key is accepted untested, which would hide the sets after it. */
function sortTestableFirst(sets: readonly DescribedSet[]): DescribedSet[] {
  return sortByScore(sets, set => Number(set.hasSecondKey));
}

/** `relatedBrands` maps each maker to a comma-separated list of brands that sell its appliances. */
export function createKeyLibrary(
  rows: readonly TableRow[],
  relatedBrands: Record<string, string>,
): TypeLibrary {
  const sets = rows.flatMap(row => createRankedSet(row) ?? []);
  const totalBrandCount = sumBy(sets, set => set.brandCount);
  const relations = Object.entries(relatedBrands).flatMap(([maker, brands]) =>
    brands.split(',').map(brand => ({ brand: brand.trim(), maker: normalizeBrand(maker) })),
  );
  const relationsByBrand = groupBy(relations, ({ brand }) => normalizeBrand(brand));
  const keysByCommand = groupBy(
    sets.flatMap(set => listKeys(set.keySet).map(key => ({ set, ...key }))),
    ({ code }) => formatCommand(code),
  );

  function createScorer(brandName: string): (set: RankedSet) => number {
    const brand = normalizeBrand(brandName);
    const countRemotes = (set: RankedSet, name: string): number => set.remoteCounts.get(name) ?? 0;
    const makers = (relationsByBrand.get(brand) ?? []).map(({ maker }) => ({
      maker,
      weight:
        MAKER_WEIGHT /
        Math.max(
          1,
          sumBy(sets, set => countRemotes(set, maker)),
        ),
    }));
    return set =>
      countRemotes(set, brand) +
      sumBy(makers, ({ maker, weight }) => weight * countRemotes(set, maker)) +
      (ALL_BRANDS_WEIGHT * set.brandCount) / totalBrandCount;
  }

  function groupByPowerCode(brand: string): Candidate[][] {
    const getScore = createScorer(brand);
    const rankGroups = (items: RankedSet[], getKey: (set: RankedSet) => string): RankedSet[][] =>
      sortByScore([...groupBy(items, getKey).values()], group => sumBy(group, getScore));

    return rankGroups(sortByScore(sets, getScore), set => set.powerCode).map(group => {
      // One code toggles some appliances and only switches others on. The likelier meaning leads.
      const ranked = uniqueBy(
        rankGroups(group, set => set.powerRole).flat(),
        set => set.secondKeyCode,
      );
      return [...ranked.slice(0, 1), ...sortTestableFirst(ranked.slice(1))];
    });
  }

  function identify(timings: readonly number[], brand: string): KeyMatch[] {
    const getScore = createScorer(brand);
    const powerMatches: { set: DescribedSet; role: KeyRole }[] = [];
    const otherMatches: typeof powerMatches = [];
    const guesses: typeof powerMatches = [];
    for (const heard of decodeKeyCodes(timings)) {
      const keys = keysByCommand.get(formatCommand(heard)) ?? [];
      for (const { set, role, code } of sortByScore(keys, key => getScore(key.set))) {
        if (code.address === heard.address) {
          (isPowerRole(role) ? powerMatches : otherMatches).push({ set, role });
        } else if (isPowerRole(role)) {
          const movedSet = moveToAddress(set.keySet, code, heard.address);
          if (movedSet) guesses.push({ set: movedSet, role });
        }
      }
    }
    return uniqueBy(
      [...powerMatches, ...otherMatches, ...guesses],
      ({ set }) => set.secondKeyCode,
    ).map(({ set: { codeSet, protocol }, role }) => ({ codeSet, protocol, key: role }));
  }

  const brands = [
    ...rows.flatMap(row => [...row.remoteCounts.keys()]),
    ...relations.map(({ brand }) => brand),
  ];
  return { brands: brands.filter(brand => brand !== ''), groupByPowerCode, identify };
}
