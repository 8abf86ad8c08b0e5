import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import typescript from 'typescript-eslint'

const TEST_FILES = ['**/*.test.{ts,tsx}']

// Metro does not tree-shake, so a root import bundles every icon or every font weight.
const BUNDLE_SIZE_PATTERNS = [
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import each icon by path: lucide-react-native/icons/mic.',
  },
  { regex: '^@expo-google-fonts/[^/]+$', message: 'Import each font by weight.' },
]
const DEV_PATTERN = { regex: '(^|/)dev(/|$)', message: 'Only dev/ may import from dev/.' }
const TEST_PATTERN = { regex: '^(@|\\.+)/(.*/)?test/', message: 'Only tests may import test/.' }

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: [...BUNDLE_SIZE_PATTERNS, ...patterns] }],
})

export default defineConfig(
  globalIgnores(['apps/backend', '**/generated', '**/dist', '**/.expo', 'test-results']),
  js.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      ...restrictImports(DEV_PATTERN),
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
  },
  {
    // Tests are not type-checked, so the rules that need types cover the source only.
    files: ['apps/mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: {
      parserOptions: { project: 'apps/mobile/tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: { 'no-restricted-globals': ['error', '__DEV__'] },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'apps/mobile/{test,benchmarks}/**'],
    rules: restrictImports(DEV_PATTERN, TEST_PATTERN),
  },
  {
    // Fakes implement asynchronous interfaces with synchronous code.
    files: ['apps/mobile/test/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    files: ['apps/mobile/dev/**'],
    rules: restrictImports(),
  },
  {
    files: ['apps/mobile/{app,components}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(white|black)$)/i]',
          message: 'Take colors from lib/theme.',
        },
      ],
    },
  }
)
