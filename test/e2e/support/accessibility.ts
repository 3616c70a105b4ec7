import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MIN_TARGET_SIZE = 44;
const TARGET_SELECTOR = [
  'button, input, textarea, a[href]',
  ...['button', 'checkbox', 'link', 'radio', 'switch', 'tab'].map(role => `[role=${role}]`),
].join();

async function listViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 300)}\n${node.failureSummary}`),
  );
}

/** Lists the rendered controls that are narrower or shorter than `MIN_TARGET_SIZE`. */
export function listSmallTargets(page: Page) {
  return page.locator(TARGET_SELECTOR).evaluateAll(
    (targets: HTMLElement[], minSize) =>
      targets
        .filter(target => target.checkVisibility())
        .filter(target => Math.min(target.offsetWidth, target.offsetHeight) < minSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `${ariaLabel ?? textContent}: ${offsetWidth}×${offsetHeight}`,
        ),
    MIN_TARGET_SIZE,
  );
}

/** Waits for the frame that renders `colorScheme`, and skips the colour transitions it starts. */
async function applyColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async () => {
    await new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    for (const animation of document.getAnimations()) {
      if (animation instanceof CSSTransition) animation.finish();
    }
  });
}

/** Checks WCAG AA in both colour schemes. It retries, because contrast is low during a fade. */
export async function expectNoViolations(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await applyColorScheme(page, colorScheme);
    await expect.poll(() => listViolations(page), `${colorScheme} violations`).toEqual([]);
  }
}

/** Checks the app's current screen: WCAG AA in both themes, and the size of every tap target. */
export async function expectAccessible(page: Page) {
  await expectNoViolations(page);
  expect(await listSmallTargets(page), 'tap targets under the minimum size').toEqual([]);
}
