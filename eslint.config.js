import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// A layer may import only from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'theme'],
  ['stores'],
  ['sync'],
  ['data', 'api'],
  ['domain'],
].map((layer) => layer.map((directory) => `./src/${directory}`));

const importZones = [
  {
    target: ['./src', './index.js'],
    from: ['./dev', './tools', './e2e', './integration', './benchmarks'],
  },
  { target: './src/**/!(*.test).js', from: './testing' },
  { target: LAYERS.flat(), from: './src/services', message: 'Take services as an argument.' },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
  })),
];

export default defineConfig([
  globalIgnores(['build/', 'server/', '**/.expo/', 'assets/catalog/', 'src/api/schema.d.ts']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!="Text"] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"])',
          message: 'React Native renders a string only inside <Text>.',
        },
      ],
    },
  },
  {
    files: ['src/{domain,data,api,sync,stores}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^@?(react|expo)', message: 'Plain Node must be able to import this layer.' },
          ],
        },
      ],
    },
  },
  {
    files: ['{benchmarks,dev,e2e,integration,testing,tools}/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['src/**/*.test.js', 'testing/**'], languageOptions: { globals: globals.jest } },
]);
