import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../contexts/ServicesContext';

/** Returns the time rounded down to `intervalMs`, and re-renders on each step while focused. */
export function useNow(intervalMs: number): number {
  const { clock } = useServices();
  const isFocused = useIsFocused();

  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function scheduleTick() {
        timer = setTimeout(
          () => {
            onChange();
            scheduleTick();
          },
          intervalMs - (clock.now() % intervalMs),
        );
      }
      if (isFocused) scheduleTick();
      return () => clearTimeout(timer);
    },
    [clock, intervalMs, isFocused],
  );

  return useSyncExternalStore(subscribe, () => Math.floor(clock.now() / intervalMs) * intervalMs);
}
