import { expect } from '@playwright/test';

import { ports } from '@/dev/project';

import { test } from '../support/browserTest';
import { waitForStorageKey } from '../support/deviceStorage';
import { signIn, writeEntry } from '../support/flows';
import { createResident } from '../support/users';

test('check 1: Continue is disabled until the disclaimer is ticked, then Home opens with an empty diary', async ({
  createDevice
}) => {
  const device = await createDevice();
  await device.tapButtons('Create an account');
  await device.fillFields({ Name: ' Mina ', 'E-mail': 'mina@example.com', Password: 'a long secret' });
  await device.getByRole('checkbox', 'I accept the privacy notice').click();
  await expect(device.getButton('Continue')).toBeDisabled();

  await device.getByRole('checkbox', 'I accept the disclaimer').click();
  await device.tapButtons('Continue');
  await device.expectText('Hello, Mina', 30_000);
  await device.expectText('Write your first entry.');
});

test('reading the privacy notice keeps the sign-up form values', async ({ createDevice }) => {
  const device = await createDevice();
  await device.tapButtons('Create an account');
  await device.fillFields({ Name: 'Mina' });
  await device.tapButtons('Read the privacy notice');
  await device.expectText(/not end to end/);
  await device.navigateBack();
  await expect(device.getField('Name')).toHaveValue('Mina');
});

test('a wrong password shows an inline error', async ({ createDevice }) => {
  const { email } = await createResident();
  const device = await createDevice();
  device.allowFailedRequest(/400.*signInWithPassword/);
  await device.tapButtons('I have an account');
  await device.fillFields({ 'E-mail': email, Password: 'wrong password' });
  await device.tapButtons('Sign in');
  await device.expectText('That e-mail and password don’t match.');
});

test('sign-in ignores whitespace and letter case in the address', async ({ createDevice }) => {
  await createResident('Me');
  const device = await createDevice();
  await signIn(device, { email: ' Me@Example.com ' });
  await device.expectText('Hello, Me');
});

test('Get help now works without an account or a network', async ({ createDevice }) => {
  const device = await createDevice(undefined, { startTime: '2027-01-08T18:00+09:00' });
  await device.disconnectNetwork();
  await device.launchApp();
  await device.tapButtons('Get help now');
  await device.expectText('Opens Mon, Jan 11 at 09:00');
  await device.expectText('Call 109');
  await device.expectText('Call 119');
  await device.tapButtons('Call 02-000-0199');
  await device.expectText('tel:020000199');
});

test('a signed-in user can launch while every request hangs', async ({ createDevice }) => {
  const device = await createDevice(await createResident());
  await writeEntry(device, 'Good', 'Stored locally');
  const isBackendUrl = ({ port }) => Number(port) !== ports.app;
  await device.context.route(isBackendUrl, () => {});
  await device.launchApp();
  await device.openScreen('Diary');
  await device.expectText('Stored locally');
});

test('the language defaults to the device locale', async ({ createDevice }) => {
  const device = await createDevice(undefined, { locale: 'ko-KR' });
  await device.expectText('계정 만들기');
});

test('a selected language persists across launches', async ({ createDevice }) => {
  const device = await createDevice(undefined, { locale: 'ko-KR' });
  await device.selectRadio('English');
  await waitForStorageKey(device, 'language');
  await device.launchApp();
  await device.expectText('Create an account');
});

test('selecting Korean in Account also translates dates and checkups', async ({ createDevice }) => {
  const device = await createDevice(await createResident(), { startTime: '2027-01-08T10:00+09:00' });
  await device.openScreen('More', 'Account');
  await device.selectRadio('한국어');
  await device.tapButtons('뒤로 가기');
  await device.openScreen('홈');
  await device.expectText('1월 8일 금요일');
  await device.openScreen('자가검진', '우울');
  await device.expectText('평소 즐기던 일에도 마음이 움직이지 않았어요.');
});
