const TEST_FILES = ['**/*.test.{js,jsx}', 'jest/**'];

/** Builds an override that forbids `files` to import from the named directories or from dev/. */
function forbidImports(files, directories) {
  const patterns = ['dev', ...directories].map(directory => ({
    group: [`**/../${directory}`, `./${directory}`],
    message: `${files.join(', ')} must not import ${directory}/. See docs/architecture.md.`,
  }));
  const paths = [
    {
      name: 'lucide-react-native',
      message: 'Import lucide-react-native/icons/NAME: Metro bundles every icon of the index.',
    },
  ];
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {paths, patterns}]},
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
      excludedFiles: [...TEST_FILES, 'src/theme/**'],
      plugins: ['i18next'],
      rules: {
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            callees: {exclude: ['t', 'formatDate']},
            'jsx-attributes': {
              include: ['aria-label', 'label', 'message', 'placeholder', 'title'],
            },
          },
        ],
        'no-restricted-globals': [
          'error',
          {name: '__DEV__', message: 'Pass development behaviour in from dev/index.js.'},
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
            message: 'Use a colour token from src/theme.',
          },
        ],
      },
    },
    forbidImports(['./index.js', 'src/**'], []),
    forbidImports(['src/components/**'], ['screens']),
    forbidImports(['src/store/**'], ['screens', 'components', 'navigation']),
    forbidImports(
      ['src/api/**', 'src/scoring/**', 'src/catalog/**'],
      ['screens', 'components', 'navigation', 'store'],
    ),
  ],
};
