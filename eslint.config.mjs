import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', '**/test-utils/**', '**/*.setup.*', 'e2e/**'];
const MOBILE_SOURCE = 'apps/mobile/src';

const NO_DEV_IMPORT = { regex: '^\\..*/dev/', message: 'Release code must not import dev/.' };

/** For each directory of the app, the other directories from which it may import values. */
const MOBILE_LAYERS = {
  navigation: ['screens', 'application', 'components', 'i18n', 'theme'],
  screens: ['application', 'components', 'i18n', 'theme'],
  components: ['i18n', 'theme'],
  application: ['sync', 'store', 'api', 'services', 'i18n'],
  sync: ['store', 'api', 'services', 'i18n'],
  store: ['api', 'services'],
  api: [],
  services: [],
  i18n: [],
  theme: [],
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV_IMPORT, ...patterns] }] },
  };
}

function restrictMobileLayer([layer, allowedLayers]) {
  const forbiddenLayers = Object.keys(MOBILE_LAYERS).filter(
    (otherLayer) => otherLayer !== layer && !allowedLayers.includes(otherLayer),
  );
  return restrictImports(
    [`${MOBILE_SOURCE}/${layer}/**`],
    [
      {
        regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})/`,
        allowTypeImports: true,
        message: `${layer}/ may import values only from [${allowedLayers.join(', ')}].`,
      },
      { regex: '/services/expo/', message: 'Only index.ts may import the Expo adapters.' },
      ...(layer === 'application'
        ? []
        : [{ regex: '^react-redux$', message: 'Use a hook from application/.' }]),
    ],
  );
}

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'apps/mobile/{android,ios}/',
    'test-results/',
    '**/generatedApi.ts',
  ]),
  { files: ['apps/mobile/**'], extends: [expoConfig] },
  typescriptConfigs.strict,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: [`${MOBILE_SOURCE}/{screens,components,navigation}/**/*.tsx`],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', '.*[hH]int', 'title', 'message', 'description', 'placeholder'],
          },
        },
      ],
    },
  },
  ...Object.entries(MOBILE_LAYERS).map(restrictMobileLayer),
  restrictImports(['apps/server/src/**'], []),
  restrictImports(
    ['apps/server/src/**/{routes,service,schemas}.ts'],
    [{ regex: '^drizzle-orm|^pg$', allowTypeImports: true, message: 'SQL stays in repositories.' }],
  ),
  restrictImports(
    ['apps/server/src/**/*[rR]epository.ts'],
    [{ regex: '/(routes|service)\\.ts$', message: 'A repository imports no route or service.' }],
  ),
  restrictImports(
    ['packages/domain/src/**'],
    [{ regex: '^(?!\\./|unicode-segmenter)', message: 'The domain package must stay pure.' }],
  ),
]);
