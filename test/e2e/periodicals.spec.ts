import { join } from 'node:path';

import { expect } from '@playwright/test';

import { makeIssue } from '@/dev/sample/making';

import { test } from '../support/browserTest';
import { waitForStorageKey } from '../support/deviceStorage';
import { createCounselor, createResident } from '../support/users';

const IMAGE_PATH = join(__dirname, '../../assets/icon.png');
const IMAGE_WIDTH = 1024;

const startIssue = async (device) => {
  await device.openScreen('Staff', 'Periodical editor', 'New issue');
  await device.fillFields({ Title: 'Winter light', Text: '## Mornings\n\nOpen the curtains.' });
};

const pickImage = async (device, file) => {
  const chooserEvent = device.page.waitForEvent('filechooser');
  await device.tapButtons('Add a picture');
  const chooser = await chooserEvent;
  await chooser.setFiles(file);
};

const expectIssueWithImage = async (device) => {
  await device.openScreen('More', 'Periodicals', /Winter light/);
  await device.expectText('Open the curtains.');
  await expect(device.page.getByAltText('A low sun')).toHaveJSProperty('naturalWidth', IMAGE_WIDTH);
};

test('a resident reads a published issue with its image, online and then offline', async ({ createDevice }) => {
  const staffDevice = await createDevice(await createCounselor());
  await startIssue(staffDevice);
  await pickImage(staffDevice, IMAGE_PATH);
  await staffDevice.fillFields({ 'Describe it for people who can’t see it': 'A low sun' });
  await staffDevice.tapButtons('Use this picture');
  await expect(staffDevice.getField('Text')).toHaveValue(/A low sun/);
  await staffDevice.tapButtons('Publish');

  const readerDevice = await createDevice(await createResident());
  await expectIssueWithImage(readerDevice);

  await waitForStorageKey(readerDevice, 'issueImage');
  await readerDevice.disconnectNetwork();
  await readerDevice.launchApp();
  await expectIssueWithImage(readerDevice);
  await readerDevice.expectText(/^Offline/);
});

test('an invalid image file shows an error and keeps the draft', async ({ createDevice }) => {
  const device = await createDevice(await createCounselor());
  await startIssue(device);
  await pickImage(device, { name: 'invalid.png', mimeType: 'image/png', buffer: Buffer.from('not an image') });
  await device.expectText(/can’t be used as a picture/);
  await expect(device.getField('Text')).toHaveValue(/Open the curtains/);
});

test('the preview renders Markdown', async ({ createDevice }) => {
  const device = await createDevice(await createCounselor());
  await startIssue(device);
  await device.selectRadio('Preview');
  await device.expectText('Mornings');
});

test('an external image in the body is replaced by its alt text', async ({ createDevice }) => {
  await makeIssue({
    title: 'Winter light',
    issueDate: '2027-01-01',
    body: '![External](https://images.invalid/a.png)'
  });
  const device = await createDevice(await createResident());
  await device.openScreen('More', 'Periodicals', /Winter light/);
  await device.expectText('External');
  await expect(device.page.locator('img')).toHaveCount(0);
});

test('unpublishing removes an issue from a resident’s open list', async ({ createDevice }) => {
  await makeIssue({ title: 'Winter light', issueDate: '2027-01-01', body: 'Text' });
  const readerDevice = await createDevice(await createResident());
  await readerDevice.openScreen('More', 'Periodicals');
  await readerDevice.expectText('Winter light');

  const staffDevice = await createDevice(await createCounselor());
  await staffDevice.openScreen('Staff', 'Periodical editor', 'Winter light', 'Unpublish');
  await readerDevice.expectText('No issues yet');
});
