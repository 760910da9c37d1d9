import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { phonePersistence } from '@/api/phonePersistence';
import { launch } from '@/app/launch';

import { emulatedBackend } from './emulatedBackend';
import { HOST } from './project';
import builtInCenter from './sample/center.json';

/* eslint-disable @typescript-eslint/no-require-imports -- each set of services would crash the other platform on import */
if (Platform.OS === 'web') {
  const { browserServices } = require('./browser/services') as typeof import('./browser/services');
  launch({ ...browserServices, builtInCenter, backend: emulatedBackend(HOST, browserLocalPersistence) });
} else {
  const { phoneServices } = require('@/device/phone') as typeof import('@/device/phone');
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? HOST;
  launch({ ...phoneServices, builtInCenter, backend: emulatedBackend(host, phonePersistence(AsyncStorage)) });
}
