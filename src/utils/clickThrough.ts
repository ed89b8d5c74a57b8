// The first tap of a double tap can change the screen, so that the second lands on whatever now
// lies under the finger. Controls that change the score ignore such a click-through.

const MAX_INTERVAL_MS = 500;
/** In dp. A deliberate tap elsewhere counts, however soon it follows. */
const MAX_DISTANCE = 20;

export interface Press {
  readonly controlId: string;
  readonly x: number;
  readonly y: number;
  /** From `performance.now()`, which a change of the device's clock does not affect. */
  readonly time: number;
}

export interface PressHistory {
  recordPress(press: Press): void;
  /** Returns whether `press` repeats the last recorded press, but on another control. */
  isClickThrough(press: Press): boolean;
}

export function createPressHistory(): PressHistory {
  let lastPress: Press | null = null;
  return {
    recordPress(press) {
      lastPress = press;
    },
    isClickThrough: ({ controlId, x, y, time }) =>
      lastPress !== null &&
      controlId !== lastPress.controlId &&
      time - lastPress.time <= MAX_INTERVAL_MS &&
      Math.hypot(x - lastPress.x, y - lastPress.y) <= MAX_DISTANCE,
  };
}
