import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { BUILD_NUMBER, createBaseConfig } from '../config/baseConfig';

/** The watch shares the phone's package name, so their version codes must never be equal. */
const VERSION_CODE_OFFSET = 1_000_000;
const BLACK = '#000000';
const SPLASH_PLUGIN = 'expo-splash-screen';

const { plugins = [], ...baseConfig } = createBaseConfig('..');

const config: ExpoConfig = {
  ...baseConfig,
  platforms: ['android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BLACK,
  android: { ...baseConfig.android, versionCode: VERSION_CODE_OFFSET + BUILD_NUMBER },
  plugins: [
    // Mods run in reverse order, and this one edits the theme that SPLASH_PLUGIN writes.
    './plugins/withWearOs.ts',
    ...plugins.filter((plugin) => plugin[0] !== SPLASH_PLUGIN),
    [SPLASH_PLUGIN, { image: '../assets/splashIcon.png', imageWidth: 48, backgroundColor: BLACK }],
    ['expo-build-properties', { android: { minSdkVersion: 30 } }],
  ],
};

export default config;
