import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { fixedColors, radius, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface BannerProps {
  readonly text: string;
  /** Drops the icon and limits the text's growth, for a narrow space. */
  readonly isCompact?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** A warning that lets every touch through. */
export function Banner({ text, isCompact = false, style }: BannerProps): ReactElement {
  return (
    <View style={[styles.banner, isCompact && styles.compactBanner, style]}>
      {!isCompact && <Icon name="warning" size={20} color={fixedColors.onWarning} />}
      <Text
        variant="labelSmall"
        color={fixedColors.onWarning}
        isCentered={isCompact}
        maxFontSizeMultiplier={isCompact ? 1.3 : undefined}
        style={[styles.text, isCompact && styles.compactText]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: fixedColors.warning,
    pointerEvents: 'none',
  },
  compactBanner: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, minHeight: 44 },
  text: { flex: 1 },
  compactText: { fontSize: 14, lineHeight: 16 },
});
