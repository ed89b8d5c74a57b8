import { useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import type { BySide, Side } from '../scoring';

const LONG_PRESS_MS = 600;
/** A finger that travels further, in dp, is a drag or a sleeve and scores nothing. */
const MAX_TAP_DISTANCE = 18;
const MENU_SWIPE_DISTANCE = 56;

export interface RallyInput {
  readonly gesture: ComposedGesture;
  /** These two are for accessibility actions, which replace the gestures. */
  onRally(): void;
  onOpenMenu(): void;
}

/** Notices several fingers, on one half or across both, until the last of them has ended. */
function createMultiTouchTracker() {
  const touchedSides = new Set<Side>();
  let isMultiTouch = false;
  return {
    addTouches(side: Side, touchCount: number) {
      touchedSides.add(side);
      if (touchCount > 1 || touchedSides.size > 1) isMultiTouch = true;
    },
    endTouches(side: Side) {
      touchedSides.delete(side);
      if (touchedSides.size === 0) isMultiTouch = false;
    },
    isMultiTouch: () => isMultiTouch,
  };
}

/** A tap on a half wins it the rally; a long press or a left swipe opens the menu. */
export function useRallyInputs(
  onRally: (side: Side) => void,
  onOpenMenu: () => void,
): BySide<RallyInput> {
  const [tracker] = useState(createMultiTouchTracker);

  function createInput(side: Side): RallyInput {
    const tap = Gesture.Tap()
      .withTestId(`tap-${side}`)
      .runOnJS(true)
      .maxDuration(LONG_PRESS_MS)
      .maxDistance(MAX_TAP_DISTANCE)
      .onTouchesDown((event) => tracker.addTouches(side, event.numberOfTouches))
      .onEnd((_event, isSuccess) => {
        if (isSuccess && !tracker.isMultiTouch()) onRally(side);
      })
      .onFinalize(() => tracker.endTouches(side));

    const longPress = Gesture.LongPress()
      .withTestId(`long-press-${side}`)
      .runOnJS(true)
      .minDuration(LONG_PRESS_MS)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(() => onOpenMenu());

    const leftSwipe = Gesture.Pan()
      .withTestId(`left-swipe-${side}`)
      .runOnJS(true)
      .maxPointers(1)
      .activeOffsetX(-MENU_SWIPE_DISTANCE)
      .failOffsetY([-MENU_SWIPE_DISTANCE, MENU_SWIPE_DISTANCE])
      .onStart(() => onOpenMenu());

    return {
      gesture: Gesture.Race(tap, longPress, leftSwipe),
      onRally: () => onRally(side),
      onOpenMenu,
    };
  }

  return { me: createInput('me'), opp: createInput('opp') };
}
