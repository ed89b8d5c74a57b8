import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const APP_IDENTIFIER = 'app.rallydot';
/** Rises by one with each upload to a store. */
export const BUILD_NUMBER = 1;

const LIGHT_BACKGROUND = '#F8FAFC';
const DARK_BACKGROUND = '#0F172A';

/**
 * Returns the configuration that the phone, watch and dev projects share.
 * `rootDirectory` is the relative path from the calling project to the repository root.
 */
export function createBaseConfig(rootDirectory: string): ExpoConfig {
  return {
    name: 'Rallydot',
    slug: 'rallydot',
    scheme: 'rallydot',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${rootDirectory}/assets/icon.png`,
    ios: { bundleIdentifier: APP_IDENTIFIER, buildNumber: String(BUILD_NUMBER) },
    android: {
      package: APP_IDENTIFIER,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: `${rootDirectory}/assets/adaptiveIcon.png`,
        monochromeImage: `${rootDirectory}/assets/monochromeIcon.png`,
        backgroundColor: DARK_BACKGROUND,
      },
      allowBackup: false,
      // Expo's template and expo-file-system declare these by default.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: `${rootDirectory}/assets/splashIcon.png`,
          imageWidth: 128,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { backgroundColor: DARK_BACKGROUND },
        },
      ],
      `${rootDirectory}/plugins/withoutReleaseInternet.ts`,
      `${rootDirectory}/plugins/withoutDataExtraction.ts`,
    ],
    experiments: { reactCompiler: true },
  };
}
