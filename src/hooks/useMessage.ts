import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '../constants/strings';
import { useStores } from '../contexts/StoresContext';

export const MESSAGE_DURATION_MS = 6_000;

/** Returns the text of the current message on the focused screen, and `null` on any other. */
export function useMessageText(): string | null {
  const isFocused = useIsFocused();
  const code = useStore(useStores().messageStore, ({ message }) => isFocused && message?.code);
  return code ? strings.messages[code] : null;
}

/** Announces each message and clears it after its display time. Used once, at the root. */
export function useMessageLifecycle(): void {
  const { messageStore } = useStores();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function handleChange() {
      const { message, clearMessage } = messageStore.getState();
      clearTimeout(timer);
      if (!message) return;
      AccessibilityInfo.announceForAccessibility(strings.messages[message.code]);
      timer = setTimeout(clearMessage, MESSAGE_DURATION_MS);
    }
    handleChange();
    const unsubscribe = messageStore.subscribe(handleChange);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [messageStore]);
}
