import { type BrowserContextOptions, expect, test as baseTest } from '@playwright/test';

import { Device } from './Device';
import { resetCenter } from './emulators';
import { signIn } from './flows';

type DeviceOptions = BrowserContextOptions & {
  /** Initial value of the device clock, which then runs normally. */
  startTime?: string | number;
  notificationPermission?: 'granted' | 'denied';
};

type Fixtures = {
  /** Launches the app on a new device, and signs `user` in if given. */
  createDevice: (user?, options?: DeviceOptions) => Promise<Device>;
};

export const test = baseTest.extend<Fixtures>({
  createDevice: async ({ browser }, provideFixture) => {
    await resetCenter();
    const devices: Device[] = [];

    await provideFixture(async (user, { startTime, notificationPermission, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      const device = new Device(await context.newPage());
      devices.push(device);
      if (startTime) await context.clock.install({ time: startTime });
      await device.launchApp();
      if (notificationPermission) await device.setNotificationPermission(notificationPermission);
      if (user) await signIn(device, user);
      return device;
    });

    const errors = devices.flatMap((device) => device.getUnexpectedErrors());
    await Promise.all(devices.map(({ context }) => context.close()));
    expect(errors, 'console errors and external requests').toEqual([]);
  }
});
