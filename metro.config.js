const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web's QR decoder ships as an asset, so that no CDN is needed.
config.resolver.assetExts.push('wasm');

module.exports = config;
