import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { dependencies as phoneDependencies } from '../../package.json';
import { dependencies as watchDependencies } from '../../wear/package.json';
import { type NativePlatform, type ProjectPath, ROOT_DIRECTORY } from './expoCli';

const WATCH_MODULES = ['health-services', 'rotary-scroll'];
const PHONE_ANDROID_MODULES = ['react-native-health-connect', 'react-native-nitro-modules'];
const PHONE_PACKAGES = ['@kingstinct/react-native-healthkit', ...PHONE_ANDROID_MODULES];

/** Returns the names of the Expo modules and React Native modules that a build links. */
function listLinkedModules(projectPath: ProjectPath, platform: NativePlatform): string[] {
  const runAutolinking = (command: string) =>
    execFileSync(
      process.execPath,
      [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'],
      { cwd: path.join(ROOT_DIRECTORY, projectPath), encoding: 'utf8' },
    );
  const expo: { modules: { packageName: string }[] } = JSON.parse(runAutolinking('resolve'));
  const reactNative: { dependencies: object } = JSON.parse(runAutolinking('react-native-config'));
  const expoNames = expo.modules.map(({ packageName }) => packageName);
  return [...new Set([...expoNames, ...Object.keys(reactNative.dependencies)])].sort();
}

it("gives the watch the phone's dependencies, less the health packages", () => {
  const sharedEntries = Object.entries(phoneDependencies).filter(
    ([name]) => !PHONE_PACKAGES.includes(name),
  );

  expect(watchDependencies).toEqual(Object.fromEntries(sharedEntries));
});

describe('on Android', () => {
  let phoneModules: string[];
  let watchModules: string[];

  beforeAll(() => {
    phoneModules = listLinkedModules('.', 'android');
    watchModules = listLinkedModules('wear', 'android');
  });

  it("links the watch's modules into the watch only", () => {
    expect(watchModules.filter((name) => !phoneModules.includes(name))).toEqual(WATCH_MODULES);
  });

  it("links the phone's health packages into the phone only", () => {
    expect(phoneModules.filter((name) => !watchModules.includes(name))).toEqual(
      PHONE_ANDROID_MODULES,
    );
  });
});

it("links none of the watch's modules on iOS", () => {
  expect(listLinkedModules('.', 'ios').filter((name) => WATCH_MODULES.includes(name))).toEqual([]);
});
