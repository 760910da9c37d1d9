import AsyncStorage from '@react-native-async-storage/async-storage';

import { createBackend } from '@/api/backend';
import { phonePersistence } from '@/api/phonePersistence';
import { launch } from '@/app/launch';
import { readBuildSettings } from '@/constants/buildSettings';
import { phoneServices } from '@/device/phone';

const { firebase, center } = readBuildSettings();

launch({ ...phoneServices, backend: createBackend(firebase, phonePersistence(AsyncStorage)), builtInCenter: center });
