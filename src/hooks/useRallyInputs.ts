import { use, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { PressHistoryContext } from '../contexts/PressHistoryContext';
import type { BySide, Side } from '../scoring';

const LONG_PRESS_MS = 600;
/** A finger that travels further, in dp, is a drag or a sleeve and scores nothing. */
const MAX_TAP_DISTANCE = 18;
const MENU_SWIPE_DISTANCE = 56;

export interface RallyInput {
  readonly gesture: ComposedGesture;
  /** A gesture sees only its own view's fingers, while this event lists all on the screen. */
  onTouchStart(event: GestureResponderEvent): void;
  /** These two are for accessibility actions, which replace the gestures. */
  onRally(): void;
  onOpenMenu(): void;
}

/** Remembers whether the latest finger joined another, until the next finger comes down alone. */
function createMultiTouchTracker() {
  let isMultiTouch = false;
  return {
    recordTouchStart({ nativeEvent }: GestureResponderEvent) {
      isMultiTouch = nativeEvent.touches.length > 1;
    },
    isMultiTouch: () => isMultiTouch,
  };
}

/** A tap on a half wins it the rally; a long press or a left swipe opens the menu. */
export function useRallyInputs(
  onRally: (side: Side) => void,
  onOpenMenu: () => void,
): BySide<RallyInput> {
  const pressHistory = use(PressHistoryContext);
  const [tracker] = useState(createMultiTouchTracker);

  function createInput(side: Side): RallyInput {
    const tap = Gesture.Tap()
      .withTestId(`tap-${side}`)
      .runOnJS(true)
      .maxDuration(LONG_PRESS_MS)
      .maxDistance(MAX_TAP_DISTANCE)
      .onEnd(({ absoluteX: x, absoluteY: y }, isSuccess) => {
        const press = { controlId: side, x, y, time: performance.now() };
        if (isSuccess && !tracker.isMultiTouch() && !pressHistory.isClickThrough(press))
          onRally(side);
      });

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
      onTouchStart: tracker.recordTouchStart,
      onRally: () => onRally(side),
      onOpenMenu,
    };
  }

  return { me: createInput('me'), opp: createInput('opp') };
}
