import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { fixedColors } from '../../constants/theme';
import type { HintText } from '../../utils/hintLine';
import { Text } from '../ui/Text';

interface HintTextsProps {
  readonly texts: readonly HintText[];
  readonly fontSize: number;
  readonly maxFontScale: number;
  /** Puts each text on a line of its own. */
  readonly isStacked: boolean;
}

/** The notice in white and the hint in yellow, as in "Switch ends · Set point". */
export function HintTexts({
  texts,
  fontSize,
  maxFontScale,
  isStacked,
}: HintTextsProps): ReactElement {
  const sizeStyle = { fontSize, lineHeight: fontSize * 1.2 };
  const textProps = { variant: 'score', maxFontSizeMultiplier: maxFontScale } as const;
  return (
    <Text
      {...textProps}
      isCentered
      numberOfLines={2}
      adjustsFontSizeToFit
      style={[styles.line, sizeStyle]}
    >
      {texts.map(({ kind, text }, index) => (
        <Fragment key={kind}>
          {index > 0 && (isStacked ? '\n' : ' · ')}
          <Text
            {...textProps}
            color={kind === 'hint' ? fixedColors.serveDot : undefined}
            style={sizeStyle}
          >
            {text}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The padding keeps descenders inside the clipped box.
  line: { flexShrink: 1, paddingVertical: 1 },
});
