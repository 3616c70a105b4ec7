/** `npm run screenshots`: captures the furnished home from the running app into docs/images. */
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { signIn } from '../dev/home/account';
import { furnishHome, HISTORY_LENGTH_MS } from '../dev/home/furnished-home';
import type { Stack } from '../dev/stack';
import { TEST_LOGINS } from '../dev/test-logins';
import { openTab } from '../test/e2e/support/automation';
import buildApp from '../test/e2e/support/build-app';
import { findChromium } from '../test/e2e/support/find-chromium';
import { openApp } from '../test/e2e/support/fixtures';
import { expectCardText, getButton, openPanel } from '../test/e2e/support/home-screen';
import { runWithServedStack } from '../test/e2e/support/served-stack';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../docs/images');
const PHONE_VIEWPORT = { width: 390, height: 844 };
const BENCH_VIEWPORT = { width: 1440, height: 900 };
const ANIMATION_DURATION_MS = 800;

async function saveScreenshot(
  page: Page,
  name: string,
  scale: 'css' | 'device' = 'device',
): Promise<void> {
  // Moves the pointer off the last control, which would otherwise show its hover state.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const path = join(OUTPUT_DIRECTORY, `${name}.png`);
  await page.screenshot({ path, scale });
  console.log(path);
}

async function captureScreens(page: Page, stack: Stack): Promise<void> {
  await openApp(page, await signIn(stack, TEST_LOGINS.owner));
  await getButton(page, 'Got it').click();
  await getButton(page, 'Turn on Air conditioner').click();
  await getButton(page, 'Turn on TV').click();
  await expectCardText(page, 'TV', 'On');
  await saveScreenshot(page, 'home');

  await openPanel(page, 'Air conditioner');
  await saveScreenshot(page, 'air-conditioner');
  await getButton(page, 'Back').click();

  await page.emulateMedia({ colorScheme: 'dark' });
  await openPanel(page, 'TV');
  await saveScreenshot(page, 'tv-dark');
  await getButton(page, 'Back').click();
  await page.emulateMedia({ colorScheme: 'light' });

  await openTab(page, 'Missions');
  await page.getByRole('heading', { name: 'Past results' }).waitFor();
  await saveScreenshot(page, 'missions');

  await page.setViewportSize(BENCH_VIEWPORT);
  await page.goto('/');
  await page.frameLocator('iframe').getByTestId('appliance-card').first().waitFor();
  await saveScreenshot(page, 'test-bench', 'css');
}

const removeBuild = await buildApp();
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  await runWithServedStack(async stack => {
    await furnishHome(stack);
    const page = await browser.newPage({
      baseURL: stack.appUrl,
      viewport: PHONE_VIEWPORT,
      deviceScaleFactor: 1.5,
      locale: 'en-GB',
    });
    await captureScreens(page, stack);
    await page.close();
  }, -HISTORY_LENGTH_MS);
} finally {
  await Promise.all([browser.close(), removeBuild()]);
}
