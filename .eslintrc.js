const TEST_FILES = ['**/*.test.{js,jsx}', 'jest/**'];
const COLOR_PATTERN = '/(^| )(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i';

const ICON_INDEX_RESTRICTION = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/NAME: Metro bundles every icon of the index.',
};

const SYNTAX_RESTRICTIONS = [
  {
    selector: 'ImportExpression, CallExpression[callee.name="require"]',
    message: 'Use a static import: no-restricted-imports checks no other form.',
  },
  {
    selector: 'BinaryExpression > Literal[value="web"]',
    message: 'Pass browser behaviour in from dev/preview.',
  },
];

const COLOR_RESTRICTIONS = [
  `Literal[value=${COLOR_PATTERN}]`,
  `TemplateElement[value.raw=${COLOR_PATTERN}]`,
  'Property[key.name=/^color$|Color$/] > Literal.value',
].map(selector => ({selector, message: 'Use a colour token from src/theme.'}));

/** Builds an override that forbids `files` to import from `paths`, dev/ or jest/, at any depth. */
function forbidImports(files, paths) {
  const patterns = ['dev', 'jest', ...paths].map(path => ({
    group: [`./${path}`, `../**/${path}`],
    message: `${files.join(', ')} must not import ${path}. See docs/architecture.md.`,
  }));
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {paths: [ICON_INDEX_RESTRICTION], patterns}]},
  };
}

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: {es2022: true},
  ignorePatterns: ['android/', 'ios/', 'server/', 'src/generated/', 'build/', 'coverage/'],
  rules: {
    'no-restricted-properties': [
      'error',
      {property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.'},
      {object: 'Object', property: 'groupBy', message: 'Hermes lacks Object.groupBy.'},
      {object: 'Intl', property: 'PluralRules', message: 'Hermes lacks Intl.PluralRules.'},
      {object: 'Intl', property: 'DisplayNames', message: 'Hermes lacks Intl.DisplayNames.'},
    ],
    'prefer-const': 'error',
    'react/jsx-no-leaked-render': ['error', {validStrategies: ['ternary', 'coerce']}],
  },
  overrides: [
    {
      files: ['*.js', '*.jsx', '*.mjs'],
      parser: 'espree',
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: {jsx: true}},
    },
    {files: TEST_FILES, env: {jest: true, node: true}},
    {files: ['dev/preview/**'], env: {browser: true}},
    {files: ['*.mjs', 'benchmarks/**', 'e2e/**', '*.config.js'], env: {node: true}},
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      plugins: ['i18next'],
      rules: {
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            callees: {exclude: ['t', 'formatDate']},
            'jsx-attributes': {
              include: ['.*[lL]abel', 'description', '.*[mM]essage', 'placeholder', 'title'],
            },
          },
        ],
        'no-restricted-globals': [
          'error',
          {name: '__DEV__', message: 'Pass development behaviour in from dev/index.js.'},
        ],
        'no-restricted-syntax': ['error', ...SYNTAX_RESTRICTIONS, ...COLOR_RESTRICTIONS],
      },
    },
    {files: ['src/theme/**'], rules: {'no-restricted-syntax': ['error', ...SYNTAX_RESTRICTIONS]}},
    forbidImports(['./index.js', 'src/**'], []),
    // 'store/*' leaves only the store's index.js importable.
    forbidImports(['src/screens/**'], ['navigation', 'store/*', 'api']),
    forbidImports(
      ['src/components/**', 'src/services/**'],
      ['navigation', 'screens', 'store/*', 'api'],
    ),
    forbidImports(['src/store/**'], ['navigation', 'screens', 'components']),
    forbidImports(
      ['src/{api,catalog,i18n,scoring,theme}/**'],
      ['navigation', 'screens', 'components', 'store'],
    ),
  ],
};
