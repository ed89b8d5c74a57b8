import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  MAX_CONTENT_WIDTH,
  MOTION_DURATION_MS,
  fixedColors,
  radius,
  spacing,
} from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { useGuardedPress } from '../../hooks/useGuardedPress';

const CLOSING_DRAG_DISTANCE = 64;

interface OverlayProps {
  readonly label: string;
  /** Stays in view while the children scroll. */
  readonly header?: ReactNode;
  readonly children: ReactNode;
  onClose(): void;
}

interface PanelProps extends OverlayProps {
  readonly containerStyle: StyleProp<ViewStyle>;
  readonly panelStyle: StyleProp<ViewStyle>;
  readonly slideDistance: number;
  readonly dragOffset?: SharedValue<number>;
}

/** A panel over a scrim that closes it, for a `transparentModal` route. */
function Panel({
  label,
  header,
  children,
  onClose,
  slideDistance,
  dragOffset,
  ...props
}: PanelProps) {
  const { surface, border } = useColors();
  const { top } = useSafeAreaInsets();
  const scrimPress = useGuardedPress(onClose, true);
  const progress = useEntranceProgress();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: slideDistance * (1 - progress.get()) + (dragOffset?.get() ?? 0) }],
  }));

  return (
    <View style={[styles.container, props.containerStyle, { paddingTop: top + spacing.lg }]}>
      <Pressable aria-hidden tabIndex={-1} {...scrimPress} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          { backgroundColor: surface, borderColor: border },
          props.panelStyle,
          slideStyle,
        ]}
      >
        {header}
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

/** Dragging its header down closes it. */
export function BottomSheet({ header, ...props }: OverlayProps): ReactElement {
  const { controlOff } = useColors();
  const { bottom } = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSING_DRAG_DISTANCE) props.onClose();
      else dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  return (
    <Panel
      {...props}
      header={
        <GestureDetector gesture={drag}>
          <View style={styles.sheetHeader}>
            <View style={[styles.handle, { backgroundColor: controlOff }]} />
            {header}
          </View>
        </GestureDetector>
      }
      containerStyle={styles.sheetContainer}
      panelStyle={[styles.sheet, { paddingBottom: bottom }]}
      slideDistance={160}
      dragOffset={dragOffset}
    />
  );
}

export function Dialog(props: OverlayProps): ReactElement {
  return (
    <Panel
      {...props}
      containerStyle={styles.dialogContainer}
      panelStyle={styles.dialog}
      slideDistance={16}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', backgroundColor: fixedColors.scrim },
  panel: { flexShrink: 1, width: '100%' },
  content: { gap: spacing.sm, padding: spacing.lg },
  sheetContainer: { justifyContent: 'flex-end' },
  sheet: {
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  sheetHeader: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
  handle: { width: 36, height: 4, alignSelf: 'center', borderRadius: radius.full },
  dialogContainer: { justifyContent: 'center', padding: spacing.lg },
  dialog: { maxWidth: 340, padding: spacing.xs, borderWidth: 1, borderRadius: radius.sheet },
});
