import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MIN_TARGET_SIZE, fixedColors, fontFamilies, spacing } from '../../../constants/theme';
import { useColors } from '../../../contexts/ThemeContext';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useMessageText } from '../../../hooks/useMessage';
import { Text } from '../../ui/Text';

export const SMALLEST_WATCH = { width: 192, height: 192 };
const BACK_SWIPE_DISTANCE = 36;
const ROW_GAP = spacing.xs;

interface WatchScreenProps {
  /** Sits above the first row. */
  readonly header: ReactNode;
  readonly children: ReactNode;
  onBack(): void;
}

/** A list whose first and last rows scroll to the center, and which a right swipe leaves. */
export function WatchList({ header, children, onBack }: WatchScreenProps): ReactElement {
  const [{ height }, onLayout] = useLayoutSize(SMALLEST_WATCH);
  // The first screenful is laid out for the smallest watch, and centered on a larger one.
  const centeringStyle = {
    paddingTop: Math.max(height - SMALLEST_WATCH.height, 0) / 2,
    paddingBottom: (height - MIN_TARGET_SIZE) / 2,
  };
  const backSwipe = Gesture.Pan()
    .withTestId('back-swipe')
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX(BACK_SWIPE_DISTANCE)
    .failOffsetY([-BACK_SWIPE_DISTANCE, BACK_SWIPE_DISTANCE])
    .onEnd(({ translationX }, isSuccess) => {
      if (isSuccess && translationX > 0) onBack();
    });

  return (
    <GestureDetector gesture={backSwipe} touchAction="pan-y">
      <View onLayout={onLayout} style={[styles.fill, { backgroundColor: useColors().background }]}>
        <ScrollView tabIndex={0} contentContainerStyle={[styles.rows, centeringStyle]}>
          <View style={styles.header}>{header}</View>
          {children}
        </ScrollView>
      </View>
    </GestureDetector>
  );
}

/** A `WatchList` that also shows the current message, in a band that lets touches through. */
export function WatchScreen(props: WatchScreenProps): ReactElement {
  const message = useMessageText();
  return (
    <View style={styles.fill}>
      <WatchList {...props} />
      {message && (
        <View style={styles.message}>
          <Text variant="tag" color={fixedColors.onWarning} isCentered>
            {message}
          </Text>
        </View>
      )}
    </View>
  );
}

export function WatchTitle({ children }: { readonly children: string }): ReactElement {
  return (
    <Text role="heading" variant="label" isCentered style={styles.title}>
      {children}
    </Text>
  );
}

export function WatchCaption({ children }: { readonly children: string }): ReactElement {
  return (
    <Text variant="tag" isSecondary isCentered style={styles.caption}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  rows: { gap: ROW_GAP, paddingHorizontal: '6%' },
  header: {
    minHeight: (SMALLEST_WATCH.height - MIN_TARGET_SIZE) / 2 - ROW_GAP,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
  title: { fontFamily: fontFamilies.bold },
  caption: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
  message: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    minHeight: '40%',
    justifyContent: 'flex-end',
    paddingTop: 26,
    paddingBottom: spacing.md,
    paddingHorizontal: '19%',
    backgroundColor: fixedColors.warning,
    pointerEvents: 'none',
  },
});
