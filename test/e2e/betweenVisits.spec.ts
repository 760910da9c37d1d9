import { expect } from '@playwright/test';

import { makeRecords } from '@/dev/sample/making';
import { makeMedicines, makeOwnRecords } from '@/dev/sample/ownRecords';

import { test } from '../support/browserTest';
import { waitForStorageKey } from '../support/deviceStorage';
import { readSharedFile, writeEntry } from '../support/flows';
import { readServerRecords } from '../support/serverState';
import { createCase, createResident } from '../support/users';

/** Returns a device whose clock reads 2026-12-15, signed in as a user with four known entries. */
const createDeviceWithEntries = async (createDevice) => {
  const user = await createResident();
  await makeRecords(user, 'diary', [
    ['a', { date: '2026-10-20', mood: 1, body: 'A long night', createdAt: 1 }],
    ['b', { date: '2026-12-01', mood: 2, body: 'Tea at the <b>Ca</b>fé', createdAt: 2 }],
    ['c', { date: '2026-12-02', mood: 5, body: '<div>한강에서</div><div>산책을 했다</div>', createdAt: 3 }],
    ['d', { date: '2026-12-02', mood: 3, body: 'The CAFE again', createdAt: 4 }]
  ]);
  return createDevice(user, { startTime: '2026-12-15T12:00+09:00' });
};

const openSummary = async (device) => {
  await waitForStorageKey(device, 'note/restored');
  await device.openScreen('More', 'Visit summary');
  await device.getByRole('checkbox', 'Safety plan').click();
};

/** Loads the HTML that the app passes to the PDF renderer into a new page. */
const openPrintPage = async (device) => {
  const html = await readSharedFile(device, 'Share PDF');
  const printPage = await device.context.newPage();
  await printPage.setContent(html);
  return printPage;
};

test('between visits: a plan written on one device is read offline on another, two taps from Home', async ({
  createDevice
}) => {
  const user = await createResident();
  const firstDevice = await createDevice(user);
  const secondDevice = await createDevice(user);
  await firstDevice.openScreen('More', 'Safety plan', 'Write my plan');
  for (const [stepIndex, text] of ['I skip meals.', 'A warm shower.', ''].entries()) {
    await firstDevice.expectText(`${stepIndex + 1} of 6`);
    await firstDevice.fillFields({ 'In your own words': text });
    await firstDevice.tapButtons('Next');
  }
  await firstDevice.tapButtons('Add a person');
  await firstDevice.fillFields({ 'Name 1': 'Sora', 'Phone 1': '010 0000 0117' });
  await firstDevice.tapButtons('Save and close');
  await waitForStorageKey(secondDevice, 'safetyPlan/people');

  await secondDevice.disconnectNetwork();
  await secondDevice.launchApp();
  await secondDevice.tapButtons('Get help now', 'My safety plan');
  await secondDevice.expectText('I skip meals.');
  await secondDevice.expectText('24-hour crisis line 109');
  await secondDevice.tapButtons('Call Sora');
  await secondDevice.expectText('tel:01000000117');
});

test('between visits: the calendar shows each day’s mean mood', async ({ createDevice }) => {
  const device = await createDeviceWithEntries(createDevice);
  await device.openScreen('Diary', 'Look back');
  await expect(device.getButton(/^Dec \d+, 2026/)).toHaveCount(2);
  await device.tapButtons('Dec 2, 2026: Good');
  await device.expectText('The CAFE again');
  await device.tapButtons('Previous month', 'Previous month', 'Oct 20, 2026: Heavy');
  await device.expectText('A long night');
});

test('between visits: the trend averages only days that have an entry', async ({ createDevice }) => {
  const device = await createDeviceWithEntries(createDevice);
  await device.openScreen('Diary', 'Look back');
  await device.expectText('Average mood 3.0 of 5, over 2 days with an entry.');
  await device.selectRadio('3 months');
  await device.expectText('Average mood 2.3 of 5, over 3 days with an entry.');
});

