import { addEventListener, configure } from '@react-native-community/netinfo';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { Services } from '@/types/services';

export const watchNetwork: Services['watchNetwork'] = (listener) => {
  // Left on, the reachability check calls a third party's server every minute.
  configure({ reachabilityShouldRun: () => false });
  return addEventListener(({ isConnected }) => listener(isConnected !== false));
};

/** iOS is `inactive` during a system prompt such as Face ID. That is not leaving the app. */
export const watchForeground: Services['watchForeground'] = (listener) => {
  const subscription = AppState.addEventListener(
    'change',
    (state) => state !== 'inactive' && listener(state === 'active')
  );
  return () => subscription.remove();
};

export const phoneLanguage = getLocales()[0].languageCode;
