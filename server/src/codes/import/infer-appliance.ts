import path from 'node:path';
import type { ApplianceType } from '@hearthbeam/contract';
import {
  inferTypeFromSignals,
  listBrands,
  normalizeBrand,
  type FlipperFile,
} from '@hearthbeam/infrared';

/** `other` comes first, so that a "TV box" is not taken for a TV. */
const TYPE_KEYWORDS: [ApplianceType, string][] = [
  [
    'other',
    '(cable|tv|set top) box|streaming device|tv tuner|(dvd|cd) player|blu ray|vcr|camera|heater',
  ],
  ['ac', 'ac(?![0-9])|air conditioner'],
  ['speaker', 'speaker|sound ?bar|(audio and video |av )?receiver|amplifier|hi ?fi'],
  ['tv', '(hd)?tv|television|projector'],
  ['fan', 'fan'],
  ['light', '(led )?light(ing)?|lamp'],
];

const TYPE_PATTERNS = TYPE_KEYWORDS.map(([type, keywords]) => ({
  type,
  wholeName: new RegExp(`^(${keywords})(e?s)?$`, 'i'),
  word: new RegExp(`\\b(${keywords})(e?s)?(?![a-z])`, 'i'),
}));

const MAX_BRAND_WORD_COUNT = 4;

function splitWords(text: string): string[] {
  return text.split(/[\s_-]+/).filter(word => word !== '');
}

/** Reads the layout that collections use: `TVs/Samsung/remote.ir`, or `TVs/remote.ir`. */
function readDirectories(filePath: string): { type?: ApplianceType; brand?: string } {
  const names = path.dirname(filePath).split(path.sep);
  for (let index = names.length - 1; index >= 0; index--) {
    const name = splitWords(names[index] ?? '').join(' ');
    const type = TYPE_PATTERNS.find(({ wholeName }) => wholeName.test(name))?.type;
    if (type) return { type, brand: names[index + 1]?.replaceAll('_', ' ') };
  }
  return {};
}

/** The file's name and its first comment, which usually name the appliance, as words. */
function listTitles(filePath: string, { comments }: FlipperFile): string[][] {
  return [path.parse(filePath).name, comments[0] ?? ''].map(splitWords);
}

export function inferType(filePath: string, file: FlipperFile): ApplianceType {
  const titles = listTitles(filePath, file).flat().join(' ');
  return (
    readDirectories(filePath).type ??
    TYPE_PATTERNS.find(({ word }) => word.test(titles))?.type ??
    inferTypeFromSignals(file.signals)
  );
}

/** Takes the brand's directory, else a known brand that starts a title, else the file name's first word. */
export function inferBrand(filePath: string, file: FlipperFile, type: ApplianceType): string {
  const { brand: directoryBrand } = readDirectories(filePath);
  if (directoryBrand) return directoryBrand;

  const knownBrands = new Map(listBrands(type).map(brand => [normalizeBrand(brand), brand]));
  const titles = listTitles(filePath, file);
  for (const words of titles) {
    for (let wordCount = MAX_BRAND_WORD_COUNT; wordCount > 0; wordCount--) {
      const brand = knownBrands.get(normalizeBrand(words.slice(0, wordCount).join('')));
      if (brand) return brand;
    }
  }
  return titles[0]?.[0] ?? '';
}
