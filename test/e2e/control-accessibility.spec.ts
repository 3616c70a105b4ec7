import { MINUTE_MS } from '@hearthbeam/contract';
import { expect, expectAccessible, openApp, test } from './support';
import { expectCardText, getButton, openPanel, selectCards } from './support/home-screen';

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(() => {
    test.use({ colorScheme });

    test(`accessibility: Sign in and the empty Home, ${colorScheme}`, async ({ page, account }) => {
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
    });

    test(`accessibility: Home, selection and the panels, ${colorScheme}`, async ({
      page,
      account,
      stack,
    }) => {
      const hub = await account.addHub();
      const ac = await account.addAppliance(hub, { power: true });
      const tv = await account.addAppliance(hub, { type: 'tv' });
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

      for (const { name } of [ac, tv, light]) {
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
  });
}
