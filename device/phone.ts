import AsyncStorage from '@react-native-async-storage/async-storage';
import { selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import type { DeviceServices } from '@/types/services';

import { cipher } from './cipher';
import { dial } from './dialer';
import { biometrics, coverPreview } from './guarding';
import { keyStore } from './keyStore';
import { createNotifier } from './notifier';
import { PellEditor } from './PellEditor';
import { pickPicture } from './pictures';
import { sharing } from './sharing';
import { phoneLanguage, watchForeground, watchNetwork } from './surroundings';

export const phoneServices: DeviceServices = {
  ...sharing,
  storage: AsyncStorage,
  notifier: createNotifier(),
  RichEditor: PellEditor,
  pulse: () => void selectionAsync(),
  moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  biometrics,
  cipher,
  coverPreview,
  dial,
  keyStore,
  phoneLanguage,
  pickPicture,
  watchForeground,
  watchNetwork
};
