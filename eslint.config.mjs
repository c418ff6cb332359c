import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Data flows one way, so a layer may not import the layers above it (their types are fine). */
const layer = (files, forbidden) => ({
  files: [files],
  ignores: ['**/*.test.*'],
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: forbidden,
            allowTypeImports: true,
            message: 'This import runs against the layers in docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

const http = ['express', '**/routes/*', '**/controllers/*', '**/middleware/*'];
const screens = ['@/app/*', '@/components/*', '@/providers/*'];

export default tseslint.config(
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', '.data/', 'mobile/ios/', 'mobile/android/'] },
  js.configs.recommended,
  ...tseslint.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['mobile/**/*.js', 'mobile/test/**', '**/*.cjs'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  layer('contract/src/**', ['@founder-video/*', '**/backend/**', '**/mobile/**']),
  layer('backend/src/routes/**', ['**/services/*', '**/views/*', '**/db/*']),
  layer('backend/src/controllers/**', ['**/routes/*', '**/db/*', 'drizzle-orm']),
  layer('backend/src/services/**', http),
  layer('backend/src/views/**', [...http, '**/services/*', '**/db/*']),
  layer('backend/src/{db,adapters}/**', [...http, '**/services/*', '**/views/*']),
  layer('mobile/app/**', ['@/services/*', 'axios', '@tanstack/*']),
  layer('mobile/components/**', ['@/app/*', '@/services/api', 'axios']),
  layer('mobile/hooks/**', screens),
  layer('mobile/{services,store,utils,design}/**', [...screens, '@/hooks/*']),
);
