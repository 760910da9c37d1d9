import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

import { project } from '@/dev/project';

import { test } from '../support/browserTest';
import { clearEmulators } from '../support/emulators';
import { pickDate, sendMessage, signUp } from '../support/flows';
import { readLatestCode } from '../support/serverState';

const runSetupCommand = async (managerEmail) => {
  const args = ['--project', project.projectId, '--settings', 'dev/sample/center.json', '--manager', managerEmail];
  const { stdout } = await promisify(execFile)('npm', ['run', '--silent', 'center:setup', '--', ...args]);
  return stdout;
};

const signUpAndConfirm = async (device, name) => {
  const email = `${name.toLowerCase()}@example.com`;
  await signUp(device, name, email);
  await device.openScreen('More', 'Account', 'Confirm your e-mail', 'Send a code');
  await device.expectText('Please check your mail.');
  await device.fillFields({ 'Six-digit code': readLatestCode(email) });
  await device.tapButtons('Confirm');
  await device.expectText('E-mail confirmed.');
};

test('going live: an empty project becomes a working center', async ({ createDevice }) => {
  await clearEmulators();
  const managerDevice = await createDevice();
  const counselorDevice = await createDevice();
  const residentDevice = await createDevice(undefined, { startTime: '2027-01-06T11:00+09:00' });

  await test.step('three users sign up', async () => {
    await signUpAndConfirm(managerDevice, 'Seoyeon');
    await signUpAndConfirm(counselorDevice, 'Jiwoo');
    await signUpAndConfirm(residentDevice, 'Mina');
  });

  await test.step('the setup command appoints the first manager', async () => {
    expect(await runSetupCommand(' Seoyeon@Example.com')).toContain('seoyeon@example.com is now a manager.');
    await managerDevice.expectText('Manager');
  });

  await test.step('a new holiday and phone number reach the resident', async () => {
    await residentDevice.openScreen('More', 'Counseling');
    await residentDevice.expectText('Open');
    await managerDevice.openScreen('Staff', 'Center settings');
    await managerDevice.fillFields({ 'Center number': ' (02) ０００–0123 ' });
    await pickDate(managerDevice, 'Holidays', '2027-01-06');
    await managerDevice.tapButtons('Save');
    await residentDevice.expectText('Closed');
    await residentDevice.tapButtons('Call (02) 000-0123');
    await residentDevice.expectText('tel:020000123');
    await residentDevice.tapButtons('Dismiss');
  });

  await test.step('a new counselor completes a call-back', async () => {
    await managerDevice.openScreen('Staff', 'Team', 'Add a counselor', 'Jiwoo', 'Make a counselor', 'Make a counselor');
    await residentDevice.tapButtons('Ask for a call');
    await residentDevice.fillFields({ 'Your phone number': '010 0000 0142' });
    await residentDevice.tapButtons('Send request');
    await residentDevice.expectText('Requested');
    await counselorDevice.openScreen('Staff', 'Call-backs 1');
    await counselorDevice.expectText('No voicemail');
    await counselorDevice.tapButtons('We spoke');
    await residentDevice.expectText('Called');
  });

  await test.step('the counselor grants a case and receives a message', async () => {
    await counselorDevice.openScreen('Staff', 'Member lookup', 'Mina', 'Make a case member', 'Jiwoo');
    await residentDevice.navigateBack();
    await residentDevice.getSwitch('Share checkup results').click();
    await expect(residentDevice.getSwitch('Share checkup results')).toBeChecked();
    await residentDevice.tapButtons('Chat');
    await sendMessage(residentDevice, 'Is Tuesday still good?');
    await counselorDevice.openScreen('Staff', 'Inbox');
    await counselorDevice.expectText('Is Tuesday still good?');
  });

  await test.step('a handover moves the thread and resets result sharing', async () => {
    await managerDevice.openScreen('Staff', 'Team', 'Jiwoo', 'Hand over', 'Seoyeon', 'Hand over');
    await counselorDevice.expectText('No members yet');
    await residentDevice.expectText('Seoyeon');
    await residentDevice.navigateBack();
    await expect(residentDevice.getSwitch('Share checkup results')).not.toBeChecked();
    await managerDevice.openScreen('Staff', 'Inbox 1');
    await managerDevice.expectText('Is Tuesday still good?');
  });

  await test.step('the removed counselor loses the staff area', async () => {
    await managerDevice.openScreen('Staff', 'Team', 'Jiwoo', 'Remove from staff', 'Remove from staff');
    await counselorDevice.expectText('Hello, Jiwoo');
    await expect(counselorDevice.getByRole('tab', 'Staff')).toHaveCount(0);
  });

  await test.step('the audit log lists the staff actions', async () => {
    await managerDevice.openScreen('Staff', 'Audit log');
    for (const action of [
      'Removed a counselor',
      'Gave a caseload',
      'Opened a case',
      'Completed a call-back',
      'Changed the settings'
    ])
      await managerDevice.expectText(action);
  });
});
