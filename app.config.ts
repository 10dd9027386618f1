import type { ExpoConfig } from 'expo/config';

import colours from './src/theme/colours.json';
import { version } from './package.json';

const APP_ID = 'org.statisticsconceptsimulator.app';

// Android's template and the libraries ask for these unless each is blocked by name.
const DEFAULT_PERMISSIONS = [
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];
// A development build loads its code from Metro, so it alone keeps the network.
const blocked =
  process.env.APP_VARIANT === 'development' ? DEFAULT_PERMISSIONS : [...DEFAULT_PERMISSIONS, 'INTERNET'];

const config: ExpoConfig = {
  name: 'Statistics Concept Simulator',
  slug: 'statistics-concept-simulator',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, infoPlist: { CFBundleDisplayName: 'Stats Sim' } },
  android: {
    package: APP_ID,
    allowBackup: false,
    permissions: [],
    blockedPermissions: blocked.map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: colours.dark.page },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 200,
        backgroundColor: colours.light.page,
        dark: { backgroundColor: colours.dark.page },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
