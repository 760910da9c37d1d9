import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

import { readBuildSettings } from './constants/buildSettings';
import { colors } from './constants/tokens';

// Stops the build, naming what is missing, before an app without crisis numbers can exist.
readBuildSettings();

const appId = process.env.APP_ID || 'app.ondol';

const config: ExpoConfig = {
  name: 'Ondol',
  slug: 'ondol',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    // Requires TLS for every host outside the local network, where a debug build loads its bundle.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } }
  },
  android: {
    package: appId,
    // A restored backup could not be read anyway: its key never leaves the phone that made it.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: colors.page },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Declared by dependencies for screenshot detection and debug overlays, which the app does not use.
    blockedPermissions: ['android.permission.READ_MEDIA_IMAGES', 'android.permission.SYSTEM_ALERT_WINDOW']
  },
  plugins: [
    'expo-font',
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: ['en', 'ko'] }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: colors.page }],
    ['expo-notifications', { icon: './assets/notification.png', color: colors.warm }],
    ['expo-local-authentication', { faceIDPermission: 'Ondol uses Face ID to unlock the app.' }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Ondol uses the pictures you choose for a periodical.',
        cameraPermission: false,
        microphonePermission: false
      }
    ]
  ]
};

// Android caps AsyncStorage at 6 MB, which a few years of diary would fill.
export default withGradleProperties(config, (gradle) => {
  const key = 'AsyncStorage_db_size_in_MB';
  const others = gradle.modResults.filter((line) => line.type !== 'property' || line.key !== key);
  return { ...gradle, modResults: [...others, { type: 'property', key, value: '512' }] };
});
