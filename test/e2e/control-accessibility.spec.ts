import { MINUTE_MS } from '@hearthbeam/contract';
import { expect, expectAccessible, openApp, test } from './support';
import { listSmallTargets } from './support/accessibility';
import { openTab } from './support/automation';
import { expectCardText, getButton, openPanel, selectCards } from './support/home-screen';

test('accessibility: a tap target under 44 points is reported', async ({ page }) => {
  await page.setContent(`
    <div role="button" style="width: 44px; height: 44px">Large</div>
    <div role="switch" style="width: 60px; height: 43px">Short</div>`);

  expect(await listSmallTargets(page)).toEqual(['Short: 60×43']);
});

test('accessibility: Sign in and the empty states', async ({ page, account }) => {
  await openApp(page);
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a valid e-mail address.');
  await expectAccessible(page);

  await page.getByLabel('E-mail address').fill('person@example.com');
  await getButton(page, 'Send code').click();
  await page.getByLabel('Sign-in code').fill('481');
  await expectAccessible(page);

  await openApp(page, account);
  await expect(page.getByText('No devices yet')).toBeVisible();
  await expectAccessible(page);

  await openTab(page, 'Schedules');
  await expect(page.getByText('No schedules')).toBeVisible();
  await expectAccessible(page);
});

test('accessibility: Home, selection and the panels', async ({ page, account, stack }) => {
  const hub = await account.addHub();
  const ac = await account.addAppliance(hub, { power: true });
  const tv = await account.addAppliance(hub, { type: 'tv' });
  const speaker = await account.addAppliance(hub, { type: 'speaker' });
  const fireplace = await account.addAppliance(hub, { type: 'other' });
  const unpluggedHub = await account.addHub({ room: 'Bedroom' });
  const light = await account.addAppliance(unpluggedHub, { type: 'light', power: true });
  await unpluggedHub.setConditions({ isUnplugged: true });
  await openApp(page, account);
  await stack.advanceClock(3 * MINUTE_MS);
  await expectCardText(page, light.name, 'Hub offline');
  await expectAccessible(page);

  await selectCards(page, ac.name, light.name);
  await expectAccessible(page);
  await getButton(page, 'Apply to selected').click();
  await page.getByRole('radio', { name: 'Power on' }).click();
  await expectAccessible(page);
  await getButton(page, 'Apply to 2 appliances').click();
  await expect(page.getByRole('dialog', { name: '1 succeeded, 1 failed' })).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Done').click();

  for (const { name } of [ac, tv, speaker, fireplace, light]) {
    await openPanel(page, name);
    await expectAccessible(page);
    await getButton(page, 'Back').click();
  }

  await openPanel(page, ac.name);
  await getButton(page, 'More options').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Cancel').click();

  stack.bench.setPhoneConditions({ isOffline: true });
  await expect(page.getByText("You're offline.")).toBeVisible();
  await expectAccessible(page);
});
