const createProductionConfig = require('../app.config')

/** @type {typeof createProductionConfig} */
module.exports = (context) => {
  const config = createProductionConfig(context)
  return {
    ...config,
    name: 'Full Ask Dev',
    platforms: [...config.platforms, 'web'],
    ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android.package}.dev` },
    web: { output: 'single', name: config.name, favicon: config.icon },
  }
}
