const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// Each module runs when it is first used, so a launch pays only for Home.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// A rem is 14 on phones and 16 on the web unless it is fixed here.
module.exports = withNativeWind(config, { input: './src/theme/global.css', inlineRem: 16 });
