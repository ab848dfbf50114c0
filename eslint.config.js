const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer imports only from the layers after it. */
const LAYERS = ['navigators', 'screens', 'components', 'hooks', 'store', 'services', 'utils'];

/** Modules whose types every layer may use. */
const SHARED_TYPE_MODULES = { navigators: ['./routeTypes.ts'], store: ['./api/api.generated.ts'] };

const layerZones = LAYERS.flatMap((layer, index) =>
  ['adapters', ...LAYERS.slice(0, index)].map((upperLayer) => ({
    target: `./src/${layer}`,
    from: `./src/${upperLayer}`,
    except: SHARED_TYPE_MODULES[upperLayer] ?? [],
  })),
);

module.exports = defineConfig([
  globalIgnores(['server', 'android', 'ios', 'build', '**/.expo', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['createStyles'] },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./index.ts', './src'], from: ['./dev', './test', './e2e'] },
          ],
        },
      ],
    },
  },
]);
