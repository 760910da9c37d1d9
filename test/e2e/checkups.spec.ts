import { expect } from '@playwright/test';

import { makeRecords } from '@/dev/sample/making';
import { resultOf } from '@/dev/sample/ownRecords';

import { test } from '../support/browserTest';
import { waitForStorageKey } from '../support/deviceStorage';
import { answerCheckup } from '../support/flows';
import { createResident } from '../support/users';

test('check 3: answering 2 to every depression item scores 18, moderately severe', async ({ createDevice }) => {
  const device = await createDevice(await createResident());
  await device.openScreen('Checkup', 'Depression');
  await answerCheckup(device, Array(9).fill(2));
  await expect(device.getByRole('img', 'Score 18 of 27')).toBeVisible();
  await device.expectText('Moderately severe');
  await device.expectText(/doesn’t replace professional advice/);
});

test('check 4: a self-harm answer of 1 with a total of 3 shows the crisis notice, also offline', async ({
  createDevice
}) => {
  const device = await createDevice(await createResident());
  await waitForStorageKey(device, 'questionnaires');
  await device.disconnectNetwork();
  await device.launchApp();
  await device.openScreen('Checkup', 'Depression');
  await answerCheckup(device, [1, 1, 0, 0, 0, 0, 0, 0, 1]);

  await expect(device.getByRole('img', 'Score 3 of 27')).toBeVisible();
  await expect(device.page.getByRole('alert')).toContainText('Nobody has been alerted');
  for (const phoneNumber of [/109$/, /119$/, /02-000-0199$/])
    await expect(device.getButton(phoneNumber)).toBeInViewport();
});

test('a result opened from History shows its crisis notice', async ({ createDevice }) => {
  const user = await createResident();
  await makeRecords(user, 'results', [resultOf('depression', [1, 1, 0, 0, 0, 0, 0, 0, 1], Date.now())]);
  const device = await createDevice(user);
  await device.openScreen('Checkup', 'History', '3 · Minimal');
  await device.expectText('You don’t have to face this alone');
});

test('the list shows eight checkups with item count and time frame', async ({ createDevice }) => {
  const device = await createDevice(await createResident());
  await device.openScreen('Checkup');
  await expect(device.getText(/^\d+ questions · /)).toHaveCount(8);
});

test('focus moves to each new question', async ({ createDevice }) => {
  const device = await createDevice(await createResident());
  await device.openScreen('Checkup', 'Alcohol use');
  await device.selectRadio('Never');
  await device.tapButtons('Next');
  await expect(device.getByRole('heading', /anyone getting hurt/)).toBeFocused();
});

test('an unfinished checkup resumes after a restart', async ({ createDevice }) => {
  const device = await createDevice(await createResident());
  await device.openScreen('Checkup', 'Alcohol use');
  await device.selectRadio('Never');
  await device.tapButtons('Next');
  await device.navigateBack();
  await device.expectText('In progress');

  await device.launchApp();
  await device.openScreen('Checkup', 'Alcohol use');
  await device.expectText('2 of 3');
});

test('a double tap on Submit saves one result', async ({ createDevice }) => {
  const device = await createDevice(await createResident());
  await device.openScreen('Checkup', /trauma/i);
  await device.selectRadio('No');
  await device.getButton('Submit').evaluate((button) => {
    button.click();
    button.click();
  });
  await device.expectText('Retake');
  await device.openScreen('Checkup', 'History');
  await expect(device.getButton(/^0 · /)).toHaveCount(1);
});
