import { DAY_MS, routes } from '@hearthbeam/contract';
import { expect, openApp, test } from './support';
import {
  answerDialog,
  createInvitation,
  getButtonByPrefix,
  getShareCard,
} from './support/account-screens';
import { openTab } from './support/automation';
import { expectCardText, getButton, getCard, openPanel } from './support/home-screen';

test('check 8: an accepted fan appears on the Home of the member, who cannot delete or share it', async ({
  page,
  account,
  createAccount,
  openSecondPhone,
}) => {
  const hub = await account.addHub();
  const fan = await account.addAppliance(hub, { type: 'fan' });
  await account.addAppliance(hub, { type: 'tv' });
  const member = await createAccount('sam@example.com');
  await openApp(page, account);
  await openPanel(page, fan.name);
  await getButton(page, 'More options').click();
  await getButton(page, 'Share').click();
  await page.getByLabel("Member's e-mail address").fill(' Sam@Example.com ');
  await getButton(page, 'Send invitation').click();
  await expect(getShareCard(page, 'sam@example.com')).toContainText('Expires in 7 days');

  const memberPage = await openSecondPhone(member);
  await getButton(memberPage, 'Inbox, 1 new').click();
  await getButtonByPrefix(memberPage, 'Accept').click();

  await expectCardText(memberPage, fan.name, 'Off');
  await expect(memberPage.getByTestId('appliance-card')).toHaveCount(1);
  await expect(page.getByRole('heading', { name: 'Members' })).toBeVisible();
  await openPanel(memberPage, fan.name);
  await getButton(memberPage, 'Turn on').click();
  await expect.poll(() => fan.state.power).toBe(true);
  await expect(memberPage.getByRole('button', { name: /More options|Delete|Share/ })).toHaveCount(
    0,
  );
});

test("check 9: a revoked fan disappears from the member's Home, even if shared twice", async ({
  page,
  account,
  createAccount,
  openSecondPhone,
}) => {
  const hub = await account.addHub();
  const fan = await account.addAppliance(hub, { type: 'fan' });
  const member = await createAccount();
  await account.shareWith(member, [fan]);
  await account.shareWith(member, [fan, await account.addAppliance(hub, { type: 'tv' })]);
  const memberPage = await openSecondPhone(member);
  await expect(getCard(memberPage, fan.name)).toBeVisible();

  await openApp(page, account);
  await openTab(page, 'Profile');
  await getButtonByPrefix(page, 'Sharing').click();
  await getButtonByPrefix(page, 'Revoke').click();
  await expect(page.getByRole('alertdialog')).toContainText('lose access to Fan and TV');
  await answerDialog(page, 'Revoke');

  await expect(getShareCard(page, member.user.email)).toBeHidden();
  await expect(memberPage.getByText('No devices yet')).toBeVisible();
});

test('a refused invitation keeps its appliances, and can be resent after expiring and revoked', async ({
  page,
  account,
  stack,
}) => {
  const hub = await account.addHub();
  await account.addAppliance(hub, { type: 'tv' });
  await account.addAppliance(hub, { type: 'fan', room: 'Bedroom' });
  await account.addAppliance(hub, { type: 'light', room: 'Bedroom' });
  await openApp(page, account);
  await openTab(page, 'Profile');
  await getButtonByPrefix(page, 'Sharing').click();
  await getButtonByPrefix(page, 'Appliances:').click();
  await page.getByRole('checkbox', { name: 'Bedroom' }).click();
  await getButton(page, 'Done').click();
  await page.getByLabel("Member's e-mail address").fill(account.user.email);
  await getButton(page, 'Send invitation').click();
  await expect(page.getByRole('alert')).toContainText("That's your own address.");

  await page.getByLabel("Member's e-mail address").fill('sam@example.com');
  await getButton(page, 'Send invitation').click();
  const card = getShareCard(page, 'sam@example.com');
  await expect(card).toContainText('Fan and Light');

  await stack.advanceClock(7 * DAY_MS);
  await getButton(page, 'Back').click();
  await getButtonByPrefix(page, 'Sharing').click();
  await expect(card).toContainText('Expired');
  await getButtonByPrefix(page, 'Resend').click();
  await expect(card).toHaveText([/Expires in/]);

  await getButtonByPrefix(page, 'Revoke').click();
  await answerDialog(page, 'Revoke');
  await expect(card).toBeHidden();
});

test('a member declines one invitation and leaves an accepted share', async ({
  page,
  account,
  createAccount,
}) => {
  const hub = await account.addHub();
  const member = await createAccount();
  await account.shareWith(member, [await account.addAppliance(hub, { type: 'fan' })]);
  await createInvitation(account, member.user.email, [await account.addAppliance(hub)]);
  await openApp(page, member);

  await getButton(page, 'Inbox, 1 new').click();
  await getButtonByPrefix(page, 'Decline').click();
  await answerDialog(page, 'Decline');
  await expect(page.getByText('Nothing new')).toBeVisible();
  await getButton(page, 'Back').click();

  await openTab(page, 'Profile');
  await getButtonByPrefix(page, 'Sharing').click();
  await getButtonByPrefix(page, 'Leave').click();
  await answerDialog(page, 'Leave');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByText('No devices yet')).toBeVisible();
  const { sent } = await account.call(routes.listShares);
  expect(sent.map(share => share.status)).toEqual(['declined', 'revoked']);
});
