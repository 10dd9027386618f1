const { readdirSync } = require('node:fs');
const { resolve } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// An inlined import is looked up again at every use, which is too slow for loops over thousands of values.
const LOOPING = ['stats', 'models', 'utils', 'components/plot'].map((folder) =>
  resolve(__dirname, 'src', folder),
);
const blockList = Object.fromEntries(
  LOOPING.flatMap((folder) => readdirSync(folder).map((file) => [resolve(folder, file), true])),
);

// Each module runs when it is first used, so a launch pays only for Home.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

// A rem is 14 on phones and 16 on the web unless it is fixed here.
module.exports = withNativeWind(config, { input: './src/theme/global.css', inlineRem: 16 });
