import { hideAsync } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ProblemScreen } from './components/shared/ProblemScreen';
import { darkColors, lightColors, watchColors } from './constants/theme';
import { PressHistoryContext } from './contexts/PressHistoryContext';
import { ServicesContext, useServices } from './contexts/ServicesContext';
import { StoresContext } from './contexts/StoresContext';
import { ThemeContext } from './contexts/ThemeContext';
import { useAppFonts } from './hooks/useAppFonts';
import { useAsyncResult } from './hooks/useAsyncResult';
import { exitApp } from './hooks/useNavigationActions';
import { NewerDatabaseError } from './services/database/migrations';
import type { Services } from './services/services';
import { openStores } from './store/stores';
import { startWorkoutSync } from './store/workoutSync/startWorkoutSync';
import { createPressHistory } from './utils/clickThrough';

/** Keeps the splash until the fonts and the database are ready. */
function StoresProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const areFontsReady = useAppFonts();
  const launch = useAsyncResult(openStores, services);
  const stores = launch.status === 'loaded' ? launch.value : null;
  const isReady = areFontsReady && launch.status !== 'loading';

  useEffect(() => {
    if (stores) return startWorkoutSync(services, stores);
  }, [services, stores]);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  if (launch.status === 'failed') {
    const problem = launch.error instanceof NewerDatabaseError ? 'databaseNewer' : 'databaseFailed';
    return (
      <SafeAreaProvider>
        <ProblemScreen problem={problem} onRetry={launch.retry} onBack={exitApp} />
      </SafeAreaProvider>
    );
  }
  return <StoresContext value={stores}>{children}</StoresContext>;
}

interface AppProvidersProps {
  readonly services: Services;
  readonly children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [pressHistory] = useState(createPressHistory);
  const phoneColors = useColorScheme() === 'dark' ? darkColors : lightColors;
  const colors = services.formFactor === 'watch' ? watchColors : phoneColors;
  return (
    <ServicesContext value={services}>
      <ThemeContext value={colors}>
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
          <PressHistoryContext value={pressHistory}>
            <StoresProvider>{children}</StoresProvider>
          </PressHistoryContext>
        </GestureHandlerRootView>
      </ThemeContext>
    </ServicesContext>
  );
}
