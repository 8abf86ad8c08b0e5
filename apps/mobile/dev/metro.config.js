const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)
// expo-sqlite runs on WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm')
// `--no-dev` inlines this variable, and the default cache key does not include its value.
config.cacheVersion = `api-port-${process.env.EXPO_PUBLIC_API_PORT}`

module.exports = config
