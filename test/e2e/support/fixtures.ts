import { randomBytes } from 'node:crypto';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { TOKEN_STORAGE_KEY } from '../../../dev/bench/protocol';
import { signIn, type Account } from '../../../dev/home/account';
import type { Stack } from '../../../dev/stack';
import { findChromium } from './find-chromium';
import { runWithServedStack } from './served-stack';

interface Fixtures {
  /** The dev stack, with a database, ports and a clock of this test's own. */
  stack: Stack;
  /** A new account with an empty home. */
  account: Account;
  createAccount: (email?: string, timeZone?: string) => Promise<Account>;
  /** Opens the app on a second phone, signed in to `account` if given. */
  openSecondPhone: (account?: Account) => Promise<Page>;
  /** Fails the test if a page of `context` throws. Applied to the default context. */
  watchPageErrors: (context: BrowserContext) => void;
}

/** Opens the app, signed in to `account` if given. */
export async function openApp(page: Page, account?: Account) {
  if (account) {
    // Any document of the app's origin gives access to its storage.
    await page.goto('/icon.svg');
    await page.localStorage.setItem(TOKEN_STORAGE_KEY, account.token!);
  }
  await page.goto('/?app');
}

export const test = base.extend<Fixtures>({
  launchOptions: [
    ({ launchOptions }, use) => use({ ...launchOptions, executablePath: findChromium() }),
    { scope: 'worker' },
  ],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  stack: ({}, use) => runWithServedStack(use),

  baseURL: ({ stack }, use) => use(stack.appUrl),

  createAccount: ({ stack }, use) =>
    use((email = `user${randomBytes(3).toString('hex')}@example.com`, timeZone) =>
      signIn(stack, email, timeZone),
    ),

  account: async ({ createAccount }, use) => use(await createAccount()),

  watchPageErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      const watchContext = (watched: BrowserContext) =>
        watched.on('weberror', event => errors.push(event.error().stack || String(event.error())));
      watchContext(context);
      await use(watchContext);
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],

  openSecondPhone: async ({ browser, watchPageErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async account => {
      const context = await browser.newContext();
      contexts.push(context);
      watchPageErrors(context);
      const page = await context.newPage();
      await openApp(page, account);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
