import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import dayjs from 'dayjs';

import { PASSWORD } from '@/dev/sample/making';

import type { Device } from './Device';

// Covers a cold start of the sign-in callables.
const SIGN_IN_TIMEOUT_MS = 30_000;

const waitForTabBar = ({ page }: Device) => page.getByRole('tablist').waitFor({ timeout: SIGN_IN_TIMEOUT_MS });

export const signIn = async (device: Device, { email }, password = PASSWORD) => {
  await device.tapButtons('I have an account');
  await device.fillFields({ 'E-mail': email, Password: password });
  await device.tapButtons('Sign in');
  await waitForTabBar(device);
};

export const signUp = async (device: Device, name, email) => {
  await device.tapButtons('Create an account');
  await device.fillFields({ Name: name, 'E-mail': email, Password: PASSWORD });
  await device.getByRole('checkbox', 'I accept the disclaimer').click();
  await device.getByRole('checkbox', 'I accept the privacy notice').click();
  await device.tapButtons('Continue');
  await waitForTabBar(device);
};

export const answerCheckup = async (device: Device, optionIndexes: number[]) => {
  for (const optionIndex of optionIndexes) {
    await device.page.getByRole('radio').nth(optionIndex).click();
    await device.tapButtons(/^(Next|Submit)$/);
  }
  await device.expectText('Retake');
};

export const writeEntry = async (device: Device, mood, text) => {
  await device.openScreen('Diary', 'New entry');
  await device.selectRadio(mood);
  await device.fillFields({ 'Your words': text });
  await device.tapButtons('Save');
  await expect(device.getButton('Save')).toBeHidden();
};

export const sendMessage = async (device: Device, text) => {
  await device.fillFields({ Message: text });
  await device.tapButtons('Send');
  await expect(device.getField('Message')).toHaveValue('');
};

export const pickTime = async (device: Device, fieldLabel, time) => {
  await device.tapButtons(fieldLabel);
  for (const [inputIndex, digits] of time.split(':').entries()) {
    const input = device.getModal().getByRole('textbox').nth(inputIndex);
    // The input reformats its value on focus, which would discard the selection that `fill` makes.
    await input.click();
    await input.fill(digits);
  }
  await device.tapButtons('Choose');
};

export const pickDate = async (device: Device, fieldLabel, date) => {
  await device.tapButtons(fieldLabel, 'Type in date');
  await device.getModal().getByRole('textbox').fill(dayjs(date).format('MM/DD/YYYY'));
  await device.tapButtons('Choose');
};

/** Taps a button that opens the share sheet, and returns the shared file's text. */
export const readSharedFile = async (device: Device, buttonName) => {
  const downloadEvent = device.page.waitForEvent('download');
  await device.tapButtons(buttonName);
  const download = await downloadEvent;
  return readFile(await download.path(), 'utf8');
};

export const enableLock = async (device: Device, pin) => {
  await device.openScreen('More', 'Account', 'App lock');
  await device.getSwitch('Lock with a PIN').click();
  await device.fillFields({ 'Choose a four-digit PIN': pin, 'Enter it once more': pin });
  await device.expectText('Change the PIN');
};
