import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius } from '../src/constants/theme';

interface PreviewFrameProps {
  /** In dp. Without it the app fills the window. */
  readonly watchDiameter: number | undefined;
  readonly children: ReactNode;
}

export function PreviewFrame({ watchDiameter, children }: PreviewFrameProps): ReactElement {
  if (!watchDiameter) {
    return (
      <View role="main" style={styles.window}>
        {children}
      </View>
    );
  }
  return (
    <View role="main" style={[styles.window, styles.watchBackdrop]}>
      <View style={styles.bezel}>
        <View
          testID="watch-screen"
          style={[styles.watchScreen, { width: watchDiameter, height: watchDiameter }]}
        >
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  watchBackdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.slate200,
  },
  bezel: { padding: 6, borderRadius: radius.full, backgroundColor: palette.slate800 },
  watchScreen: { borderRadius: radius.full, overflow: 'hidden' },
});
