import { expect } from '@playwright/test';

import { ports } from '@/dev/project';
import { makeRecords, PASSWORD } from '@/dev/sample/making';

import { test } from '../support/browserTest';
import { findStorageKeys, readStorage, waitForStorageKey, writeStorageValue } from '../support/deviceStorage';
import { runWithRules } from '../support/emulators';
import { sendMessage, signIn, writeEntry } from '../support/flows';
import { readServerMessages, readServerRecords } from '../support/serverState';
import { createCase, createResident } from '../support/users';

const CORRUPT_VALUE = '1:bm9uc2Vuc2U=';

const createSyncedDevice = async (createDevice) => {
  const user = await createResident();
  await makeRecords(user, 'diary', [
    ['first', { date: '2027-01-01', mood: 2, body: 'First entry', createdAt: 1 }],
    ['second', { date: '2027-01-02', mood: 4, body: 'Second entry', createdAt: 2 }]
  ]);
  const device = await createDevice(user);
  await waitForStorageKey(device, 'note/restored');
  return { user, device };
};

const launchWithCorruptRecord = async (device) => {
  const [key] = await findStorageKeys(device, '/diary/first');
  await writeStorageValue(device, key, CORRUPT_VALUE);
  await device.launchApp();
  await device.openScreen('Diary');
  return key;
};

/** Makes the rules deny a diary entry or message whose body is "Denied". */
const addDenyRule = (rules) => rules.replaceAll('text(it.body,', "it.body != 'Denied' && text(it.body,");

/** Intercepts the first message write, kills the app, then delivers the write: stored, but never acknowledged. */
const killAppBeforeFirstAcknowledgement = async (device, member) => {
  const interception = new Promise((resolve) =>
    device.context.route('**/Write/channel?*', (route) => {
      const isMessageWrite = route.request().postData()?.includes('clientId');
      return isMessageWrite ? resolve(route.request()) : route.continue();
    })
  );
  await device.connectNetwork();
  const request = await interception;

  // A killed process cannot close its channel, but an unloading page would.
  await device.page.evaluate('navigator.sendBeacon = () => true');
  await device.disconnectNetwork();
  await device.expectText(/^Offline|· Sending$/);
  await device.killApp();
  await fetch(request.url(), { method: 'POST', body: request.postData(), headers: request.headers() });
  await expect.poll(() => readServerMessages(member)).toHaveLength(1);
  await device.context.unroute('**/Write/channel?*');
};

test('faults: three queued messages arrive once and in order after a kill before the first acknowledgement', async ({
  createDevice
}) => {
  const { member, counselor } = await createCase();
  const memberDevice = await createDevice(member);
  await memberDevice.openScreen('More', 'Counseling', 'Chat');
  await memberDevice.expectText('No messages yet');
  await memberDevice.disconnectNetwork();
  for (const text of ['one', 'two', 'three']) await sendMessage(memberDevice, text);
  await expect(memberDevice.getText(/· Sending$/)).toHaveCount(3);

  await killAppBeforeFirstAcknowledgement(memberDevice, member);
  await memberDevice.launchApp();
  expect(await findStorageKeys(memberDevice, '/outbox/')).toHaveLength(3);
  await memberDevice.killApp();
  await memberDevice.connectNetwork();
  await memberDevice.launchApp();

  const staffDevice = await createDevice(counselor);
  await staffDevice.openScreen('Staff', 'Inbox', /three/);
  // The list is inverted, so DOM order is newest first.
  await expect(staffDevice.getText(/^(one|two|three)$/)).toHaveText(['three', 'two', 'one']);
  expect(await readServerMessages(member)).toMatchObject([{ body: 'one' }, { body: 'two' }, { body: 'three' }]);
});

test('faults: a corrupt record is reported and left intact while the others load', async ({ createDevice }) => {
  const { device } = await createSyncedDevice(createDevice);
  const corruptKey = await launchWithCorruptRecord(device);
  await device.expectText('Second entry');
  await device.expectText(/1 record on this phone couldn’t be opened/);
  expect(await readStorage(device)).toMatchObject({ [corruptKey]: CORRUPT_VALUE });
});

test('faults: a corrupt record is restored from the server without discarding its bytes', async ({ createDevice }) => {
  const { device } = await createSyncedDevice(createDevice);
  await launchWithCorruptRecord(device);
  await device.tapButtons('Try to restore');
  await device.expectText('First entry');
  expect(Object.values(await readStorage(device))).toContain(CORRUPT_VALUE);
});

