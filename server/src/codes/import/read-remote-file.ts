import { readFile, stat } from 'node:fs/promises';
import { nameSchema, type ApplianceType } from '@hearthbeam/contract';
import { convertToCodeSet, normalizeBrand, parseFlipperFile } from '@hearthbeam/infrared';
import { inferBrand, inferType } from './infer-appliance';

const MAX_FILE_MEGABYTES = 5;

export interface ImportOptions {
  type?: ApplianceType;
  brand?: string;
}

interface RemoteFile extends ReturnType<typeof convertToCodeSet> {
  type: ApplianceType;
  brand: string;
}

/** Throws `FlipperFileError` for invalid content, and another error for a file that cannot be read. */
export async function readRemoteFile(
  filePath: string,
  options: ImportOptions,
): Promise<RemoteFile> {
  const stats = await stat(filePath);
  if (!stats.isFile() || stats.size > MAX_FILE_MEGABYTES * 1e6) {
    throw new Error(`expected a regular file of at most ${MAX_FILE_MEGABYTES} MB`);
  }
  const file = parseFlipperFile(await readFile(filePath, 'utf8'));
  const type = options.type ?? inferType(filePath, file);
  const { data: brand } = nameSchema.safeParse(options.brand ?? inferBrand(filePath, file, type));
  if (!brand || normalizeBrand(brand) === '') {
    throw new Error('no usable brand name; pass --brand with 1 to 40 characters');
  }
  return { type, brand, ...convertToCodeSet(file.signals, type) };
}
