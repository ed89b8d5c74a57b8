import type { ConfigPlugin } from 'expo/config-plugins';
import { withAndroidFile } from './withAndroidFile';

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** Removes INTERNET in the release source set only, because debug builds need it to reach Metro. */
const withoutReleaseInternet: ConfigPlugin = (config) =>
  withAndroidFile(config, {
    relativePath: 'release/AndroidManifest.xml',
    contents: RELEASE_MANIFEST,
  });

export default withoutReleaseInternet;