test('faults: a failed read at launch shows an error instead of an empty diary', async ({ createDevice }) => {
  const { device } = await createSyncedDevice(createDevice);
  await device.page.addInitScript(() => {
    const originalGet = IDBObjectStore.prototype.get;
    window.failReads = true;
    IDBObjectStore.prototype.get = function (key) {
      if (window.failReads && key.includes('/diary/')) throw new Error('Injected I/O error');
      return originalGet.call(this, key);
    };
  });
  await device.launchApp();
  await device.openScreen('Diary');
  await device.expectText(/2 records on this phone couldn’t be opened/);
  await device.expectNoText('Write your first entry.');

  await device.page.evaluate('window.failReads = false');
  await device.tapButtons('Try to restore');
  await device.expectText('First entry');
});

test('faults: after the encryption key is lost, signing in restores records from the server', async ({
  createDevice
}) => {
  const { user, device } = await createSyncedDevice(createDevice);
  await device.page.evaluate(() => localStorage.removeItem('keyStore/owner'));
  await device.launchApp();
  await device.expectText(/could no longer unlock its copy/);
  await signIn(device, user);
  await device.openScreen('Diary');
  await expect(device.getText(/^(First|Second) entry$/)).toHaveCount(2);
});

test('faults: with storage full, the editor shows an error and keeps the text', async ({ createDevice }) => {
  const device = await createDevice(await createResident());
  await device.openScreen('Diary', 'New entry');
  await device.page.evaluate(() => {
    const originalPut = IDBObjectStore.prototype.put;
    window.failWrites = true;
    IDBObjectStore.prototype.put = function (...args) {
      if (window.failWrites) throw new DOMException('Injected quota error', 'QuotaExceededError');
      return originalPut.apply(this, args);
    };
  });
  await device.selectRadio('Low');
  await device.fillFields({ 'Your words': 'Unsaved text' });
  await device.tapButtons('Save');
  await device.expectText(/storage may be full/);
  await device.navigateBack();
  await device.tapButtons('Cancel');
  await expect(device.getField('Your words')).toHaveText('Unsaved text');

  await device.page.evaluate('window.failWrites = false');
  await device.tapButtons('Save');
  await expect(device.getButton(/Low Unsaved text/)).toBeVisible();
});

test('faults: unsynced entries survive a 503 from Auth at launch and a new sign-in', async ({ createDevice }) => {
  const user = await createResident();
  const device = await createDevice(user);
  await device.disconnectNetwork();
  await writeEntry(device, 'Low', 'Unsynced entry');
  await device.killApp();
  await device.connectNetwork();

  device.allowFailedRequest(/503/);
  const isAuthUrl = ({ port }) => Number(port) === ports.auth;
  await device.context.route(isAuthUrl, (route) =>
    route.fulfill({
      status: 503,
      headers: { 'access-control-allow-origin': '*' },
      json: { error: { message: 'UNAVAILABLE' } }
    })
  );
  await device.launchApp();
  await device.tapButtons('Sign in again');
  await device.context.unroute(isAuthUrl);
  await device.fillFields({ Password: PASSWORD });
  await device.tapButtons('Sign in');
  await expect.poll(() => readServerRecords(user, 'diary')).toMatchObject([{ body: 'Unsynced entry' }]);
});

test('faults: a denied record shows as failed with Retry and blocks no other record', async ({ createDevice }) => {
  const user = await createResident();
  const device = await createDevice(user);
  await runWithRules(addDenyRule, async () => {
    await writeEntry(device, 'Low', 'Denied');
    await writeEntry(device, 'Good', 'Allowed');
    await expect(device.getButton(/Sync failed Denied/)).toBeVisible();
    await expect.poll(() => readServerRecords(user, 'diary')).toMatchObject([{ body: 'Allowed' }]);
  });
  await device.tapButtons('Retry');
  await device.expectNoText('Sync failed');
  await expect.poll(() => readServerRecords(user, 'diary')).toHaveLength(2);
});

test('faults: a denied message shows as failed with Retry and blocks no other message', async ({ createDevice }) => {
  const { member } = await createCase();
  const device = await createDevice(member);
  await device.openScreen('More', 'Counseling', 'Chat');
  await device.expectText('No messages yet');
  await runWithRules(addDenyRule, async () => {
    await sendMessage(device, 'Denied');
    await sendMessage(device, 'Allowed');
    await device.expectText(/· Not sent$/);
    await device.expectText(/· Sent$/);
  });
  await device.tapButtons('Retry');
  await expect.poll(() => readServerMessages(member)).toHaveLength(2);
});
