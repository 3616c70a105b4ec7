import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function listViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 300)}\n${node.failureSummary}`),
  );
}

/** Checks the current screen against WCAG AA. It retries, because contrast is low during a fade. */
export async function expectAccessible(page: Page) {
  await expect.poll(() => listViolations(page)).toEqual([]);
}
