import { enableScreens } from 'react-native-screens';

import { cipher } from '@/device/cipher';
import { pickPicture } from '@/device/pictures';
import { phoneLanguage, watchForeground } from '@/device/surroundings';
import { dialable } from '@/domain/fields';
import type { DeviceServices } from '@/types/services';

import { showBanner } from './banner';
import { BrowserEditor } from './BrowserEditor';
import { sharing } from './files';
import { notifier } from './notifier';
import { keyStore, storage } from './storage';

// As on a phone, a tab that isn't showing is then out of the page and not merely behind it.
enableScreens();

const watchNetwork: DeviceServices['watchNetwork'] = (listener) => {
  const listening = new AbortController();
  for (const event of ['online', 'offline']) addEventListener(event, () => listener(navigator.onLine), listening);
  listener(navigator.onLine);
  return () => listening.abort();
};

/** The real services where they work in a browser, and stand-ins for what only a phone has. */
export const browserServices: DeviceServices = {
  ...sharing,
  cipher,
  keyStore,
  notifier,
  phoneLanguage,
  pickPicture,
  storage,
  watchForeground,
  watchNetwork,
  RichEditor: BrowserEditor,
  dial: (phone) => Promise.resolve(showBanner('Dialer', `tel:${dialable(phone)}`)),
  moveFocus: (view) => view.focus(),
  pulse: () => {},
  biometrics: { available: () => Promise.resolve(false), confirm: () => Promise.resolve(false) },
  coverPreview: () => () => {}
};
