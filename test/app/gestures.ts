import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { GestureDetector, type GestureType, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { strings } from '../../src/constants/strings';
import type { Side } from '../../src/scoring';
import { type Rally, parseRallies } from '../rallies';
import { performInput } from './launchApp';
import type { ScreenElement } from './queries';

const ROW_WIDTH = 320;

function listGestures(detector: ScreenElement): GestureType[] {
  return detector.props.gesture.toGestureArray();
}

/** Searches the top screen only, because the screens beneath it use the same test ids. */
export function queryGesture(testId: string): GestureType | undefined {
  return screen
    .UNSAFE_queryAllByType(GestureDetector)
    .filter((detector) => !isHiddenFromAccessibility(detector))
    .flatMap(listGestures)
    .find((gesture) => gesture.config.testId === testId);
}

function getGesture(testId: string): GestureType {
  const gesture = queryGesture(testId);
  if (!gesture) throw new Error(`The top screen has no gesture with testId ${testId}`);
  return gesture;
}

/** `touchCount` includes the fingers that are already on the screen. */
export function touchHalf(side: Side, touchCount = 1): void {
  const half = screen.getByRole('button', { name: strings.scoreboard.rallyWonBy[side] });
  fireEvent(half, 'touchStart', { nativeEvent: { touches: Array(touchCount).fill({}) } });
}

export function releaseHalf(side: Side): void {
  fireGestureHandler(getGesture(`tap-${side}`));
}

/** Taps faster than the commits. A string is the notation of `parseRallies`. */
export function tapRallies(rallies: string | readonly Rally[]): Promise<void> {
  const parsedRallies = typeof rallies === 'string' ? parseRallies(rallies) : rallies;
  const tapGestures = { me: getGesture('tap-me'), opp: getGesture('tap-opp') };
  return performInput(() => {
    for (const { side } of parsedRallies) fireGestureHandler(tapGestures[side]);
  });
}

/** The tap recognizer fails, as it does for a finger that travels too far. */
export function dragAcrossHalf(side: Side): Promise<void> {
  return performInput(() => {
    touchHalf(side);
    fireGestureHandler(getGesture(`tap-${side}`), [{ state: State.FAILED }]);
  });
}

export function longPressHalf(side: Side): Promise<void> {
  return performInput(() => fireGestureHandler(getGesture(`long-press-${side}`)));
}

export function swipeHalfLeft(side: Side): Promise<void> {
  return performInput(() =>
    fireGestureHandler(getGesture(`left-swipe-${side}`), [{ translationX: -100 }]),
  );
}

/** The watch's back gesture. */
export function swipeRight(): Promise<void> {
  return performInput(() => fireGestureHandler(getGesture('back-swipe'), [{ translationX: 100 }]));
}

function findEnclosingPan(element: ScreenElement | null): GestureType {
  if (!element) throw new Error('element has no enclosing pan gesture');
  const gestures = element.type === GestureDetector ? listGestures(element) : [];
  const pan = gestures.find((gesture) => gesture.handlerName === 'PanGestureHandler');
  return pan ?? findEnclosingPan(element.parent);
}

/** Lays the row out first, because a row without a width springs shut. */
export function swipeRowLeft(row: ScreenElement): Promise<void> {
  const translations = [0, -20, -ROW_WIDTH].map((translationX) => ({ translationX }));
  return performInput(() => {
    fireEvent(row, 'layout', { nativeEvent: { layout: { width: ROW_WIDTH } } });
    fireGestureHandler(findEnclosingPan(row), translations);
  });
}
