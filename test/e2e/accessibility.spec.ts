import { makeSampleCenter } from '@/dev/sample/sampleCenter';
import { DAY } from '@/domain/time';
import { deletionRequests, threads, users } from '@/functions/lib/db';
import { ko } from '@/locales/ko';

import { test } from '../support/browserTest';
import { answerCheckup, enableLock } from '../support/flows';
import { auditScreen, auditScreens } from '../support/screenAudit';
import {
  MEMBER_SCREEN_PATHS,
  REMOTE_SCREEN_PATHS,
  RESIDENT_SCREEN_PATHS,
  STAFF_SCREEN_PATHS
} from '../support/screenPaths';
import { createManager, createResident } from '../support/users';

const LONG_NAME = 'Maria-Guadalupe Wolfeschlegelsteinhausen de la Santa Cruz';
const LONG_EMAIL = 'maria.guadalupe.wolfeschlegelsteinhausen@example.com';

test('accessibility: signed-out screens', async ({ createDevice }) => {
  const device = await createDevice();
  await device.expectText('Create an account');
  await auditScreen(device, 'signedOut-welcome');

  await device.tapButtons('Create an account');
  for (const checkbox of await device.page.getByRole('checkbox').all()) await checkbox.click();
  await device.tapButtons('Continue');
  await device.expectText('This is needed.');
  await auditScreen(device, 'signedOut-signUp');

  await device.tapButtons('I have an account');
  await auditScreen(device, 'signedOut-signIn');

  await device.tapButtons('Forgot password');
  await device.fillFields({ 'E-mail': 'nobody@example.com' });
  await device.tapButtons('Send a code');
  await device.expectText('Six-digit code');
  await auditScreen(device, 'signedOut-passwordReset');
});

test('accessibility: empty screens of a new resident with a long name', async ({ createDevice }) => {
  const device = await createDevice(await createResident('Maria', { displayName: LONG_NAME, emailConfirmedAt: null }));
  await auditScreens(device, 'empty', {
    ...RESIDENT_SCREEN_PATHS,
    rules: ['Challenge', 'New post'],
    confirmEmail: ['More', 'Account', 'Confirm your e-mail']
  });
});

test('accessibility: the crisis notice', async ({ createDevice }) => {
  const device = await createDevice(await createResident());
  await device.openScreen('Checkup', 'Depression');
  await answerCheckup(device, [0, 1, 1, 0, 0, 0, 0, 0, 1]);
  await auditScreen(device, 'result-crisis');
});

test('accessibility: lock screens', async ({ createDevice }) => {
  const device = await createDevice(await createResident());
  await enableLock(device, '2580');
  await auditScreen(device, 'lock-settings');
  await device.launchApp();
  await device.expectText('Ondol is locked');
  await auditScreen(device, 'lock-pin');
  await device.tapButtons('Forgot your PIN?');
  await auditScreen(device, 'lock-reset');
});

test('accessibility: populated screens of a case member', async ({ createDevice }) => {
  const { member } = await makeSampleCenter();
  const device = await createDevice(member);
  await device.expectText('Latest checkup');
  await auditScreens(device, 'member', { ...RESIDENT_SCREEN_PATHS, ...MEMBER_SCREEN_PATHS });
});

test('accessibility: Korean screens', async ({ createDevice }) => {
  const { member } = await makeSampleCenter();
  const device = await createDevice(member);
  await device.openScreen('More', 'Account');
  await device.selectRadio('한국어');
  await auditScreens(device, 'korean', {
    home: [ko.tabs.Home],
    help: [ko.tabs.Home, ko.help.title],
    result: [ko.tabs.Home, ko.home.latestCheckup],
    diary: [ko.tabs.Diary],
    lookingBack: [ko.tabs.Diary, ko.lookingBack.title],
    question: [ko.tabs.Checkup, '우울'],
    challenge: [ko.tabs.Challenge],
    counseling: [ko.tabs.More, ko.places.Counseling.title],
    medications: [ko.tabs.More, ko.places.Medications.title],
    doseHistory: [ko.tabs.More, ko.places.Medications.title, ko.medications.history],
    summary: [ko.tabs.More, ko.places.Summary.title]
  });
});

test('accessibility: read-only screens of a former member', async ({ createDevice }) => {
  const { former } = await makeSampleCenter();
  await auditScreens(await createDevice(former), 'former', {
    home: ['Home'],
    chat: ['More', 'Counseling', 'Past chat'],
    medications: ['More', 'Medications']
  });
});

test('accessibility: populated staff screens', async ({ createDevice }) => {
  const { counselor, member } = await makeSampleCenter();
  await users.doc(counselor.id).update({ manager: true });
  await users.doc(member.id).update({ shareResults: true });
  await threads.doc(member.id).update({ sharesResults: true });
  await deletionRequests.add({ displayName: LONG_NAME, email: LONG_EMAIL, dueAt: Date.now() + 6 * DAY, progress: 0 });
  await auditScreens(await createDevice(counselor), 'staff', {
    ...STAFF_SCREEN_PATHS,
    thread: ['Staff', 'Inbox', 'Tae-ho'],
    sharedResults: ['Staff', 'Inbox', 'Mina', 'Options', 'Shared results'],
    memberMenu: ['Staff', 'Member lookup', 'Ji-woo'],
    issueEditor: ['Staff', 'Periodical editor', 'Awake']
  });
});

test('accessibility: empty staff screens', async ({ createDevice }) => {
  await auditScreens(await createDevice(await createManager()), 'staffEmpty', STAFF_SCREEN_PATHS);
});

test('accessibility: a failed request', async ({ createDevice }) => {
  const device = await createDevice(await createManager());
  device.allowFailedRequest(/findMembers/);
  await device.context.route('**/findMembers', (route) => route.abort());
  await device.openScreen('Staff', 'Member lookup');
  await device.expectText('This didn’t load');
  await auditScreen(device, 'failed-members');
});

test('accessibility: offline screens', async ({ createDevice }) => {
  const device = await createDevice(await createManager());
  await device.disconnectNetwork();
  await device.launchApp();
  await auditScreens(device, 'offline', { ...STAFF_SCREEN_PATHS, ...REMOTE_SCREEN_PATHS });
});

test('accessibility: signing in again after the Auth session is lost', async ({ createDevice }) => {
  const device = await createDevice(await createResident());
  await device.page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) if (key.startsWith('firebase:authUser')) localStorage.removeItem(key);
  });
  await device.launchApp();
  await device.expectText('Sign in again');
  await auditScreens(device, 'sessionLost', { home: ['Home'], reconnect: ['Home', 'Sign in again'] });
});

test('accessibility: a storage failure at launch', async ({ createDevice }) => {
  const device = await createDevice();
  await device.page.evaluate(() => localStorage.setItem('keyStore/owner', 'invalid JSON'));
  await device.launchApp();
  await device.expectText('Ondol ran into a problem');
  await auditScreen(device, 'failed-storage');
});
