module.exports = {
  rootDir: '..',
  testMatch: ['<rootDir>/test/{rules,functions}/**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.ts$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }] },
  // Covers cold starts of the functions that a test invokes.
  testTimeout: 60_000
};
