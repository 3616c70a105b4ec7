import type { ApplianceType, CodeSetOption } from '@hearthbeam/contract';
import { createCodeLibrary, getTestKeys, type CodeLibrary } from '@hearthbeam/infrared';
import { sql } from 'kysely';
import type { Database } from '../db/database';

export type LoadLibrary = () => Promise<CodeLibrary>;

/** Each call checks the imported sets' version, so every replica sees an import at once. */
export function createLibraryLoader(db: Database): LoadLibrary {
  let cached: { version: string; library: CodeLibrary } | undefined;
  return async () => {
    const { version } = await db
      .selectFrom('importedCodeSets')
      .select(sql<string>`concat(count(*), '/', max(sequence_number))`.as('version'))
      .executeTakeFirstOrThrow();
    if (cached?.version !== version) {
      const importedSets = await db
        .selectFrom('importedCodeSets')
        .select(['type', 'brand', 'codeSetId as codeSet'])
        .orderBy('sequenceNumber', 'desc')
        .execute();
      cached = { version, library: createCodeLibrary(importedSets) };
    }
    return cached.library;
  };
}

export function toCodeSetOption(type: ApplianceType, codeSetId: string): CodeSetOption {
  return { codeSetId, secondKey: type === 'ac' ? 'temperature' : getTestKeys(codeSetId).secondKey };
}
