const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// A rem is 14 on phones and 16 on the web unless it is fixed here.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/theme/global.css',
  inlineRem: 16,
});
