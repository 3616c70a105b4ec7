import { expect, type Page } from '@playwright/test';

export function getCard(page: Page, name: string) {
  return page.getByTestId('appliance-card').filter({ has: page.getByText(name, { exact: true }) });
}

/** `text` is the card's whole state line or the whole text of its chip. */
export function expectCardText(page: Page, name: string, text: string) {
  return expect(getCard(page, name).getByText(text, { exact: true })).toBeVisible();
}

export async function openPanel(page: Page, name: string) {
  await getCard(page, name).click();
  await expect(page.getByTestId('power-state')).toBeVisible();
}

/** Selects the first card with a long press and the others with a tap. */
export async function selectCards(page: Page, firstName: string, ...otherNames: string[]) {
  await getCard(page, firstName).hover();
  await page.mouse.down();
  await expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible();
  await page.mouse.up();
  for (const name of otherNames) await getCard(page, name).click();
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}
