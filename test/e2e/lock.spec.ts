import { PASSWORD } from '@/dev/sample/making';

import { test } from '../support/browserTest';
import { enableLock } from '../support/flows';
import { createResident } from '../support/users';

const PIN = '2580';

let device;

test.beforeEach(async ({ createDevice }) => {
  device = await createDevice(await createResident());
  await enableLock(device, PIN);
});

test('returning from the background hides the open screen and its menu', async () => {
  await device.openScreen('Diary', 'New entry');
  await device.fillFields({ 'Your words': 'Private text' });
  await device.tapButtons('Options');
  await device.backgroundAndResumeApp();
  await device.expectText('Ondol is locked');
  await device.expectNoText(/Private text|Discard changes/);
});

test('an open draft is intact after unlocking', async () => {
  await device.openScreen('Diary', 'New entry');
  await device.fillFields({ 'Your words': 'Private text' });
  await device.backgroundAndResumeApp();
  await device.fillFields({ PIN });
  await device.expectText('Private text');
});

test('Get help now works while locked', async () => {
  await device.launchApp();
  await device.expectText('Ondol is locked');
  await device.tapButtons('Get help now');
  await device.expectText('Call 109');
  await device.expectNoText(/Joon/);
});

test('opening the safety plan while locked requires the PIN', async () => {
  await device.launchApp();
  await device.tapButtons('Get help now', 'My safety plan');
  await device.expectText('Ondol is locked');
  await device.expectNoText('My warning signs');
  await device.fillFields({ PIN });
  await device.expectText('My warning signs');
});

test('five wrong PINs start a lockout that persists across launches', async () => {
  await device.launchApp();
  for (const wrongPin of ['0000', '1111', '2222', '3333', '4444']) await device.fillFields({ PIN: wrongPin });
  await device.expectText(/Too many tries/);
  await device.launchApp();
  await device.expectText(/Too many tries/);
});

test('the account password resets the lock', async () => {
  await device.launchApp();
  await device.tapButtons('Forgot your PIN?');
  await device.fillFields({ Password: PASSWORD });
  await device.tapButtons('Turn the lock off');
  await device.expectText('Hello, Joon');
});
