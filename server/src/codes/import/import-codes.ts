import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { FlipperFileError, normalizeBrand, type ImportedCodeSet } from '@hearthbeam/infrared';
import type { Database } from '../../db/database';
import { readRemoteFile, type ImportOptions } from './read-remote-file';

type FileResult = 'added' | 'unchanged' | 'skipped' | 'failed';

type PrintLine = (line: string) => void;

/** A path that is no directory is returned as it is, so that a missing file fails on its own. */
async function listRemoteFiles(inputPath: string): Promise<string[]> {
  const stats = await stat(inputPath).catch(() => null);
  if (!stats?.isDirectory()) return [inputPath];
  return (await readdir(inputPath, { recursive: true }))
    .filter(entry => /^[^.].*\.ir$/i.test(path.basename(entry)))
    .sort()
    .map(entry => path.join(inputPath, entry));
}

/** Returns false when the set was already stored. */
async function storeCodeSet(
  db: Database,
  { type, brand, codeSet }: ImportedCodeSet,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('importedCodeSets')
    .values({ type, brand, normalizedBrand: normalizeBrand(brand), codeSetId: codeSet })
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

async function importFile(
  db: Database,
  filePath: string,
  options: ImportOptions,
  printLine: PrintLine,
): Promise<FileResult> {
  const remote = await readRemoteFile(filePath, options).catch((error: Error) => {
    const location =
      error instanceof FlipperFileError ? `${filePath}:${error.lineNumber}` : filePath;
    printLine(`${location}: failed: ${error.message}`);
  });
  if (!remote) return 'failed';

  const { type, brand, codeSet, unreadableSignals } = remote;
  // The app offers no code sets for this type: it goes straight to Learn.
  if (type === 'other') {
    printLine(
      `${filePath}: skipped: not recognized as an ac, fan, tv, speaker or light; pass --type`,
    );
    return 'skipped';
  }
  for (const { name, lineNumber } of unreadableSignals) {
    printLine(`${filePath}:${lineNumber}: left out ${JSON.stringify(name)}: unknown protocol`);
  }
  if (!codeSet) {
    printLine(
      `${filePath}: skipped (${type}, ${brand}): no readable ${type === 'ac' ? 'settings frame' : 'power key'}`,
    );
    return 'skipped';
  }
  const result = (await storeCodeSet(db, { type, brand, codeSet })) ? 'added' : 'unchanged';
  printLine(`${filePath}: ${result} (${type}, ${brand})`);
  return result;
}

/** Imports Flipper `.ir` files and directories of them, and returns how many files had each result. */
export async function importCodes(
  db: Database,
  inputPaths: readonly string[],
  options: ImportOptions,
  printLine: PrintLine,
): Promise<Record<FileResult, number>> {
  const filePaths = [...new Set((await Promise.all(inputPaths.map(listRemoteFiles))).flat())];
  if (filePaths.length === 0) throw new Error(`No .ir files in ${inputPaths.join(', ')}`);

  const counts = { added: 0, unchanged: 0, skipped: 0, failed: 0 };
  for (const [index, filePath] of filePaths.entries()) {
    const printProgress: PrintLine = line =>
      printLine(`[${index + 1}/${filePaths.length}] ${line}`);
    counts[await importFile(db, filePath, options, printProgress)]++;
  }
  printLine(
    Object.entries(counts)
      .map(([result, count]) => `${count} ${result}`)
      .join(', '),
  );
  return counts;
}
