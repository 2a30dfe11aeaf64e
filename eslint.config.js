const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const HERMES_MESSAGE = 'Hermes does not implement this.';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/test/**'];

module.exports = defineConfig(
  { ignores: ['server', 'src/api/generated', '**/dist', '**/.expo', 'android', 'ios'] },
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // TypeScript checks these, and they parse every imported package.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'named',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'react/jsx-no-leaked-render': 'off',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: HERMES_MESSAGE })),
        ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|some|every|find|reduce|flatMap|forEach|take|drop|toArray)$/]',
          message: 'Hermes does not implement iterator helpers; spread into an array first.',
        },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import icons singly; the root adds 2 MB.',
            },
          ],
          patterns: [{ group: ['**/dev/**'], message: 'src/ must not import from dev/.' }],
        },
      ],
    },
  },
  // The rule concerns variables that Metro inlines; this file runs in Node.
  { files: ['app.config.ts'], rules: { 'expo/no-dynamic-env-var': 'off' } },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
