const {
  restrictedGlobals,
  restrictedProperties,
  restrictedSyntax,
} = require('./dev/lint/phone-rules');
const {
  importZones,
  nativeLibraries,
  oversizedImports,
} = require('./dev/lint/import-rules');

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import', '@typescript-eslint'],
  ignorePatterns: ['android', 'ios', 'server', 'var', '*.generated.ts'],
  settings: {
    'import/resolver': { typescript: {} },
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/extensions': ['.js', '.ts', '.tsx'],
    'import/ignore': ['node_modules'],
  },
  rules: {
    'no-bitwise': 'off',
    'no-void': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    'import/no-duplicates': 'error',
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: oversizedImports },
    ],
  },
  overrides: [
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.{ts,tsx}'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': ['error', { zones: importZones }],
        'no-restricted-globals': ['error', ...restrictedGlobals],
        'no-restricted-properties': ['error', ...restrictedProperties],
        'no-restricted-syntax': ['error', ...restrictedSyntax],
      },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: ['src/native/**'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: oversizedImports,
            patterns: [
              {
                group: nativeLibraries,
                message: 'Reach the device through src/services.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['*.js', 'dev/runner/**', 'dev/scripts/**', 'e2e/**', 'bench/**'],
      env: { node: true },
    },
  ],
};
