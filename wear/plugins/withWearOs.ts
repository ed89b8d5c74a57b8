import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withAndroidStyles,
} from 'expo/config-plugins';

const WATCH_FEATURE = 'android.hardware.type.watch';
const STANDALONE_META_DATA = 'com.google.android.wearable.standalone';
/** The activity starts with the splash theme and then switches to the app theme. */
const THEME_NAMES = ['Theme.App.SplashScreen', 'AppTheme'];

const withStandaloneManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    modConfig.modResults.manifest['uses-feature'] = [
      { $: { 'android:name': WATCH_FEATURE, 'android:required': 'true' } },
    ];
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      STANDALONE_META_DATA,
      'true',
    );
    return modConfig;
  });

/** The system's right swipe closes the activity from any screen; the app has its own gesture. */
const withoutSwipeToDismiss: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    for (const themeName of THEME_NAMES) {
      modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
        add: true,
        parent: { name: themeName },
        name: 'android:windowSwipeToDismiss',
        value: 'false',
      });
    }
    return modConfig;
  });

/** Makes the Android project a Wear OS app that needs no paired phone. */
const withWearOs: ConfigPlugin = (config) => withoutSwipeToDismiss(withStandaloneManifest(config));

export default withWearOs;
