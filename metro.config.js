const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web's QR decoder ships as an asset, so that no CDN is needed.
config.resolver.assetExts.push('wasm');
// A module runs when it is first used, so the start pays only for the first screen. One that must
// run for its effects alone belongs in src/features/shell/listeners.ts.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
