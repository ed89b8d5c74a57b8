// Fast Refresh in the browser needs this to be the first import.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '../src/createApp';
import { PreviewFrame } from './PreviewFrame';
import { createDevServices } from './createDevServices';
import { readLaunchOptions } from './launchOptions';

const options = readLaunchOptions();
const App = createApp(createDevServices(options));

registerRootComponent(function DevApp() {
  return (
    <PreviewFrame watchDiameter={options.watch}>
      <App />
    </PreviewFrame>
  );
});
