import { execFileSync } from 'node:child_process';
import { ROOT_DIRECTORY } from './expoCli';
import { prebuildProject, type PrebuildResult } from './prebuildProject';

const PRIVACY_MANIFEST_PATH = 'Rallydot/PrivacyInfo.xcprivacy';
const XCODE_PROJECT_PATH = 'Rallydot.xcodeproj/project.pbxproj';

let project: PrebuildResult;

beforeAll(async () => {
  project = await prebuildProject('.', 'ios');
});

it('generates the project without a warning', () => {
  expect(project.warnings).toEqual([]);
});

it('sets the bundle identifier', () => {
  expect(project.readFile(XCODE_PROJECT_PATH)).toMatch(
    /PRODUCT_BUNDLE_IDENTIFIER = "?app\.rallydot"?;/,
  );
});

it('links the subscriber that excludes the database from backups', () => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', 'apple', '--json'],
    { cwd: ROOT_DIRECTORY, encoding: 'utf8' },
  );

  expect(JSON.parse(output).modules).toContainEqual(
    expect.objectContaining({ appDelegateSubscribers: ['BackupExclusionSubscriber'] }),
  );
});

describe('the privacy manifest', () => {
  it('is a resource of the app', () => {
    expect(project.readFile(XCODE_PROJECT_PATH)).toContain('PrivacyInfo.xcprivacy in Resources');
  });

  it('declares no tracking', () => {
    expect(project.readFile(PRIVACY_MANIFEST_PATH)).toMatch(
      /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
    );
  });

  it.each(['NSPrivacyTrackingDomains', 'NSPrivacyCollectedDataTypes'])('has no %s', (key) => {
    expect(project.readFile(PRIVACY_MANIFEST_PATH)).toMatch(
      new RegExp(`<key>${key}</key>\\s*<array/>`),
    );
  });

  it.each(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'])(
    'declares the required-reason API %s',
    (category) => {
      expect(project.readFile(PRIVACY_MANIFEST_PATH)).toContain(
        `<string>NSPrivacyAccessedAPICategory${category}</string>`,
      );
    },
  );
});
