import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';

declare module 'firebase/auth' {
  /** In the package's React Native build, but missing from the types that it publishes. */
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export const phonePersistence = (storage: ReactNativeAsyncStorage): Persistence => getReactNativePersistence(storage);
