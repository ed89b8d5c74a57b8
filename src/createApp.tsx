import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { AppProviders } from './AppProviders';
import type { Services } from './services/services';

const routes = require.context('./app');

/** Returns the root component of an app that runs on `services`. */
export function createApp(services: Services): ComponentType {
  void preventAutoHideAsync();
  return function App() {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
