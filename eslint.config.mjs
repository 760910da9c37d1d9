import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import importSort from 'eslint-plugin-simple-import-sort';
import { configs as typescript } from 'typescript-eslint';

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];

/** What each shipped folder may import besides itself. Imports run one way, so no row names a folder above it. */
const LAYERS = {
  app: ['components', 'hooks', 'sync', 'domain', 'constants', 'utils'],
  components: ['hooks', 'domain', 'constants', 'utils'],
  hooks: ['sync', 'stores', 'api', 'domain', 'utils'],
  sync: ['stores', 'api', 'domain', 'locales', 'utils'],
  stores: ['domain', 'utils'],
  api: ['domain', 'utils'],
  device: ['domain', 'constants'],
  functions: ['domain', 'locales', 'utils'],
  constants: ['domain'],
  domain: ['locales', 'utils'],
  locales: [],
  utils: []
};

const inFolders = (folders) => `^(@|\\.\\.?(/\\.\\.)*)/(${folders.join('|')})/`;
const NOT_SHIPPED = { regex: inFolders(['dev', 'test']), message: 'Nothing shipped imports dev/ or test/.' };
const restrict = (...patterns) => ({ '@typescript-eslint/no-restricted-imports': ['error', { patterns }] });

const layerRules = Object.entries(LAYERS).map(([layer, allowed]) => ({
  files: [`${layer}/**/*.{ts,tsx}`],
  ignores: TESTS,
  rules: restrict(
    NOT_SHIPPED,
    {
      regex: inFolders(Object.keys(LAYERS).filter((other) => other !== layer && !allowed.includes(other))),
      allowTypeImports: layer === 'locales',
      message: `${layer}/ may import only: ${allowed.join(', ')}.`
    },
    ...(layer === 'api' ? [] : [{ regex: '^firebase(/|$)', message: 'Only api/ talks to Firebase.' }])
  )
}));

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/android', '**/ios', 'functions/build', 'test-results']),
  expo,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: { 'simple-import-sort/imports': 'error', 'import/no-cycle': ['error', { ignoreExternal: true }] }
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      'react/jsx-no-literals': 'error'
    }
  },
  ...layerRules,
  { files: TESTS, extends: [typescript.disableTypeChecked] }
]);
