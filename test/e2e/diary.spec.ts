import { expect } from '@playwright/test';

import { makeRecords } from '@/dev/sample/making';

import { test } from '../support/browserTest';
import { waitForStorageKey } from '../support/deviceStorage';
import { writeEntry } from '../support/flows';
import { readServerRecords } from '../support/serverState';
import { createResident } from '../support/users';

test('check 2: an entry with mood 4 is listed, and deleting it empties the list', async ({ createDevice }) => {
  const user = await createResident();
  const device = await createDevice(user);
  await writeEntry(device, 'Good', 'A quiet walk\nand a second line');
  await expect(device.getButton(/· Good A quiet walk$/)).toContainText('🙂');
  await expect.poll(() => readServerRecords(user, 'diary')).toMatchObject([{ mood: 4 }]);

  await device.tapButtons(/A quiet walk/, 'Options', 'Delete entry', 'Delete entry');
  await device.expectText('Write your first entry.');
  await expect.poll(() => readServerRecords(user, 'diary')).toEqual([]);
});

test('check 11: an entry written offline syncs to a second device after reconnecting', async ({ createDevice }) => {
  const user = await createResident();
  const firstDevice = await createDevice(user);
  const secondDevice = await createDevice(user);
  await secondDevice.openScreen('Diary');
  await firstDevice.disconnectNetwork();
  await writeEntry(firstDevice, 'Okay', 'Written offline');
  await firstDevice.expectText('On this phone');
  await secondDevice.expectText('Write your first entry.');

  await firstDevice.connectNetwork();
  await secondDevice.expectText('Written offline');
});

test('tapping a mood on Home saves an entry', async ({ createDevice }) => {
  const user = await createResident();
  const device = await createDevice(user);
  await device.selectRadio('Low');
  await device.expectText('Add a few words');
  await expect.poll(() => readServerRecords(user, 'diary')).toMatchObject([{ mood: 2, body: '' }]);
});

test('the editor stores formatting as HTML and escapes typed markup', async ({ createDevice }) => {
  const user = await createResident();
  const device = await createDevice(user);
  await device.selectRadio('Okay');
  await device.tapButtons('Add a few words');
  await device.getByRole('checkbox', 'Bold').click();
  await device.page.keyboard.type('1 < 2 & fine');
  await device.tapButtons('Save');
  await expect.poll(() => readServerRecords(user, 'diary')).toMatchObject([{ body: '<b>1 &lt; 2 &amp; fine</b>' }]);
  await device.openScreen('Diary');
  await device.expectText('1 < 2 & fine');
});

test('a draft is restored after the app is killed', async ({ createDevice }) => {
  const device = await createDevice(await createResident());
  await device.openScreen('Diary', 'New entry');
  await device.fillFields({ 'Your words': 'Unsaved text' });
  await waitForStorageKey(device, 'draft/diary');

  await device.launchApp();
  await device.openScreen('Diary', 'Draft');
  await expect(device.getField('Your words')).toHaveText('Unsaved text');
});

test('saving a draft over a newer edit from another device keeps the replaced text as a draft', async ({
  createDevice
}) => {
  const user = await createResident();
  const entry = { date: '2027-01-01', mood: 3, body: 'Original text', createdAt: 1 };
  await makeRecords(user, 'diary', [['entry', entry]]);
  const device = await createDevice(user);
  await device.openScreen('Diary', /Original text/);
  await device.fillFields({ 'Your words': 'Local edit' });
  await device.navigateBack();
  await makeRecords(user, 'diary', [['entry', { ...entry, body: 'Remote edit' }]]);

  await device.tapButtons(/Remote edit/, 'Save');
  await expect(device.getButton(/Okay Local edit/)).toBeVisible();
  await expect(device.getButton(/^Draft.*Remote edit/)).toBeVisible();
});

test('20,001 characters show an error and are not truncated', async ({ createDevice }) => {
  const device = await createDevice(await createResident());
  const text = '가'.repeat(20_001);
  await device.openScreen('Diary', 'New entry');
  await device.selectRadio('Low');
  await device.fillFields({ 'Your words': text });
  await device.tapButtons('Save');
  await device.expectText(/An entry holds 20,000 characters/);
  await expect(device.getField('Your words')).toHaveText(text);
});

test('scripts and remote images in stored HTML neither run nor load', async ({ createDevice }) => {
  const user = await createResident();
  const body =
    '<b onclick="executed=1">Text</b><img src="https://images.invalid/x.png" onerror="executed=1"><script>executed=1</script>';
  await makeRecords(user, 'diary', [['entry', { date: '2027-01-01', mood: 3, body, createdAt: 1 }]]);
  const device = await createDevice(user);
  await device.openScreen('Diary', /Okay Text/);
  expect(await device.getField('Your words').innerHTML()).toBe('<b>Text</b>');
  expect(await device.page.evaluate('window.executed')).toBeUndefined();
});
