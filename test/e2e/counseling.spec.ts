import { expect } from '@playwright/test';

import { makeMessage } from '@/dev/sample/making';
import { HOUR } from '@/domain/time';

import { test } from '../support/browserTest';
import { findStorageKeys } from '../support/deviceStorage';
import { runWithoutTriggers } from '../support/emulators';
import { sendMessage } from '../support/flows';
import { createCase, createCounselor, createResident } from '../support/users';

const createUnreadMessage = (member, text) => makeMessage(member, member, text, Date.now(), null);

test('check 5: a resident sees an explanation and the contact number, but no chat input', async ({ createDevice }) => {
  const device = await createDevice(await createResident());
  await device.openScreen('More', 'Counseling');
  await device.expectText('Counseling is for case members');
  await device.expectText('Call 02-000-0199');
  await device.expectNoText('Chat');
  await expect(device.page.getByRole('textbox')).toHaveCount(0);
});

test('check 6: on Saturday at 10:00 counseling is closed and a message gets the after-hours label', async ({
  createDevice
}) => {
  const { member } = await createCase();
  const device = await createDevice(member, { startTime: '2027-01-02T10:00+09:00' });
  await device.openScreen('More', 'Counseling');
  await device.expectText('Closed');
  await device.expectText('You can still call, but nobody may answer.');
  await device.tapButtons('Chat');
  await sendMessage(device, 'Can we talk on Monday?');
  await device.expectText(/· Sent$/);
  await device.expectText('Will be answered next working hours');
});

test('check 7: a message appears in the staff inbox within 3 seconds', async ({ createDevice }) => {
  const { member, counselor } = await createCase();
  const memberDevice = await createDevice(member);
  const staffDevice = await createDevice(counselor);
  await staffDevice.openScreen('Staff', 'Inbox');
  await staffDevice.expectText('No messages yet');
  await memberDevice.openScreen('More', 'Counseling', 'Chat');
  await memberDevice.expectText('No messages yet');

  await sendMessage(memberDevice, 'hello');
  await staffDevice.expectText('hello', 3000);
});

test('a message stays on screen between leaving the outbox and arriving from the listener', async ({
  createDevice
}) => {
  const { member } = await createCase();
  const device = await createDevice(member);
  await device.page.addInitScript(() => {
    const originalFetch = window.fetch;
    window.fetch = async (...args) => {
      const response = await originalFetch(...args);
      if (!response.url.includes('/Listen/channel')) return response;
      const filter = new TransformStream({
        transform: (chunk, controller) => window.dropSnapshots || controller.enqueue(chunk)
      });
      return new Response(response.body.pipeThrough(filter), response);
    };
  });
  await device.launchApp();
  await device.openScreen('More', 'Counseling', 'Chat');
  await device.expectText('No messages yet');
  await device.page.evaluate('window.dropSnapshots = true');

  await sendMessage(device, 'hello');
  await expect.poll(() => findStorageKeys(device, '/outbox/')).toEqual([]);
  await device.expectText('hello');
});

test('opening a thread marks the member’s message as read', async ({ createDevice }) => {
  const { member, counselor } = await createCase();
  await createUnreadMessage(member, 'hello');
  const memberDevice = await createDevice(member);
  await memberDevice.openScreen('More', 'Counseling', 'Chat');
  await memberDevice.expectText(/· Sent$/);

  const staffDevice = await createDevice(counselor);
  await staffDevice.openScreen('Staff', 'Inbox', 'Mina');
  await memberDevice.expectText(/· Read$/);
});

test('a reply shows an unread badge until the member opens the chat', async ({ createDevice }) => {
  const { member, counselor } = await createCase();
  const memberDevice = await createDevice(member);
  const staffDevice = await createDevice(counselor);
  await staffDevice.openScreen('Staff', 'Inbox', 'Mina');
  await sendMessage(staffDevice, 'Hello, Mina.');
  await expect(memberDevice.getByRole('tab', 'More, 1 new')).toBeVisible();

  await memberDevice.openScreen('More', 'Counseling', 'Chat');
  await memberDevice.expectText('Hello, Mina.');
  await memberDevice.openScreen('Home');
  await expect(memberDevice.getByRole('tab', 'More')).toBeVisible();
});

test('a read thread stays unanswered until “No reply needed” is chosen', async ({ createDevice }) => {
  const { member, counselor } = await createCase();
  await createUnreadMessage(member, 'Thank you');
  const device = await createDevice(counselor);
  await device.openScreen('Staff', 'Inbox', /Mina Waiting/);
  await device.expectText('Thank you');
  await device.navigateBack();
  await device.expectText('Unanswered');

  await device.tapButtons('Mina', 'Options', 'No reply needed');
  await device.openScreen('Staff', 'Inbox');
  await device.expectText('Answered');
  await device.expectNoText('Unanswered');
});

test('granting a case enables chat in the member’s open app', async ({ createDevice }) => {
  const memberDevice = await createDevice(await createResident('Mina'));
  const staffDevice = await createDevice(await createCounselor());
  await memberDevice.openScreen('More', 'Counseling');
  await staffDevice.openScreen('Staff', 'Member lookup', 'Mina', 'Make a case member', 'Jiwoo');

  await memberDevice.tapButtons('Chat');
  await memberDevice.expectText('No messages yet');
  await sendMessage(memberDevice, 'hello');
  await memberDevice.expectText(/· Sent$/);
});

test('ending a case makes the member’s open chat read-only', async ({ createDevice }) => {
  const { member, counselor } = await createCase();
  await createUnreadMessage(member, 'hello');
  const memberDevice = await createDevice(member);
  await memberDevice.openScreen('More', 'Counseling', 'Chat');

  const staffDevice = await createDevice(counselor);
  await staffDevice.openScreen('Staff', 'Member lookup', 'Mina', 'End the case', 'End the case');
  await memberDevice.expectText(/this chat is read-only/);
  await memberDevice.expectText('hello');
  await expect(memberDevice.page.getByRole('textbox')).toHaveCount(0);
});

test('member lookup explains that a case needs a confirmed address', async ({ createDevice }) => {
  await createResident('Minho', { emailConfirmedAt: null });
  const device = await createDevice(await createCounselor());
  await device.openScreen('Staff', 'Member lookup');
  await device.fillFields({ 'Name or e-mail': ' MIN' });
  await device.expectNoText('Jiwoo');
  await device.tapButtons('Minho');
  await device.expectText(/need a confirmed e-mail/);
});

test('scrolling a long thread loads older pages', async ({ createDevice }) => {
  const { member } = await createCase();
  await runWithoutTriggers(async () => {
    for (let index = 0; index < 45; index++)
      await makeMessage(member, member, `Message ${index}`, Date.now() - (50 - index) * HOUR);
  });
  const device = await createDevice(member);
  await device.openScreen('More', 'Counseling', 'Chat');
  await device.getText('Message 44').hover();
  await device.expectNoText('Message 0');
  await expect(async () => {
    await device.page.mouse.wheel(0, -2000);
    await device.expectText('Message 0', 300);
  }).toPass({ intervals: [0], timeout: 20_000 });
});
