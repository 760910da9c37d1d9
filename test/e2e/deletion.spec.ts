import { expect } from '@playwright/test';

import { profileOf } from '@/dev/sample/making';
import { makeOwnRecords } from '@/dev/sample/ownRecords';

import { test } from '../support/browserTest';
import { callFunction } from '../support/callables';
import { dumpAllStorage, findStorageKeys } from '../support/deviceStorage';
import { writeEntry } from '../support/flows';
import { readServerRecords } from '../support/serverState';
import { createCase, createResident } from '../support/users';

test('check 12: a deletion request signs the user out and clears local data', async ({ createDevice }) => {
  const { member } = await createCase();
  await makeOwnRecords(member);
  const device = await createDevice(member, { notificationPermission: 'granted' });
  await expect.poll(() => device.getScheduledNotifications()).toHaveLength(2);

  await device.openScreen('More', 'Account', 'Request data deletion', 'Delete everything');
  await device.expectText(/this phone has been cleared/);
  await expect.poll(() => dumpAllStorage(device)).not.toContain(member.id);
  expect(await device.getScheduledNotifications()).toEqual([]);
  expect(await profileOf(member.id)).toMatchObject({ deletionRequestedAt: expect.any(Number) });
});

test('a deletion request made offline erases nothing', async ({ createDevice }) => {
  const device = await createDevice(await createResident());
  await device.disconnectNetwork();
  await writeEntry(device, 'Okay', 'Local entry');
  await device.openScreen('More', 'Account', 'Request data deletion', 'Delete everything');
  await device.expectText(/You’re offline/);
  expect(await findStorageKeys(device, '/diary/')).toHaveLength(1);
});

test('a second device wipes itself at its next contact and uploads nothing', async ({ createDevice }) => {
  const user = await createResident();
  const device = await createDevice(user);
  await device.disconnectNetwork();
  await writeEntry(device, 'Okay', 'Unsynced entry');
  await device.killApp();
  await callFunction(user, 'requestDeletion');

  device.allowFailedRequest(/400.*:9099/);
  await device.connectNetwork();
  await device.launchApp();
  await device.expectText(/this phone has been cleared/);
  await expect.poll(() => dumpAllStorage(device)).not.toContain(user.id);
  expect(await readServerRecords(user, 'diary')).toEqual([]);
});

test('staff complete a request from the deletion queue', async ({ createDevice }) => {
  const { member, counselor } = await createCase();
  await callFunction(member, 'requestDeletion');
  const device = await createDevice(counselor);
  await device.openScreen('Staff', 'Deletions');
  await device.expectText('30 days left');
  await device.tapButtons('Erase everything', 'Erase everything');
  await device.expectText('Nothing is waiting');
  expect(await profileOf(member.id)).toBeUndefined();
});
