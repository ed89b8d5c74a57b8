import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import { version } from '../../package.json';
import { runExpo } from './expoCli';

interface ModResults {
  readonly ios: { entitlements: Record<string, unknown>; infoPlist: InfoPlist };
  readonly android: { manifest: AndroidManifest };
}

let modResults: ModResults;

beforeAll(async () => {
  const { stdout } = await runExpo(['config', '--type', 'introspect', '--json']);
  modResults = JSON.parse(stdout)._internal.modResults;
});

function getPermissionNames(mergeRule: 'remove' | undefined): string[] {
  return (modResults.android.manifest.manifest['uses-permission'] ?? [])
    .filter((permission) => permission.$['tools:node'] === mergeRule)
    .map((permission) => permission.$['android:name'])
    .sort();
}

describe('iOS', () => {
  it('has HealthKit as its only entitlement', () => {
    expect(modResults.ios.entitlements).toEqual({ 'com.apple.developer.healthkit': true });
  });

  it('has usage descriptions for health data only', () => {
    const keys = Object.keys(modResults.ios.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    expect(keys.sort()).toEqual([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
    ]);
  });

  it('has no background mode', () => {
    expect(modResults.ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('takes its version from package.json', () => {
    expect(modResults.ios.infoPlist.CFBundleShortVersionString).toBe(version);
  });
});

describe('Android', () => {
  it('declares permissions for Metro, haptics and workouts only', () => {
    expect(getPermissionNames(undefined)).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
      'android.permission.health.READ_HEART_RATE',
      'android.permission.health.WRITE_EXERCISE',
    ]);
  });

  it('removes the storage and overlay permissions that Expo adds', () => {
    expect(getPermissionNames('remove')).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });
});