test('between visits: search combines the query with the mood filter', async ({ createDevice }) => {
  const device = await createDeviceWithEntries(createDevice);
  await device.openScreen('Diary', 'Search');
  await device.fillFields({ 'Search your diary': ' cafe ' });
  await device.expectText('2 entries');
  await device.selectRadio('Low');
  await device.expectText('1 entry');
  await device.expectText('Tea at the Café');
});

test('between visits: an entry written at 00:30 in Seoul keeps its date in Los Angeles', async ({ createDevice }) => {
  const user = await createResident();
  const startTime = '2027-01-05T00:30+09:00';
  const seoulDevice = await createDevice(user, { startTime });
  await writeEntry(seoulDevice, 'Okay', 'Past midnight');

  const losAngelesDevice = await createDevice(user, { startTime, timezoneId: 'America/Los_Angeles' });
  await losAngelesDevice.expectText('Monday, January 4');
  await losAngelesDevice.openScreen('Diary', 'Tue, Jan 5 · Okay');
  await losAngelesDevice.selectRadio('Good');
  await losAngelesDevice.tapButtons('Save');
  await expect.poll(() => readServerRecords(user, 'diary')).toMatchObject([{ date: '2027-01-05', mood: 4 }]);
});

test('between visits: the summary preview and printed page match known data', async ({ createDevice }) => {
  const { member } = await createCase();
  await makeOwnRecords(member);
  const doseLogs = await readServerRecords(member, 'doseLogs');
  const morningDoseCount = doseLogs.filter(({ scheduledAt }) => scheduledAt.endsWith('08:00')).length;
  const device = await createDevice(member);
  await openSummary(device);
  const printPage = await openPrintPage(device);

  for (const expected of [
    'Average mood 2.8 of 5, over 13 days',
    '8 / 27, Mild',
    '10 / 21, Moderate',
    `${morningDoseCount} of `,
    'Sora 010-0000-0117',
    'in person'
  ]) {
    await expect(device.page.getByRole('main')).toContainText(expected);
    await expect(printPage.locator('body')).toContainText(expected);
  }
  await expect(printPage.locator('body')).not.toContainText('dumplings');
});

test('between visits: a summary with every section fits on two pages', async ({ createDevice }, testInfo) => {
  const { member } = await createCase();
  await makeOwnRecords(member);
  const device = await createDevice(member);
  await openSummary(device);
  const printPage = await openPrintPage(device);
  const pdf = await printPage.pdf({ preferCSSPageSize: true, path: testInfo.outputPath('summary.pdf') });
  const pageCount = pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
  expect(pageCount).toBeLessThanOrEqual(2);
});

test('between visits: a medicine named <img src=x> prints as text', async ({ createDevice }) => {
  const { member } = await createCase();
  await makeMedicines(member, 3, [{ name: '<img src=x>' }]);
  const device = await createDevice(member);
  await openSummary(device);
  const printPage = await openPrintPage(device);
  await expect(printPage.locator('body')).toContainText('<img src=x>');
  await expect(printPage.locator('img')).toHaveCount(0);
});

test('between visits: breathing is paced without an account under reduced motion', async ({ createDevice }) => {
  const device = await createDevice(undefined, { startTime: '2027-01-05T10:00+09:00', reducedMotion: 'reduce' });
  await device.tapButtons('Get help now', 'A minute of breathing', 'Start');
  await device.expectText('Breathe in');
  await device.context.clock.fastForward(4000);
  await device.expectText('Breathe out');
});

test('between visits: the diary reminder skips a day that has an entry', async ({ createDevice }) => {
  const device = await createDevice(await createResident(), {
    startTime: '2027-01-05T10:00+09:00',
    notificationPermission: 'granted'
  });
  const getNextTriggerTime = async () => {
    const notifications = await device.getScheduledNotifications();
    return Math.min(...notifications.map(({ trigger }) => trigger.at));
  };
  await device.openScreen('More', 'Reminders');
  await device.getSwitch('Diary reminder').click();
  await expect.poll(getNextTriggerTime).toBe(Date.parse('2027-01-05T21:00+09:00'));

  await writeEntry(device, 'Good', 'Today’s entry');
  await expect.poll(getNextTriggerTime).toBe(Date.parse('2027-01-06T21:00+09:00'));
});
