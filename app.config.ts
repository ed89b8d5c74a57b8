import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createBaseConfig } from './config/baseConfig';
import { PRIVACY_MANIFEST } from './config/privacyManifest';

const baseConfig = createBaseConfig('.');

const phoneConfig: ExpoConfig = {
  ...baseConfig,
  platforms: ['ios', 'android'],
  ios: {
    ...baseConfig.ios,
    config: { usesNonExemptEncryption: false },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    ...baseConfig.android,
    permissions: [
      'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
      'android.permission.health.READ_HEART_RATE',
      'android.permission.health.WRITE_EXERCISE',
    ],
  },
  plugins: [
    ...(baseConfig.plugins ?? []),
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'Rallydot reads the heart rate and active energy recorded during a match to show them in its summary.',
        NSHealthUpdateUsageDescription:
          'Rallydot saves the matches you choose to record as workouts.',
      },
    ],
    'react-native-health-connect',
    // The Health Connect client needs API level 26.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
  ],
};

export default phoneConfig;
