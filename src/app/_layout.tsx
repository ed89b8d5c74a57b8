import { DefaultTheme, type ErrorBoundaryProps, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ProblemScreen } from '../components/shared/ProblemScreen';
import { useColors } from '../contexts/ThemeContext';
import { useMessageLifecycle } from '../hooks/useMessage';
import { exitApp } from '../hooks/useNavigationActions';

/** The Sport Picker lies under every other screen, also after a link. */
export const unstable_settings = { anchor: 'index' };

/** No back swipe, which a sleeve or a hand would trigger during play. */
const MATCH_OPTIONS = { gestureEnabled: false, animation: 'fade' } as const;
const OVERLAY_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return <ProblemScreen problem="renderFailed" onRetry={retry} onBack={exitApp} />;
}

/** Leads home, because a screen that failed is likely to fail again. */
function ScreenErrorBoundary(): ReactElement {
  return <ProblemScreen problem="renderFailed" />;
}

export default function RootLayout(): ReactElement {
  const { background } = useColors();
  useMessageLifecycle();

  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <StatusBar style="auto" />
      <Stack
        unstable_screenErrorBoundary={ScreenErrorBoundary}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="index" />
        <Stack.Screen name="scoreboard" options={MATCH_OPTIONS} />
        <Stack.Screen name="summary" options={MATCH_OPTIONS} />
        <Stack.Screen name="menu" options={OVERLAY_OPTIONS} />
        <Stack.Screen name="confirm-end" options={OVERLAY_OPTIONS} />
        <Stack.Screen name="confirm-abandon" options={OVERLAY_OPTIONS} />
        <Stack.Screen name="confirm-delete" options={OVERLAY_OPTIONS} />
      </Stack>
    </ThemeProvider>
  );
}
