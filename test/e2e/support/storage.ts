import { expect, type Page } from '@playwright/test';

/** Waits until AsyncStorage, which writes in the background, has stored a value containing `text`. */
export async function waitForStoredText(page: Page, databaseName: string, text: string) {
  const readValues = () =>
    page.evaluate(
      name =>
        new Promise<string>(resolve => {
          const openRequest = indexedDB.open(name);
          openRequest.onsuccess = () => {
            const database = openRequest.result;
            const [storeName] = database.objectStoreNames;
            const request = database.transaction(storeName).objectStore(storeName).getAll();
            request.onsuccess = () => resolve(request.result.join());
            database.close();
          };
        }),
      databaseName,
    );
  await expect.poll(readValues).toContain(text);
}
