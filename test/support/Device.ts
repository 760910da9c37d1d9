import { join } from 'node:path';

import { type BrowserContext, expect, type Page } from '@playwright/test';

import { HOST, ports } from '@/dev/project';

const APP_URL = `http://${HOST}:${ports.app}`;
const BACK_BUTTON_NAME = /^(Go back|뒤로 가기)$/;
const EXPORT_DIRECTORY = join(__dirname, '../../dev/dist');

const serveFromDisk = (route) => {
  const { pathname } = new URL(route.request().url());
  return route.fulfill({ path: join(EXPORT_DIRECTORY, pathname === '/' ? 'index.html' : pathname) });
};

/** Matches an accessible name that equals `label`, or starts with it as a row's name starts with its title. */
const buildNamePattern = (label: string) => new RegExp(`^${label.replace(/[.*+?()[\]]/g, '\\$&')}($|[ :])`, 'i');

/** Page object for one simulated phone: a browser context with its own storage, queried by role and label. */
export class Device {
  readonly page: Page;
  readonly context: BrowserContext;
  private readonly errors: string[] = [];
  private readonly allowedErrorPatterns: RegExp[] = [];

  constructor(page: Page) {
    this.page = page;
    this.context = page.context();
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') this.errors.push(`${message.text()} ${message.location().url}`);
    });
    this.context.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== HOST) this.errors.push(`External request: ${request.url()}`);
    });
  }

  getUnexpectedErrors() {
    return [...new Set(this.errors)].filter(
      (error) => !this.allowedErrorPatterns.some((pattern) => pattern.test(error))
    );
  }

  /** Chromium logs every failed request as a console error. A test that causes one declares its status or URL here. */
  allowFailedRequest(pattern: RegExp) {
    this.allowedErrorPatterns.push(new RegExp(`^Failed to load resource.*${pattern.source}`));
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  getSwitch(name) {
    return this.page.getByRole('switch', { name });
  }

  getModal() {
    return this.page.locator('[aria-modal=true]').last();
  }

  async expectText(text, timeout?) {
    await expect(this.getText(text).first()).toBeVisible({ timeout });
  }

  async expectNoText(text) {
    await expect(this.getText(text)).toHaveCount(0);
  }

  /** Taps each button in order. While a modal is open, only its buttons match. */
  async tapButtons(...names: (string | RegExp)[]) {
    for (const name of names) {
      const scope = (await this.getModal().isVisible()) ? this.getModal() : this.page;
      const pattern = typeof name === 'string' ? buildNamePattern(name) : name;
      await scope.getByRole('button', { name: pattern }).first().click();
    }
  }

  async selectRadio(name) {
    await this.getByRole('radio', name).click();
  }

  async fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel)) await this.getField(label).fill(value);
  }

  async navigateBack() {
    await this.tapButtons(BACK_BUTTON_NAME);
  }

  /** Pops to the tab navigator, selects `tabName`, then taps `buttonNames` in order. */
  async openScreen(tabName, ...buttonNames) {
    while (await this.getButton(BACK_BUTTON_NAME).isVisible()) await this.navigateBack();
    await this.page.getByRole('tab', { name: tabName }).click();
    await this.tapButtons(...buttonNames);
  }

  /** Cold start: discards in-memory state and keeps storage. */
  async launchApp() {
    await this.page.goto(APP_URL);
  }

  async killApp() {
    await this.page.goto('about:blank');
  }

  async disconnectNetwork() {
    this.allowFailedRequest(/ERR_INTERNET_DISCONNECTED/);
    // An installed app loads its bundle and assets without a network.
    await this.context.route(`${APP_URL}/**`, serveFromDisk);
    await this.context.setOffline(true);
  }

  async connectNetwork() {
    await this.context.setOffline(false);
    await this.context.unroute(`${APP_URL}/**`, serveFromDisk);
  }

  async backgroundAndResumeApp() {
    for (const state of ['hidden', 'visible'])
      await this.page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, state);
  }

  getScheduledNotifications() {
    return this.page.evaluate(() => JSON.parse(localStorage.getItem('system/notifications') ?? '[]'));
  }

  async setNotificationPermission(permission) {
    await this.page.evaluate((value) => localStorage.setItem('system/permission', value), permission);
  }
}
