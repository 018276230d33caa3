import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Restricts relative imports of the given directories of `src/`. */
function restrictDirectories(directories, options = {}) {
  return {
    regex: `^(\\.{1,2}/)+(${directories.join('|')})(/|$)`,
    message:
      'Imports go one way: screens > components, hooks > redux > sync > api, services > domain.',
    ...options,
  };
}

const SOURCE_IMPORT_RESTRICTIONS = [
  restrictDirectories(['dev', 'test', 'e2e', 'bench', 'server/(src|dev|test)'], {
    message: 'src/ must not import development, test or server code.',
  }),
  restrictDirectories(['services/native'], {
    message: 'Only entry points import services/native. Call useServices() instead.',
  }),
  {
    regex: '^lucide-react-native(/icons)?$',
    allowTypeImports: true,
    message: 'The index adds 1.9 MB to the bundle. Import lucide-react-native/icons/<name>.',
  },
];

const UI_DIRECTORIES = ['screens', 'navigation', 'components', 'hooks'];
const NAVIGATION_TYPES_ONLY = restrictDirectories(['navigation'], { allowTypeImports: true });

const LAYER_IMPORT_RESTRICTIONS = {
  'src/**': [],
  'src/screens/**': [NAVIGATION_TYPES_ONLY],
  'src/{components,hooks,i18n,theme}/**': [restrictDirectories(['screens']), NAVIGATION_TYPES_ONLY],
  'src/redux/**': [restrictDirectories(UI_DIRECTORIES)],
  'src/sync/**': [restrictDirectories([...UI_DIRECTORIES, 'redux'])],
  'src/{api,services}/**': [restrictDirectories([...UI_DIRECTORIES, 'redux', 'sync'])],
  'src/domain/**': [
    restrictDirectories([...UI_DIRECTORIES, 'redux', 'sync', 'services', 'i18n', 'theme', 'specs']),
    restrictDirectories(['api(?!/generated)']),
    restrictDirectories(['api/generated'], { allowTypeImports: true }),
    {
      regex: '^(react|@react-|@reduxjs/|axios|i18next|node:)',
      message: 'domain/ holds pure functions: no React, Redux or I/O.',
    },
  ],
};

const PHYSICAL_STYLE_PROPERTY = '/^(margin|padding|border(Top|Bottom)?)(Left|Right)/';
const LOGICAL_STYLE_MESSAGE = 'Use start and end, so that the layout mirrors in Hebrew.';

export default defineConfig(
  globalIgnores(['android', 'ios', 'out', 'server', 'src/api/generated']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**/*.js'],
    languageOptions: { globals: globals.jest },
  },
  {
    // dev/index.js contains JSX, which typescript-eslint parses.
    files: ['**/*.{ts,tsx,mts}', 'dev/index.js'],
    extends: [tseslint.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // React Navigation types its routes through an empty interface that extends the route list.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
    },
  },
  {
    files: ['{src,dev,test}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  Object.entries(LAYER_IMPORT_RESTRICTIONS).map(([directory, restrictions]) => ({
    files: [`${directory}/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [...SOURCE_IMPORT_RESTRICTIONS, ...restrictions] },
      ],
    },
  })),
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale', 'DisplayNames'].map(
          (property) => ({ object: 'Intl', property, message: 'Hermes does not implement it.' }),
        ),
      ],
    },
  },
  {
    files: ['src/**/*.{tsx,styles.ts}', 'src/theme/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `ObjectExpression > Property[key.name=${PHYSICAL_STYLE_PROPERTY}]`,
          message: LOGICAL_STYLE_MESSAGE,
        },
        {
          // hitSlop has no start and end.
          selector:
            'ObjectExpression:not(JSXAttribute[name.name="hitSlop"] *) > Property[key.name=/^(left|right)$/]',
          message: LOGICAL_STYLE_MESSAGE,
        },
      ],
    },
  },
);
