import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const APP_FILES = ['mobile/App.tsx', 'mobile/src/**/*.{ts,tsx}', 'packages/**/*.ts'];

const banImport = (regex, message) => ({ regex, message });
const banLayers = (...layers) =>
  banImport(
    `^(\\.\\./)+(${layers.join('|')})(/|$)`,
    'See the import order in docs/architecture.md.',
  );

const DEV_CODE = banImport('^(\\.\\./)+(dev|test)/', 'Shipped code must not import dev/ or test/.');
const BARRELS = {
  ...banImport('^(lucide-react-native|date-fns)$', 'Metro does not tree-shake; import a subpath.'),
  allowTypeImports: true,
};
const TRANSLATION_HOOK = {
  ...banImport('^react-i18next$', 'Import useTranslation from i18n/TranslationProvider.'),
  importNames: ['useTranslation'],
};
const PHONE_LIBRARIES = banImport(
  '^(@notifee/|@react-native-community/(datetimepicker|netinfo)|react-native-(fs|share|haptic-feedback|bootsplash)$)',
  'Only services/phone may import a library that requires a phone.',
);
const UI_LIBRARIES = banImport('^(react|zustand|firebase)', 'Packages have no UI and no I/O.');

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_CODE, BARRELS, TRANSLATION_HOOK, ...patterns] },
      ],
    },
  };
}

function restrictLayer(layer, bannedLayers) {
  return restrictImports([`mobile/src/${layer}/**`], PHONE_LIBRARIES, banLayers(...bannedLayers));
}

const featureNames = readdirSync(new URL('mobile/src/features', import.meta.url));

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const hermesPropertyBans = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'ListFormat' },
].map((ban) => ({ ...ban, message: HERMES_MESSAGE }));

export default defineConfig(
  globalIgnores(['**/dist', '**/build', '.cache', 'mobile/android', 'mobile/ios']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,mjs}', ...TEST_FILES],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['{mobile,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: [...APP_FILES, 'backend/**/*.ts', 'dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['crypto', 'structuredClone', 'TextDecoder', 'Iterator'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': ['error', ...hermesPropertyBans],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|reduce|flatMap|take|drop|toArray|forEach|some|every|find)$/][object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]',
          message: 'Hermes does not implement iterator helpers; spread the iterator first.',
        },
      ],
    },
  },
  restrictImports(['mobile/**', 'backend/**'], PHONE_LIBRARIES),
  restrictImports(['packages/domain/**'], UI_LIBRARIES),
  restrictImports(
    ['packages/{schema,theme}/**'],
    UI_LIBRARIES,
    banImport('^@tsumoru/', 'schema and theme import no other workspace.'),
  ),
  restrictLayer('ui', ['features', 'components', 'forms', 'store', 'providers', 'navigation']),
  restrictLayer('{components,forms}', ['features', 'providers']),
  restrictLayer('store', ['features', 'components', 'forms', 'ui', 'providers', 'navigation']),
  restrictLayer('services', ['features', 'components', 'store', 'providers']),
  restrictImports(['mobile/src/services/phone/**'], banLayers('features', 'components', 'store')),
  featureNames.map((name) =>
    restrictLayer(`features/${name}`, [
      'providers',
      'features',
      ...featureNames.filter((otherName) => otherName !== name),
    ]),
  ),
);
