const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

const NATIVE_MODULE = {
  regex: '(^|/)modules/pulse-engine(/|$)',
  allowTypeImports: true,
  message: 'Only src/audio and the entry points import the native module. Use AudioEngine.',
};
const DEVELOPMENT_CODE = {
  regex: '^(\\.{1,2}/)+(dev|test|e2e|bench|scripts)(/|$)',
  message: 'The app never imports development code. An entry point passes services in.',
};
const ICON_INDEX = {
  regex: '^lucide-react-native(/icons)?$',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/<name>; the index bundles them all.',
};
const RAW_TEXT = {
  regex: '^react-native(-gesture-handler)?$',
  importNames: ['Text', 'TextInput'],
  allowTypeImports: true,
  message: 'Use AppText or AppTextInput, which apply the font and the font-scaling policy.',
};
const UI_FRAMEWORKS = {
  regex: '^(react|expo)($|[-/])|^@(react-native|react-navigation|expo)',
  message: 'src/domain is pure TypeScript, free of React, React Native and Expo.',
};
const APP_LAYERS = {
  regex: '^(@/|(\\.\\./)+)(components|modals|screens|navigation|hooks|store|db|services)(/|$)',
  message: 'src/domain depends only on itself and src/constants.',
};
const NAVIGATION_AND_STORAGE = {
  regex: '^@react-navigation/|^expo-sqlite|^(@/|(\\.\\./)+)(db|screens|navigation)(/|$)',
  message: 'Shared components also run in the plug-in, which has no navigation and no database.',
};

const APP_RESTRICTIONS = [NATIVE_MODULE, DEVELOPMENT_CODE, ICON_INDEX, RAW_TEXT];
const SHARED_UI_RESTRICTIONS = [...APP_RESTRICTIONS, NAVIGATION_AND_STORAGE];

/** A later entry replaces the rule's options, so each entry lists every pattern that applies. */
function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

function omitPattern(patterns, omittedPattern) {
  return patterns.filter((pattern) => pattern !== omittedPattern);
}

module.exports = defineConfig([
  globalIgnores(['build', 'ios', 'android', 'screenshots', 'test-results', '**/dist', '**/.expo']),
  // Includes the React Compiler rules of eslint-plugin-react-hooks.
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc reports the same errors; these rules parse every dependency again to find them.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // A Playwright fixture's `use` callback is not React's.
    files: ['e2e/**', 'bench/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  restrictImports(['src/**/*.{ts,tsx}'], APP_RESTRICTIONS),
  restrictImports(
    ['index*.{ts,tsx}', 'src/audio/**/*.{ts,tsx}'],
    omitPattern(APP_RESTRICTIONS, NATIVE_MODULE),
  ),
  restrictImports(['src/domain/**/*.ts'], [...APP_RESTRICTIONS, UI_FRAMEWORKS, APP_LAYERS]),
  restrictImports(['src/{components,modals}/**/*.{ts,tsx}'], SHARED_UI_RESTRICTIONS),
  restrictImports(
    ['src/components/{AppText,AppTextInput}.tsx'],
    omitPattern(SHARED_UI_RESTRICTIONS, RAW_TEXT),
  ),
]);
