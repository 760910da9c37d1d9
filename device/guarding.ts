import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Services } from '@/types/services';

export const biometrics: Services['biometrics'] = {
  available: async () => (await hasHardwareAsync()) && isEnrolledAsync(),
  // No falling back on the phone's own passcode, which family may know.
  confirm: async (promptMessage, cancelLabel) =>
    (await authenticateAsync({ promptMessage, cancelLabel, disableDeviceFallback: true, fallbackLabel: '' })).success
};

/** Android hides the preview only together with screenshots. */
export const coverPreview: Services['coverPreview'] = () => {
  const ios = Platform.OS === 'ios';
  void (ios ? ScreenCapture.enableAppSwitcherProtectionAsync(1) : ScreenCapture.preventScreenCaptureAsync());
  return () => void (ios ? ScreenCapture.disableAppSwitcherProtectionAsync() : ScreenCapture.allowScreenCaptureAsync());
};
