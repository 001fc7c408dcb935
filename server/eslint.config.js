import { fileURLToPath } from 'node:url';
import js from '@eslint/js';
import { importX } from 'eslint-plugin-import-x';
import globals from 'globals';
import { HERMES_RESTRICTED_PROPERTIES, HERMES_RESTRICTED_SYNTAX } from './eslint.hermes.js';
import { IMPORT_ZONES } from './eslint.layers.js';

export default [
  js.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': [
        'error',
        { args: 'all', argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'prefer-const': 'error',
    },
  },
  {
    ignores: ['domain/**', 'src/back-office/public/**'],
    languageOptions: { globals: globals.nodeBuiltin },
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/dev/**'], message: 'The server must run without dev/.' }] },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['**/dev/**', '**/test/**'], message: 'src/ must not import dev/ or test/.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**', 'domain/**'],
    plugins: { 'import-x': importX },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: fileURLToPath(new URL('.', import.meta.url)), zones: IMPORT_ZONES },
      ],
    },
  },
  {
    files: ['src/back-office/public/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-properties': ['error', ...HERMES_RESTRICTED_PROPERTIES],
      'no-restricted-syntax': ['error', ...HERMES_RESTRICTED_SYNTAX],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '^(?!\\.|(@eslint-community/regexpp|markdown-it|minisearch|porter2)(/|$))|/(src|test|dev)/',
              message:
                'domain/ also runs on the phone: import only libraries that the app lists too.',
            },
          ],
        },
      ],
    },
  },
];
