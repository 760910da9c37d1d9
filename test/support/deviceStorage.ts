import { expect } from '@playwright/test';

import type { Device } from './Device';

/** Applies `writes` to the IndexedDB store behind dev/browser/storage.ts, then returns all its raw entries. */
const runStorageTransaction = ({ page }: Device, writes): Promise<Record<string, string>> =>
  page.evaluate(async (entries) => {
    const openRequest = indexedDB.open('keyval-store');
    await new Promise((resolve) => (openRequest.onsuccess = resolve));
    const transaction = openRequest.result.transaction('keyval', 'readwrite');
    const store = transaction.objectStore('keyval');
    for (const [key, value] of entries) store.put(value, key);
    const keysRequest = store.getAllKeys();
    const valuesRequest = store.getAll();
    await new Promise((resolve) => (transaction.oncomplete = resolve));
    return Object.fromEntries(keysRequest.result.map((key, index) => [key, valuesRequest.result[index]]));
  }, Object.entries(writes));

export const readStorage = (device: Device) => runStorageTransaction(device, {});
export const writeStorageValue = (device: Device, key, value) => runStorageTransaction(device, { [key]: value });

export const findStorageKeys = async (device: Device, substring) =>
  Object.keys(await readStorage(device)).filter((key) => key.includes(substring));

export const waitForStorageKey = (device: Device, substring) =>
  expect.poll(() => findStorageKeys(device, substring)).not.toEqual([]);

/** Returns the record store, key store and Auth persistence as one string, for substring assertions. */
export const dumpAllStorage = async (device: Device) =>
  JSON.stringify([await readStorage(device), await device.page.evaluate(() => ({ ...localStorage }))]);
