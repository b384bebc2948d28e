const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

const DEV_IMPORTS = {group: ['**/dev/**'], message: 'src/ must not import dev/.'};
const NATIVE_IMPORTS = {
  group: ['**/native/**'],
  message: 'Only an entry point imports src/native.',
};
const SQL_IMPORTS = {
  group: ['kysely', '**/database/**'],
  message: 'UI code reads storage through hooks.',
};
const IMPURE_IMPORTS = {
  regex:
    '^(react|@react|@reduxjs|@tanstack|axios|kysely|uuid|node:)|/(api|components|contexts|database|dev|hooks|native|screens|services|store|tasks|theme)(/|$)',
  message: 'src/domain imports no React, I/O or clock.',
};

function restrictImports(files, patterns) {
  return {files, ignores: TEST_FILES, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'server/',
      'build/',
      '.dev/',
      'screenshots/',
      'test-results/',
      'playwright-report/',
      'src/api/generated/',
    ],
  },
  // The project has no Flow, and the Flow plugin does not run on ESLint 9.
  ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
  {rules: {'no-void': 'off', 'no-bitwise': 'off'}},
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'document', 'window', 'localStorage', 'structuredClone'],
      'react-native/no-color-literals': 'error',
    },
  },
  restrictImports(['index.js', 'src/native/**'], [DEV_IMPORTS]),
  {
    ...restrictImports(['src/**'], [DEV_IMPORTS, NATIVE_IMPORTS]),
    ignores: [...TEST_FILES, 'src/native/**'],
  },
  restrictImports(['src/{screens,components}/**'], [DEV_IMPORTS, NATIVE_IMPORTS, SQL_IMPORTS]),
  restrictImports(['src/domain/**'], [IMPURE_IMPORTS]),
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Pass the time in.',
        },
        {
          selector: "MemberExpression[object.name='Date'][property.name='now']",
          message: 'Pass the time in.',
        },
      ],
    },
  },
];
