import { groupBy, type ApplianceType } from '@hearthbeam/contract';
import { getAcProtocolName, identifyAc, listAcBrands, listAcCandidates } from './ac';
import { normalizeBrand } from './brands';
import { deduplicateBy } from './collections';
import { createKeyLibrary } from './keys/key-library';
import { parseKeySetId } from './keys/key-set';
import { loadBundledRows } from './keys/tables';
import { listBrandRelations } from './keys/tables/related-brands';
import type { AcMatch, Candidate, KeyMatch, TypeLibrary } from './types';

const CANDIDATE_COUNT = 5;
/** In bundled remotes. It is enough to bring an imported set into its brand's candidates. */
const IMPORTED_SET_WEIGHT = 2;

/** A code set that a server has beyond the bundled ones. */
export interface ImportedCodeSet {
  type: ApplianceType;
  brand: string;
  codeSet: string;
}

interface RankedCandidate extends Candidate {
  /** Sets with the same power code and another second key, likeliest first. */
  alternatives: string[];
}

export interface CodeLibrary {
  listBrands(type: ApplianceType): string[];
  /** Up to five sets with different power codes. An unknown brand gets the commonest sets. */
  listCandidates(type: ApplianceType, brand: string): RankedCandidate[];
  /** The sets that contain a heard frame, best first. `brand` only affects their order. */
  identifyFrame(type: ApplianceType, timings: number[], brand?: string): (AcMatch | KeyMatch)[];
}

function createAcLibrary(imported: readonly ImportedCodeSet[]): TypeLibrary {
  const importedByBrand = groupBy(imported, ({ brand }) => normalizeBrand(brand));
  return {
    brands: [...listAcBrands(), ...imported.map(({ brand }) => brand)],
    groupByPowerCode(brand) {
      const importedCandidates = (importedByBrand.get(normalizeBrand(brand)) ?? []).flatMap(
        ({ codeSet }) => {
          const protocol = getAcProtocolName(codeSet);
          return protocol ? { codeSet, protocol } : [];
        },
      );
      const candidates = deduplicateBy(
        [...importedCandidates, ...listAcCandidates(brand)],
        ({ codeSet }) => codeSet,
      );
      const others = candidates.slice(CANDIDATE_COUNT);
      return candidates
        .slice(0, CANDIDATE_COUNT)
        .map(first => [first, ...others.filter(({ protocol }) => protocol === first.protocol)]);
    },
    identify: timings => identifyAc(timings),
  };
}

function createTypeLibrary(type: ApplianceType, imported: readonly ImportedCodeSet[]): TypeLibrary {
  if (type === 'ac') return createAcLibrary(imported);
  const importedRows = imported.flatMap(({ brand, codeSet }) => {
    const keySet = parseKeySetId(codeSet);
    return keySet ? { keySet, remoteCounts: new Map([[brand, IMPORTED_SET_WEIGHT]]) } : [];
  });
  return createKeyLibrary([...loadBundledRows(type), ...importedRows], listBrandRelations(type));
}

/** Returns the bundled code sets joined with `imported`. Each type is indexed on first use. */
export function createCodeLibrary(imported: readonly ImportedCodeSet[]): CodeLibrary {
  const libraries: Partial<Record<ApplianceType, TypeLibrary>> = {};
  const getLibrary = (type: ApplianceType): TypeLibrary =>
    (libraries[type] ??= createTypeLibrary(
      type,
      imported.filter(set => set.type === type),
    ));

  return {
    listBrands: type =>
      deduplicateBy(getLibrary(type).brands, normalizeBrand).sort(new Intl.Collator('en').compare),
    listCandidates: (type, brand) =>
      getLibrary(type)
        .groupByPowerCode(brand)
        .slice(0, CANDIDATE_COUNT)
        .flatMap(([first, ...others]) =>
          first
            ? {
                codeSet: first.codeSet,
                protocol: first.protocol,
                alternatives: others.map(({ codeSet }) => codeSet),
              }
            : [],
        ),
    identifyFrame: (type, timings, brand = '') => getLibrary(type).identify(timings, brand),
  };
}

export const { listBrands, listCandidates, identifyFrame } = createCodeLibrary([]);
