import { use, useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { PressHistoryContext } from '../contexts/PressHistoryContext';
import type { Press } from '../utils/clickThrough';

interface PressHandlers {
  onPressIn(event: GestureResponderEvent): void;
  onPress(): void;
}

/** Returns handlers for a `Pressable` that record its presses, and can ignore a click-through. */
export function useGuardedPress(
  onPress: (() => void) | undefined,
  ignoresClickThrough: boolean,
): PressHandlers {
  const pressHistory = use(PressHistoryContext);
  const controlId = useId();
  // Stays `null` for a press by a screen reader, which has no position.
  const pendingPress = useRef<Press | null>(null);

  return {
    onPressIn({ nativeEvent }) {
      const { pageX: x, pageY: y } = nativeEvent;
      pendingPress.current = { controlId, x, y, time: performance.now() };
    },
    onPress() {
      const press = pendingPress.current;
      pendingPress.current = null;
      if (press && ignoresClickThrough && pressHistory.isClickThrough(press)) return;
      if (press) pressHistory.recordPress({ ...press, time: performance.now() });
      onPress?.();
    },
  };
}
