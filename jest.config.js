// A zone with daylight saving time that differs from the sample center's Asia/Seoul.
process.env.TZ = 'America/New_York';

const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'firebase',
  '@firebase',
  'sonner-native',
  'color',
  'react-error-boundary',
  'nativewind'
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES.join('|')})`]
};

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/nativeModules.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  ...sharedOptions
});

module.exports = {
  // The first render of a screen includes transforming its modules.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/{constants,domain,functions,locales,utils,test/app}/**/*.test.ts'],
      ...sharedOptions
    },
    createPlatformProject('android'),
    createPlatformProject('ios')
  ]
};
