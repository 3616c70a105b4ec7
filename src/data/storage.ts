import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

const FORMAT_VERSION = 1;

/** Best-effort persistence: no method rejects, because the app works without the stored values. */
interface JsonStorage {
  /** Resolves to null if the entry is missing, unreadable or does not match `schema`. */
  readValue<T>(key: string, schema: z.ZodType<T>): Promise<T | null>;
  writeValue(key: string, value: unknown): Promise<void>;
  clear(): Promise<void>;
}

function createJsonStorage(databaseName: string): JsonStorage {
  const storage = createAsyncStorage(databaseName);
  const getVersionedKey = (key: string): string => `v${FORMAT_VERSION}/${key}`;
  const logError = (error: unknown): void => console.warn(`Storage ${databaseName} failed`, error);
  return {
    async readValue(key, schema) {
      try {
        const json = await storage.getItem(getVersionedKey(key));
        return json === null ? null : schema.parse(JSON.parse(json));
      } catch (error) {
        logError(error);
        return null;
      }
    },
    writeValue: (key, value) =>
      storage.setItem(getVersionedKey(key), JSON.stringify(value)).catch(logError),
    clear: () => storage.clear().catch(logError),
  };
}

/** The signed-in user's resources, for read-only use offline. Cleared on sign-out. */
export const offlineCache = createJsonStorage('offline-cache');

/** Settings of this phone, which outlive a session. */
export const preferenceStorage = createJsonStorage('preferences');
