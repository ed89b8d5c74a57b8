import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, fixedColors, radius, spacing } from '../../constants/theme';
import { useColors } from '../../contexts/ThemeContext';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';

interface OverlayProps {
  readonly label: string;
  readonly children: ReactNode;
  onClose(): void;
}

interface PanelProps extends OverlayProps {
  readonly containerStyle: StyleProp<ViewStyle>;
  readonly panelStyle: StyleProp<ViewStyle>;
  readonly slideDistance: number;
}

/** A panel over a scrim that closes it, for a `transparentModal` route. */
function Panel({
  label,
  children,
  onClose,
  containerStyle,
  panelStyle,
  slideDistance,
}: PanelProps) {
  const { surface, border } = useColors();
  const { top } = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: slideDistance * (1 - progress.get()) }],
  }));

  return (
    <View style={[styles.container, containerStyle, { paddingTop: top + spacing.lg }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          { backgroundColor: surface, borderColor: border },
          panelStyle,
          slideStyle,
        ]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

export function BottomSheet(props: OverlayProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Panel
      {...props}
      containerStyle={styles.sheetContainer}
      panelStyle={[styles.sheet, { paddingBottom: bottom }]}
      slideDistance={160}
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
  dialogContainer: { justifyContent: 'center', padding: spacing.lg },
  dialog: { maxWidth: 340, padding: spacing.xs, borderWidth: 1, borderRadius: radius.sheet },
});
