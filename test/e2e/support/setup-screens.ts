import { expect, type Page } from '@playwright/test';
import type { BenchHub } from '../../../dev/bench/bench-hub';
import { getButton } from './home-screen';

export function expectHeading(page: Page, name: string) {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** A pressable row or field, whose accessible name continues after `title`. */
export function getRow(page: Page, title: string) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export function getSelectField(page: Page, label: string) {
  return page.getByRole('button', { name: new RegExp(`^${label}:`) });
}

export async function selectOption(page: Page, label: string, option: string) {
  await getSelectField(page, label).click();
  await page.getByRole('dialog').getByText(option, { exact: true }).click();
}

export async function openFromAddDevice(page: Page, title: string) {
  await getButton(page, 'Add device').click();
  await getRow(page, title).click();
}

export async function chooseBrand(page: Page, query: string, title = query) {
  await getSelectField(page, 'Brand').click();
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('dialog').getByText(title, { exact: true }).click();
}

export async function submitWifiPassword(page: Page, password: string) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Connect').click();
}

/** Goes from the first pairing step through sending the credentials. */
export async function provisionHub(page: Page, hub: BenchHub, password = 'correct horse') {
  await getButton(page, 'Continue').click();
  await getRow(page, hub.name).click();
  await getRow(page, 'Home Wi-Fi').click();
  await submitWifiPassword(page, password);
}

/** Presses the original remote once the app shows that the hub is listening. */
export async function pressWhenListening(
  page: Page,
  hub: BenchHub,
  ...press: Parameters<BenchHub['pressRemote']>
) {
  await expect(page.getByText('Listening…')).toBeVisible();
  await hub.pressRemote(...press);
}
