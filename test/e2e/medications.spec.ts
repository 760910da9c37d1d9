import { expect } from '@playwright/test';

import { makeMedicines } from '@/dev/sample/ownRecords';
import { MINUTE } from '@/domain/time';

import { test } from '../support/browserTest';
import { callFunction } from '../support/callables';
import { waitForStorageKey } from '../support/deviceStorage';
import { pickDate, pickTime } from '../support/flows';
import { readServerRecords } from '../support/serverState';
import { createCase } from '../support/users';

const START_TIME = '2027-01-05T10:00+09:00';

/** Adds a dose at 10:01, advances the clock from START_TIME to it, and returns the notification's locator. */
const triggerDoseNotification = async (device) => {
  await device.openScreen('More', 'Medications', 'Add a medicine');
  await device.fillFields({ Name: 'Sertraline', Strength: '50 mg' });
  await pickTime(device, 'Time 1', '10:01');
  await device.tapButtons('Save');
  await device.getButton('Allow').click();
  await expect.poll(() => device.getScheduledNotifications()).toHaveLength(1);
  await device.context.clock.fastForward(MINUTE);
  return device.getByRole('alertdialog', 'Notification');
};

test('check 8: a dose one minute ahead fires a notification and can be marked taken', async ({ createDevice }) => {
  const { member } = await createCase();
  const device = await createDevice(member, { startTime: START_TIME });
  const notification = await triggerDoseNotification(device);
  await expect(notification).toContainText('It’s time');

  await device.tapButtons('Dismiss', 'Mark taken: Sertraline, 10:01');
  await device.expectText('Taken');
  await expect
    .poll(() => readServerRecords(member, 'doseLogs'))
    .toMatchObject([{ status: 'taken', scheduledAt: '2027-01-05T10:01' }]);
});

test('check 9: the permission banner shows until notifications are allowed', async ({ createDevice }) => {
  const { member } = await createCase();
  await makeMedicines(member, 2, [{ name: 'Sertraline' }]);
  const device = await createDevice(member, { notificationPermission: 'denied' });
  await device.openScreen('More', 'Medications');
  await device.expectText(/Notifications are turned off/);
  await device.expectText('Today’s doses');

  await device.tapButtons('Open settings', 'Allow');
  await device.backgroundAndResumeApp();
  await device.expectNoText(/Notifications are turned off/);
  await expect.poll(() => device.getScheduledNotifications()).toHaveLength(1);
});

test('the Taken action on a notification logs the dose', async ({ createDevice }) => {
  const { member } = await createCase();
  const device = await createDevice(member, { startTime: START_TIME });
  const notification = await triggerDoseNotification(device);
  await notification.getByRole('button', { name: 'Taken' }).click();
  await expect(device.getButton('Undo: Sertraline, 10:01')).toBeVisible();
});

test('the Snooze action fires the notification again after ten minutes', async ({ createDevice }) => {
  const { member } = await createCase();
  const device = await createDevice(member, { startTime: START_TIME });
  const notification = await triggerDoseNotification(device);
  await notification.getByRole('button', { name: 'Snooze' }).click();
  await expect.poll(() => device.getScheduledNotifications()).toHaveLength(2);
  await expect(notification).toBeHidden();

  await device.context.clock.fastForward(10 * MINUTE);
  await expect(notification).toBeVisible();
});

test('an invalid medication form shows an error at each field and keeps its values', async ({ createDevice }) => {
  const { member } = await createCase();
  const device = await createDevice(member);
  await device.openScreen('More', 'Medications', 'Add a medicine', 'Add a time');
  await device.fillFields({ Name: '   ', Strength: '50 mg' });
  await pickTime(device, 'Time 2', '08:00');
  await pickDate(device, 'End date', '2020-01-01');
  await device.tapButtons('Save');

  await device.expectText('This is needed.');
  await device.expectText('The same time is here twice.');
  await device.expectText('The end date is before the start date.');
  await expect(device.getField('Strength')).toHaveValue('50 mg');
});

test('leaving a changed medication form asks for confirmation', async ({ createDevice }) => {
  const { member } = await createCase();
  const device = await createDevice(member);
  await device.openScreen('More', 'Medications', 'Add a medicine');
  await device.fillFields({ Strength: '50 mg' });
  await device.navigateBack();
  await device.expectText('Leave without saving?');
  await device.tapButtons('Cancel');
  await expect(device.getField('Strength')).toHaveValue('50 mg');
});

test('ending a case cancels reminders and tells the member', async ({ createDevice }) => {
  const { member, counselor } = await createCase();
  await makeMedicines(member, 2, [{ name: 'Sertraline' }]);
  const device = await createDevice(member, { notificationPermission: 'granted' });
  await expect.poll(() => device.getScheduledNotifications()).toHaveLength(1);

  await callFunction(counselor, 'setCase', { memberId: member.id, counselorId: null });
  await device.expectText('Medication reminders have stopped');
  await expect.poll(() => device.getScheduledNotifications()).toEqual([]);
});

test('a former member’s medications are read-only', async ({ createDevice }) => {
  const { member, counselor } = await createCase();
  await makeMedicines(member, 2, [{ name: 'Sertraline' }]);
  await callFunction(counselor, 'setCase', { memberId: member.id, counselorId: null });
  const device = await createDevice(member);
  await device.openScreen('More', 'Medications');
  await device.expectText('Sertraline');
  await expect(device.getButton(/Add a medicine|Mark taken|Undo|^Sertraline/)).toHaveCount(0);
});

test('an as-needed medicine is logged from its menu', async ({ createDevice }) => {
  const { member } = await createCase();
  await makeMedicines(member, 2, [{ name: 'Sertraline', asNeeded: true }]);
  const device = await createDevice(member);
  await device.openScreen('More', 'Medications', 'Sertraline', 'I took one just now');
  await device.expectText('Taken');
});

test('stopping a medicine cancels its reminder and keeps its history', async ({ createDevice }) => {
  const { member } = await createCase();
  await makeMedicines(member, 3, [{ name: 'Sertraline' }]);
  const device = await createDevice(member, { notificationPermission: 'granted' });
  await expect.poll(() => device.getScheduledNotifications()).toHaveLength(1);
  await device.openScreen('More', 'Medications', 'Sertraline', 'Stop this medicine', 'Stop this medicine');
  await expect.poll(() => device.getScheduledNotifications()).toEqual([]);
  await device.tapButtons('Dose history');
  await device.expectText(/^([1-9]) of \1 doses taken$/);
});

test('deleting a medicine deletes its dose logs', async ({ createDevice }) => {
  const { member } = await createCase();
  await makeMedicines(member, 3, [{ name: 'Sertraline' }]);
  const device = await createDevice(member);
  await waitForStorageKey(device, 'note/restored');
  await device.openScreen('More', 'Medications', 'Sertraline', 'Delete', 'Delete');
  await device.expectText('No medicines yet');
  await expect.poll(() => readServerRecords(member, 'doseLogs')).toEqual([]);
});

test('a test reminder fires after five seconds', async ({ createDevice }) => {
  const { member } = await createCase();
  const device = await createDevice(member, { startTime: START_TIME, notificationPermission: 'granted' });
  await device.openScreen('More', 'Reminders', 'Send a test reminder');
  await device.expectText('On its way.');
  await device.context.clock.fastForward(5000);
  await device.expectText(/This is how a reminder will look/);
});
