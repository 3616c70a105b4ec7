import { routes } from '@hearthbeam/contract';
import { expect, type Page } from '@playwright/test';
import type { Account, AddedAppliance } from '../../../dev/home/account';

export function getButtonByPrefix(page: Page, namePrefix: string) {
  return page.getByRole('button', { name: new RegExp(`^${namePrefix}`) });
}

export function getShareCard(page: Page, email: string) {
  return page.getByTestId('share-card').filter({ hasText: email, visible: true });
}

export async function answerDialog(page: Page, buttonName: string) {
  const dialog = page.getByRole('alertdialog');
  await dialog.getByRole('button', { name: buttonName }).click();
  await expect(dialog).toBeHidden();
}

export function createInvitation(
  owner: Account,
  memberEmail: string,
  appliances: AddedAppliance[],
) {
  const applianceIds = appliances.map(({ id }) => id);
  return owner.call(routes.createShare, { body: { applianceIds, memberEmail } });
}

export async function addVirtualAuthenticator(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
