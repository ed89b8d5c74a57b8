import { prebuildProject, type PrebuildResult } from './prebuildProject';

const MAIN_MANIFEST_PATH = 'app/src/main/AndroidManifest.xml';

let project: PrebuildResult;

beforeAll(async () => {
  project = await prebuildProject('.', 'android');
});

it('generates the project without a warning', () => {
  expect(project.warnings).toEqual([]);
});

it('sets the application id', () => {
  expect(project.readFile('app/build.gradle')).toContain("applicationId 'app.rallydot'");
});

it('removes INTERNET from release builds', () => {
  expect(project.readFile('app/src/release/AndroidManifest.xml')).toContain(
    '<uses-permission android:name="android.permission.INTERNET" tools:node="remove" />',
  );
});

it('turns backups off', () => {
  expect(project.readFile(MAIN_MANIFEST_PATH)).toContain('android:allowBackup="false"');
});

it('applies the data extraction rules', () => {
  expect(project.readFile(MAIN_MANIFEST_PATH)).toContain(
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  );
});

it.each(['cloud-backup', 'device-transfer'])('excludes the database from %s', (element) => {
  expect(project.readFile('app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
    new RegExp(`<${element}>\\s*<exclude domain="file" path="SQLite" />`),
  );
});

it('requires the API level that Health Connect needs', () => {
  expect(project.readFile('gradle.properties')).toContain('android.minSdkVersion=26');
});

it.each([
  'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  'android.intent.action.VIEW_PERMISSION_USAGE',
])("handles Health Connect's privacy link %s", (action) => {
  expect(project.readFile(MAIN_MANIFEST_PATH)).toContain(`<action android:name="${action}"/>`);
});
