import js from '@eslint/js'
import { defineConfig, globalIgnores } from 'eslint/config'
import boundaries from 'eslint-plugin-boundaries'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import typescript from 'typescript-eslint'

/** From the top down. A layer imports only from those below it. */
const LAYERS = ['app', 'screens', 'features', 'cabinet', 'entities', 'shared']

const mayImport = (type, types) => ({
  from: { element: { type } },
  allow: { to: { element: { types } } },
})

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator']

const NATIVE_LIBRARIES = [
  '@dr.pogodin/*',
  '@notifee/*',
  '@react-native-*/*',
  'expo',
  'expo-*',
  'react-native-bootsplash',
  'react-native-image-picker',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-share',
  'react-native-zip-archive',
]

const restrictImports = (...patterns) => [
  'error',
  {
    paths: ['date-fns', 'lodash-es', 'lucide-react-native'].map(name => ({
      name,
      allowTypeImports: true,
      message: 'Import the one module that you need: Metro bundles all that an index exports.',
    })),
    patterns: [
      { group: ['@/*/*/*'], message: "Import through the slice's index." },
      { regex: '^(\\.\\./){2}', message: 'Import another slice with @/, and never dev/ or test/.' },
      ...patterns,
    ],
  },
]

export default defineConfig(
  globalIgnores(['android', 'build', 'ios']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: { curly: 'error', eqeqeq: 'error', 'max-params': ['error', 3] },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev,bench}/**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['src/**'],
    plugins: { boundaries },
    settings: {
      'import/resolver': { typescript: true },
      'boundaries/elements': [
        { type: 'app', pattern: 'src/app' },
        { type: 'platform', pattern: 'src/platform' },
        { type: 'cabinet', pattern: 'src/entities/cabinet' },
        ...['screens', 'features', 'entities', 'shared'].map(type => ({
          type,
          pattern: `src/${type}/*`,
        })),
      ],
    },
    rules: {
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: [
            ...LAYERS.slice(0, -1).map((layer, index) => mayImport(layer, LAYERS.slice(index + 1))),
            mayImport('shared', ['shared']),
            mayImport('platform', ['shared']),
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        {
          globals: NETWORK_APIS.map(name => ({ name, message: 'Medlar makes no network calls.' })),
          checkGlobalObject: true,
          globalObjects: ['global'],
        },
      ],
      'no-restricted-imports': restrictImports({
        group: NATIVE_LIBRARIES,
        message: 'Only src/platform talks to the device. Use a service.',
      }),
    },
  },
  { files: ['src/platform/**'], rules: { 'no-restricted-imports': restrictImports() } },
)
