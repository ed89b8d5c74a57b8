import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScoredMatch } from '../../services/match/matchDetail';
import { formatColumns, getPlayedColumns } from '../../utils/scoreFormat';
import { Text, type TextProps } from '../ui/Text';

const MAX_REGULAR_COLUMN_COUNT = 3;

interface ScoreTextProps extends TextProps {
  readonly match: ScoredMatch;
  /** `long` applies to a score of more than three sets or games. */
  readonly fontSizes: { readonly regular: number; readonly long: number };
}

/** The whole score in a line, as in "6-4, 3-6, [10-7]". */
export function ScoreText({ match, fontSizes, style, ...props }: ScoreTextProps): ReactElement {
  const columns = getPlayedColumns(match);
  const fontSize = columns.length > MAX_REGULAR_COLUMN_COUNT ? fontSizes.long : fontSizes.regular;
  return (
    <Text
      variant="scoreSmall"
      style={[styles.text, { fontSize, lineHeight: fontSize * 1.25 }, style]}
      {...props}
    >
      {formatColumns(columns)}
    </Text>
  );
}

// Narrower than tabular digits, so that five games fit on one line.
const styles = StyleSheet.create({ text: { fontVariant: ['proportional-nums'] } });
