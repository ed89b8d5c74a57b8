import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../contexts/StoresContext';
import type { MatchDetail } from '../services/match/matchDetail';

const subscribeToNothing = () => () => {};

export function useCurrentMatch(): MatchDetail | null {
  return useStore(useStores().matchStore, (state) => state.currentMatch);
}

/** Returns the active match, or one that has just ended and whose Summary is still to come. */
export function useOpenMatch(): MatchDetail | null {
  const match = useCurrentMatch();
  return match?.summaryDismissedAt === null ? match : null;
}

/** For a screen under the Scoreboard: it subscribes only while focused, so a tap skips it. */
export function useActiveMatchWhileFocused(): MatchDetail | null {
  const { matchStore } = useStores();
  const subscribe = useIsFocused() ? matchStore.subscribe : subscribeToNothing;
  const match = useSyncExternalStore(subscribe, () => matchStore.getState().currentMatch);
  return match?.status === 'active' ? match : null;
}
