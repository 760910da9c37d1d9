import { expect } from '@playwright/test';

import { PASSWORD } from '@/dev/sample/making';

import { test } from '../support/browserTest';
import { requestIdToken } from '../support/callables';
import { dumpAllStorage } from '../support/deviceStorage';
import { signIn, writeEntry } from '../support/flows';
import { readLatestCode, readServerRecords } from '../support/serverState';
import { createResident } from '../support/users';

test('a mailed code pasted with a space resets the password', async ({ createDevice }) => {
  const user = await createResident();
  const device = await createDevice();
  await device.tapButtons('I have an account', 'Forgot password');
  await device.fillFields({ 'E-mail': 'Joon@Example.com' });
  await device.tapButtons('Send a code');
  await device.expectText(/a code is on its way/);

  const code = readLatestCode(user.email);
  await device.fillFields({ 'Six-digit code': `${code.slice(0, 3)} ${code.slice(3)}`, 'New password': 'new password' });
  await device.tapButtons('Change password');
  await device.expectText('Good to see you again');

  await device.launchApp();
  await signIn(device, user, 'new password');
  await device.expectText('Hello, Joon');
});

test('a signed-in user can change the password', async ({ createDevice }) => {
  const user = await createResident();
  const device = await createDevice(user);
  await device.openScreen('More', 'Account', 'Change password');
  await device.fillFields({ 'Current password': PASSWORD, 'New password': 'new password' });
  await device.tapButtons('Save');
  await device.expectText('Password changed.');
  expect(await requestIdToken(user, 'new password')).toEqual(expect.any(String));
});

test('a changed name appears on Home', async ({ createDevice }) => {
  const device = await createDevice(await createResident());
  await device.openScreen('More', 'Account', 'Change name');
  await device.fillFields({ Name: ' 이준 ' });
  await device.tapButtons('Save');
  await device.expectText('Saved.');
  await device.openScreen('Home');
  await device.expectText('Hello, 이준');
});

test('sign-out warns about unsynced changes', async ({ createDevice }) => {
  const device = await createDevice(await createResident());
  await device.disconnectNetwork();
  await writeEntry(device, 'Low', 'Unsynced entry');
  await device.openScreen('More', 'Account', 'Sign out');
  await device.expectText(/1 draft or unsynced change is only on this phone/);
});

test('sign-out leaves no data for the next account', async ({ createDevice }) => {
  const firstUser = await createResident();
  const secondUser = await createResident('Hana');
  const device = await createDevice(firstUser);
  await device.disconnectNetwork();
  await writeEntry(device, 'Low', 'First user’s entry');
  await device.openScreen('More', 'Account', 'Sign out');
  await device.tapButtons('Sign out anyway');
  await device.expectText('Create an account');
  await expect.poll(() => dumpAllStorage(device)).not.toContain(firstUser.id);

  await device.connectNetwork();
  await signIn(device, secondUser);
  await writeEntry(device, 'Good', 'Second user’s entry');
  await expect.poll(() => readServerRecords(secondUser, 'diary')).toMatchObject([{ body: 'Second user’s entry' }]);
  await device.expectNoText('First user’s entry');
  expect(await readServerRecords(firstUser, 'diary')).toEqual([]);
});
