import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { noticeTexts } from '../../constants/sportStrings';
import { MIN_TARGET_SIZE, fixedColors, radius, spacing } from '../../constants/theme';
import type { ServeChoiceModel } from '../../hooks/screens/useScoreboard';
import type { Notice } from '../../scoring';
import type { HintLineContent } from '../../utils/hintLine';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { HintTexts } from './HintTexts';

/** A serve choice's button, with a margin above and below that scores nothing. */
const LINE_HEIGHT = MIN_TARGET_SIZE + 2 * spacing.sm;
const MAX_FONT_SCALE = 1.3;

interface HintLineProps extends HintLineContent {
  readonly notice: Notice | null;
  readonly serveChoice: ServeChoiceModel | null;
}

function SwitchEndsPill() {
  return (
    <View style={styles.pill}>
      <Icon name="switchEnds" size={26} color={fixedColors.frame} />
      <Text
        variant="score"
        color={fixedColors.frame}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.pillText}
      >
        {noticeTexts.switchEnds}
      </Text>
    </View>
  );
}

function getFontSize({ call, texts, serveChoice }: HintLineProps): number {
  const isLong = texts.length > 1 || texts[0]?.kind === 'prompt';
  if (call || serveChoice) return isLong ? 18 : 24;
  return isLong ? 24 : 32;
}

/** Keeps its height when empty, so that the halves never move. */
export function HintLine(props: HintLineProps): ReactElement {
  const { call, texts, notice, serveChoice } = props;
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  const isOnlySwitchEnds = texts.length === 1 && notice === 'switchEnds';

  return (
    <View testID="hint-line" style={[styles.line, { height: LINE_HEIGHT * fontScale }]}>
      {call && (
        <Text variant="scoreHero" allowFontScaling={false} style={styles.call}>
          {call}
        </Text>
      )}
      {isOnlySwitchEnds && <SwitchEndsPill />}
      {!isOnlySwitchEnds && texts.length > 0 && (
        <HintTexts
          texts={texts}
          fontSize={getFontSize(props)}
          maxFontScale={MAX_FONT_SCALE}
          isStacked={call !== null}
        />
      )}
      {serveChoice && (
        <Button
          label={serveChoice.label}
          variant="secondary"
          maxFontScale={MAX_FONT_SCALE}
          ignoresClickThrough
          onPress={serveChoice.onPress}
          style={styles.choice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
  call: { fontSize: 42, lineHeight: 50, marginBottom: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: fixedColors.onFill,
  },
  pillText: { marginBottom: spacing.xxs },
  choice: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.lg, borderRadius: radius.full },
});
