import { listCandidates } from '@hearthbeam/infrared';
import type { Page } from '@playwright/test';
import { createApplianceRecord, type ApplianceChoice } from '../../dev/bench/appliance-models';
import { SimulatedAppliance } from '../../dev/bench/simulated-appliance';
import type { Account } from '../../dev/home/account';
import { expect, expectAccessible, openApp, test } from './support';
import { expectCardText, getButton, openPanel } from './support/home-screen';
import {
  chooseBrand,
  expectHeading,
  getRow,
  openFromAddDevice,
  pressWhenListening,
} from './support/setup-screens';

/** Puts an appliance that the server does not know in front of a hub, and opens Add appliance. */
async function startAdding(
  page: Page,
  account: Account,
  typeLabel: string,
  choice: ApplianceChoice,
) {
  const hub = await account.addHub();
  const appliance = new SimulatedAppliance(createApplianceRecord(choice));
  hub.appliances.push(appliance);
  await openApp(page, account);
  await openFromAddDevice(page, 'Add appliance');
  await page.getByRole('radio', { name: typeLabel }).click();
  return { hub, appliance };
}

async function saveAsOn(page: Page) {
  await page.getByRole('radio', { name: "It's on" }).click();
  await getButton(page, 'Save').click();
}

test('a wrong code set does nothing, and the next one is confirmed with a second key', async ({
  page,
  account,
}) => {
  const codeSetId = listCandidates('tv', 'Samsung')[1].codeSet;
  const { hub, appliance: tv } = await startAdding(page, account, 'TV', { type: 'tv', codeSetId });
  await chooseBrand(page, 'Samsung');
  await getButton(page, 'Continue').click();

  await getButton(page, 'Send “power”').click();
  await expectHeading(page, 'Did it respond?');
  expect(hub.frameCount).toBe(1);
  expect(tv.received).toEqual([]);

  await getButton(page, 'No').click();
  await getButton(page, 'Yes').click();
  await getButton(page, 'Send “volume up”').click();
  await getButton(page, 'Yes').click();
  expect(tv.state).toMatchObject({ power: true, volume: 11 });

  await saveAsOn(page);
  await getButton(page, 'Turn off TV').click();
  await expect.poll(() => tv.state.power).toBe(false);
});

test('five "No"s lead to one-press matching, and an unknown remote on to Learn', async ({
  page,
  account,
}) => {
  const { hub, appliance } = await startAdding(page, account, 'Fan', { type: 'other' });
  await chooseBrand(page, 'Breezy', 'Use “Breezy”');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Send “power”').click();
  for (const position of [1, 2, 3, 4, 5]) {
    await expect(page.getByText(`Code set ${position} of 5`)).toBeVisible();
    await getButton(page, 'No').click();
  }
  await expectHeading(page, 'None of these worked');
  await expect(getRow(page, 'Learn')).toBeVisible();
  expect(hub.frameCount).toBe(5);
  await expectAccessible(page);

  await getRow(page, 'Find it with one press').click();
  await pressWhenListening(page, hub, appliance, 'power');
  await expectHeading(page, "Let's learn this remote");
  await getButton(page, 'Save key').click();
  await getButton(page, 'Continue').click();
  await saveAsOn(page);

  await getButton(page, 'Turn off Fan').click();
  await expect.poll(() => appliance.received).toEqual(['power', 'power']);
});

test('one press finds an air conditioner, and the app then follows its remote', async ({
  page,
  account,
}) => {
  const choice = { type: 'ac', brand: 'Daikin' } as const;
  const { hub, appliance: ac } = await startAdding(page, account, 'Air conditioner', choice);

  await getRow(page, 'Find it with one press').click();
  await pressWhenListening(page, hub, ac, { power: true, setTempC: 22 });
  await getButton(page, 'Send a new temperature').click();
  await getButton(page, 'Yes').click();
  expect(ac.state).toMatchObject({ power: true, setTempC: 24 });
  await saveAsOn(page);
  await expect(getButton(page, 'Turn off Air conditioner')).toBeVisible();

  const frameCount = hub.frameCount;
  await hub.pressRemote(ac, { setTempC: 25 });
  await expectCardText(page, ac.name, 'On · Cool · 25 °C');
  await openPanel(page, ac.name);
  await expect(page.getByTestId('history-entry').first()).toContainText('Original remote');
  expect(hub.frameCount).toBe(frameCount);
});

test('one press finds a TV, which is confirmed with a second key and then with power', async ({
  page,
  account,
}) => {
  const { hub, appliance: tv } = await startAdding(page, account, 'TV', { type: 'tv' });

  await getRow(page, 'Find it with one press').click();
  await pressWhenListening(page, hub, tv, 'power');
  for (const keyName of ['volume up', 'power']) {
    await getButton(page, `Send “${keyName}”`).click();
    await getButton(page, 'Yes').click();
  }

  await expectHeading(page, 'Name your appliance');
  expect(tv.received).toEqual(['power', 'volumeUp', 'power']);
});

test('an appliance of type "other" is controlled by its learned keys', async ({
  page,
  account,
}) => {
  const { hub, appliance } = await startAdding(page, account, 'Other', { type: 'other' });
  await getButton(page, 'Continue').click();

  await getButton(page, 'Learn Power').click();
  await pressWhenListening(page, hub, appliance, 'power');
  await getButton(page, 'Save key').click();
  await getButton(page, 'Extra key').click();
  await pressWhenListening(page, hub, appliance, 'input');
  await page.getByLabel('Key name').fill('Flame colour');
  await getButton(page, 'Save key').click();
  await getButton(page, 'Continue').click();
  await page.getByLabel('Name', { exact: true }).fill('Fireplace');
  await saveAsOn(page);

  await openPanel(page, 'Fireplace');
  await getButton(page, 'Flame colour').click();
  await getButton(page, 'Turn off').click();
  await expect.poll(() => appliance.received).toEqual(['power', 'input', 'input', 'power']);
});
