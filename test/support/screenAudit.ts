import { expect } from '@playwright/test';
import { source as axeSource } from 'axe-core';

import type { Device } from './Device';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// A toast that fades out during an audit would be measured at partial opacity.
const TOAST_TEXT = /^(One moment…|The PIN is set\.)$/;

// `default` is last, so that the test continues at the default size.
const DISPLAY_MODES = {
  small: { width: 320, height: 568, fontSize: '100%' },
  largeText: { width: 390, height: 844, fontSize: '200%' },
  default: { width: 390, height: 844, fontSize: '100%' }
};

/** Runs in the page. Radio groups are excluded because filters scroll horizontally. */
const findOverflowingText = () =>
  [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }) && !element.closest('[role=radiogroup]'))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    })
    .map((element) => element.textContent);

const findAxeViolations = async ({ page }: Device) => {
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axeSource);
  return page.evaluate(async (values) => {
    const { violations } = await window.axe.run({ runOnly: { type: 'tag', values }, resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  }, WCAG_TAGS);
};

/** Asserts no axe violations and no horizontal overflow. Saves screenshots if SCREENSHOT_DIRECTORY is set. */
export const auditScreen = async (device: Device, screenName: string) => {
  const { page } = device;
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await device.expectNoText(TOAST_TEXT);
  await page.waitForFunction(() => document.getAnimations().every(({ playState }) => playState !== 'running'));
  // react-native-web assigns a modal its role only after the opening animation has ended.
  await expect(page.locator('[aria-modal=true]:not([role=dialog])')).toHaveCount(0);
  expect.soft(await findAxeViolations(device), `axe violations on ${screenName}`).toEqual([]);

  for (const [modeName, { fontSize, ...viewport }] of Object.entries(DISPLAY_MODES)) {
    await page.setViewportSize(viewport);
    await page.evaluate((value) => document.documentElement.style.setProperty('font-size', value), fontSize);
    expect.soft(await page.evaluate(findOverflowingText), `overflow on ${screenName} (${modeName})`).toEqual([]);
    if (process.env.SCREENSHOT_DIRECTORY)
      await page.screenshot({ path: `${process.env.SCREENSHOT_DIRECTORY}/${modeName}/${screenName}.png` });
  }
};

/** Opens and audits each screen in `pathsByName`. See screenPaths.ts for the format. */
export const auditScreens = async (device: Device, namePrefix: string, pathsByName) => {
  for (const [screenName, path] of Object.entries(pathsByName)) {
    await device.openScreen(...path);
    await auditScreen(device, `${namePrefix}-${screenName}`);
    if (await device.getModal().isVisible()) await device.tapButtons(/^(Cancel|Close)$/);
  }
};
