import { object, string } from 'yup';

import { centerSchema, usualHours } from '../domain/center';
import { parseOrExplain } from '../domain/parse';

const setting = () => string().trim().required();

const schema = object({
  EXPO_PUBLIC_FIREBASE_API_KEY: setting(),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: setting(),
  // The SDK would also take a URL here. A region's name keeps every call on its HTTPS endpoint.
  EXPO_PUBLIC_FIREBASE_REGION: setting().matches(/^[a-z]+-[a-z]+\d+$/, { excludeEmptyString: true }),
  EXPO_PUBLIC_CENTER_NAME: centerSchema.fields.name,
  EXPO_PUBLIC_CENTER_PHONE: centerSchema.fields.phone,
  EXPO_PUBLIC_CRISIS_PHONE: centerSchema.fields.crisisPhone,
  EXPO_PUBLIC_EMERGENCY_PHONE: centerSchema.fields.emergencyPhone,
  EXPO_PUBLIC_CENTER_TIMEZONE: centerSchema.fields.timezone
});

/** What a phone build is given through the environment. Throws an error that names each missing setting. */
export const readBuildSettings = () => {
  // Expo inlines a variable only where it is spelled out in full.
  const env = parseOrExplain('The build settings (see .env.example)', schema, {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_REGION: process.env.EXPO_PUBLIC_FIREBASE_REGION,
    EXPO_PUBLIC_CENTER_NAME: process.env.EXPO_PUBLIC_CENTER_NAME,
    EXPO_PUBLIC_CENTER_PHONE: process.env.EXPO_PUBLIC_CENTER_PHONE,
    EXPO_PUBLIC_CRISIS_PHONE: process.env.EXPO_PUBLIC_CRISIS_PHONE,
    EXPO_PUBLIC_EMERGENCY_PHONE: process.env.EXPO_PUBLIC_EMERGENCY_PHONE,
    EXPO_PUBLIC_CENTER_TIMEZONE: process.env.EXPO_PUBLIC_CENTER_TIMEZONE
  });

  return {
    firebase: {
      apiKey: env.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      region: env.EXPO_PUBLIC_FIREBASE_REGION
    },
    center: centerSchema.validateSync({
      ...usualHours,
      name: env.EXPO_PUBLIC_CENTER_NAME,
      phone: env.EXPO_PUBLIC_CENTER_PHONE,
      crisisPhone: env.EXPO_PUBLIC_CRISIS_PHONE,
      emergencyPhone: env.EXPO_PUBLIC_EMERGENCY_PHONE,
      timezone: env.EXPO_PUBLIC_CENTER_TIMEZONE
    })
  };
};
