import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStores } from '../contexts/StoresContext';

/** Reads the health permission on mount, and on each return from the system's settings. */
export function usePermissionCheck(): void {
  const { healthAccessStore } = useStores();

  useEffect(() => {
    const { checkPermission } = healthAccessStore.getState();
    void checkPermission();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void checkPermission();
    });
    return () => subscription.remove();
  }, [healthAccessStore]);
}
