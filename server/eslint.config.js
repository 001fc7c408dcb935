import js from '@eslint/js';
import globals from 'globals';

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
    files: ['src/back-office/public/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|(markdown-it|minisearch|porter2)(/|$))|/(src|test|dev)/',
              message:
                'domain/ also runs on the phone: import only libraries that the app lists too.',
            },
          ],
        },
      ],
    },
  },
];
