// Fast Refresh in the browser needs this to be the first import.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from '../src/createApp';
import { PreviewFrame } from './PreviewFrame';
import { adaptBrowser } from './adaptBrowser';
import { createDevServices } from './createDevServices';
import { readLaunchOptions } from './launchOptions';

if (Platform.OS === 'web') adaptBrowser();

const options = readLaunchOptions();
const App = createApp(createDevServices(options));

registerRootComponent(function DevApp() {
  return (
    <PreviewFrame watchDiameter={options.watch}>
      <App />
    </PreviewFrame>
  );
});
