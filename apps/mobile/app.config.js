const path = require('node:path')

const PAGE_COLOR = '#030712'
const APPLICATION_ID = 'app.fullask.mobile'

// Relative to the project being built, because dev/app.config.js extends this configuration.
const resolveAsset = (projectRoot, fileName) =>
  `./${path.relative(projectRoot, path.join(__dirname, 'assets', fileName))}`

/** @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig} */
module.exports = ({ projectRoot }) => ({
  name: 'Full Ask',
  slug: 'full-ask',
  scheme: 'fullask',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  icon: resolveAsset(projectRoot, 'icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy call transcripts off the phone and outlive account deletion.
    allowBackup: false,
    blockedPermissions: [
      // Expo's template asks to draw over other apps, which the app never does.
      'android.permission.SYSTEM_ALERT_WINDOW',
      // expo-file-system asks for these, but the app writes only to its own cache.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: resolveAsset(projectRoot, 'adaptive-icon.png'),
      monochromeImage: resolveAsset(projectRoot, 'adaptive-icon.png'),
      backgroundColor: PAGE_COLOR,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-audio',
      {
        microphonePermission:
          'Full Ask listens during drills and calls so the buyer can answer you. Your voice is never recorded.',
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: resolveAsset(projectRoot, 'splash-icon.png'),
        imageWidth: 160,
        backgroundColor: PAGE_COLOR,
      },
    ],
    'expo-font',
    'expo-sqlite',
    'expo-web-browser',
    // The plugin uploads source maps during a native build, which fails without a token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
})
