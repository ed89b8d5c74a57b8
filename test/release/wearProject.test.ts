import { readFileSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { createBaseConfig } from '../../config/baseConfig';
import { ROOT_DIRECTORY } from './expoCli';
import { prebuildProject, type PrebuildResult } from './prebuildProject';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const MODULE_SOURCE_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'wear/modules/health-services/android/src/main',
);

async function parseManifest(xml: string): Promise<Manifest> {
  return (await XML.parseXMLAsync(xml)) as unknown as Manifest;
}

function listPermissions({ manifest }: Manifest): string[] {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

describe('the generated project', () => {
  let project: PrebuildResult;
  let manifest: Manifest;

  async function getThemeItems(name: string): Promise<Record<string, string> | null> {
    const styles = await XML.parseXMLAsync(project.readFile('app/src/main/res/values/styles.xml'));
    return AndroidConfig.Styles.getStylesGroupAsObject(
      styles as AndroidConfig.Resources.ResourceXML,
      { name },
    );
  }

  beforeAll(async () => {
    project = await prebuildProject('wear', 'android');
    manifest = await parseManifest(project.readFile('app/src/main/AndroidManifest.xml'));
  });

  it('is generated without warnings', () => {
    expect(project.warnings).toEqual([]);
  });

  it('requires a watch', () => {
    expect(manifest.manifest['uses-feature']).toEqual([
      { $: { 'android:name': 'android.hardware.type.watch', 'android:required': 'true' } },
    ]);
  });

  it('needs no paired phone', () => {
    const value = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      manifest,
      'com.google.android.wearable.standalone',
    );

    expect(value).toBe('true');
  });

  it("declares none of the phone's health permissions", () => {
    expect(listPermissions(manifest)).toEqual(['INTERNET', 'VIBRATE']);
  });

  it('removes INTERNET from the release build', () => {
    expect(project.readFile('app/src/release/AndroidManifest.xml')).toContain(
      '"android.permission.INTERNET" tools:node="remove"',
    );
  });

  it('allows no backup', () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

    expect(application.$['android:allowBackup']).toBe('false');
  });

  it.each(['Theme.App.SplashScreen', 'AppTheme'])(
    'turns off swipe-to-dismiss in %s',
    async (name) => {
      expect(await getThemeItems(name)).toMatchObject({ 'android:windowSwipeToDismiss': 'false' });
    },
  );

  it.each([
    ['Theme.App.SplashScreen', 'windowSplashScreenBackground', 'splashscreen_background'],
    ['AppTheme', 'android:windowBackground', 'activityBackground'],
  ])('has a black background in %s', async (themeName, itemName, colorName) => {
    expect(await getThemeItems(themeName)).toMatchObject({ [itemName]: `@color/${colorName}` });
    expect(project.readFile('app/src/main/res/values/colors.xml')).toContain(
      `"${colorName}">#000000<`,
    );
    expect(project.readFile('app/src/main/res/values-night/colors.xml')).not.toContain(colorName);
  });

  it('runs on Wear OS 3 and later', () => {
    expect(project.readFile('gradle.properties')).toMatch(/^android\.minSdkVersion=30$/m);
  });

  it('builds for both ARM ABIs', () => {
    expect(project.readFile('gradle.properties')).toMatch(
      /^reactNativeArchitectures=armeabi-v7a,arm64-v8a\b/m,
    );
  });

  it("has the phone's package name and its own version code", () => {
    const phone = createBaseConfig('.').android;
    const buildScript = project.readFile('app/build.gradle');

    expect(buildScript).toContain(`applicationId '${phone?.package}'`);
    expect(Number(buildScript.match(/versionCode (\d+)/)?.[1])).toBeGreaterThan(
      Number(phone?.versionCode),
    );
  });
});

describe("the Health Services module's manifest", () => {
  let manifest: Manifest;

  beforeAll(async () => {
    manifest = await parseManifest(
      readFileSync(path.join(MODULE_SOURCE_DIRECTORY, 'AndroidManifest.xml'), 'utf8'),
    );
  });

  it('declares exactly the permissions that a workout needs', () => {
    expect(listPermissions(manifest)).toEqual([
      'ACTIVITY_RECOGNITION',
      'BODY_SENSORS',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_HEALTH',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'WAKE_LOCK',
      'health.READ_HEART_RATE',
    ]);
  });

  it('makes the Health Services package visible', () => {
    expect(manifest.manifest.queries).toEqual([
      { package: [{ $: { 'android:name': 'com.google.android.wearable.healthservices' } }] },
    ]);
  });

  it('declares a private foreground service of type health', () => {
    expect(manifest.manifest.application?.[0]?.service?.map(({ $ }) => $)).toEqual([
      {
        'android:name': 'app.rallydot.healthservices.ExerciseForegroundService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'health',
      },
    ]);
  });
});
