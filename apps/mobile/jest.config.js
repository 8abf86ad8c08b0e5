// Workers inherit it, so dates in tests do not depend on the machine's time zone.
process.env.TZ = 'UTC'

// Packages that ship only ES modules or untranspiled source. Each entry is a name prefix.
const TRANSFORMED_PACKAGES = [
  '@dicebear',
  '@expo',
  '@react-native',
  '@sentry',
  '@tamagui',
  'expo',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
]

function createProject(platform) {
  const preset = { ...require(`jest-expo/${platform}/jest-preset`) }
  // Jest accepts this option only outside a project.
  delete preset.watchPlugins
  return {
    ...preset,
    displayName: platform,
    resolver: '<rootDir>/test/resolver.js',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
      // The file that Metro resolves. In the CommonJS build, the gesture callbacks are not worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    clearMocks: true,
  }
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also pays for transforming the screens that it renders.
  testTimeout: 120_000,
}
