import { expect } from '@playwright/test';

import { makeMessage, makeRecords } from '@/dev/sample/making';
import { makeOwnRecords, resultOf } from '@/dev/sample/ownRecords';
import { users } from '@/functions/lib/db';

import { test } from '../support/browserTest';
import { dumpAllStorage, readStorage, waitForStorageKey } from '../support/deviceStorage';
import { readSharedFile, sendMessage } from '../support/flows';
import { createCase } from '../support/users';

// One string from each data type: diary, result, medication, safety plan, chat draft and received message.
const PRIVATE_STRINGS = [
  'dumplings',
  'Moderately severe',
  'Sertraline',
  'stream path',
  'Unsent draft',
  'See you on Tuesday'
];

const findPrivateStrings = (text) => PRIVATE_STRINGS.filter((value) => text.includes(value));

/** Returns a signed-in device that has stored every value in PRIVATE_STRINGS. */
const createPopulatedDevice = async (createDevice) => {
  const { member, counselor } = await createCase();
  await makeOwnRecords(member);
  await makeMessage(member, counselor, 'See you on Tuesday', Date.now());
  const device = await createDevice(member);
  await device.openScreen('More', 'Counseling', 'Chat');
  await device.fillFields({ Message: 'Unsent draft' });
  for (const key of ['note/restored', '"messages"', 'draft/chat']) await waitForStorageKey(device, key);
  return device;
};

const createCaseWithResult = async () => {
  const { member, counselor } = await createCase();
  await makeRecords(member, 'results', [resultOf('depression', [2, 2, 2, 2, 2, 2, 2, 2, 1], Date.now())]);
  return { member, counselor };
};

test('the counselor’s open screen shows results only while sharing is on', async ({ createDevice }) => {
  const { member, counselor } = await createCaseWithResult();
  const memberDevice = await createDevice(member);
  const staffDevice = await createDevice(counselor);
  await staffDevice.openScreen('Staff', 'Inbox', 'Mina', 'Options', 'Shared results');
  await staffDevice.expectText('Results aren’t shared');

  await memberDevice.openScreen('More', 'Counseling');
  await memberDevice.expectText(/Only Jiwoo would see them/);
  await memberDevice.getSwitch('Share checkup results').click();
  await staffDevice.expectText('17 · Moderately severe');
  await staffDevice.expectText('Self-harm item: On a few days');

  await memberDevice.getSwitch('Share checkup results').click();
  await staffDevice.expectText('Results aren’t shared');
  await staffDevice.expectNoText('17 · Moderately severe');
});

test('a counselor’s device persists no member data', async ({ createDevice }) => {
  const { member, counselor } = await createCaseWithResult();
  await users.doc(member.id).update({ shareResults: true });
  const device = await createDevice(counselor);
  await device.openScreen('Staff', 'Inbox', 'Mina', 'Options', 'Shared results');
  await device.expectText('17 · Moderately severe');
  await device.navigateBack();
  await device.disconnectNetwork();
  await sendMessage(device, 'Queued reply');
  await device.fillFields({ Message: 'Draft reply' });

  const keys = Object.keys(await readStorage(device));
  expect(keys.join()).not.toMatch(new RegExp(`${member.id}|inbox|outbox|draft`));
});

test('raw device storage contains no plaintext private data', async ({ createDevice }) => {
  const device = await createPopulatedDevice(createDevice);
  const decodedValues = Object.values(await readStorage(device)).map((value) =>
    Buffer.from(value.replace(/^1:/, ''), 'base64').toString()
  );
  expect(findPrivateStrings(await dumpAllStorage(device))).toEqual([]);
  expect(findPrivateStrings(decodedValues.join())).toEqual([]);
});

test('an online export contains every data type', async ({ createDevice }) => {
  const device = await createPopulatedDevice(createDevice);
  await device.openScreen('More', 'Account');
  const json = await readSharedFile(device, 'Export my data');
  expect(JSON.parse(json)).toMatchObject({ complete: true, profile: { email: 'mina@example.com' } });
  expect(findPrivateStrings(json)).toEqual(PRIVATE_STRINGS);
});

test('an offline export contains local records and is marked incomplete', async ({ createDevice }) => {
  const device = await createPopulatedDevice(createDevice);
  await device.disconnectNetwork();
  await device.openScreen('More', 'Account');
  const exported = JSON.parse(await readSharedFile(device, 'Export my data'));
  expect(exported.diary).toHaveLength(13);
  expect(exported.complete).toBe(false);
  await device.expectText(/Export again when connected/);
});
