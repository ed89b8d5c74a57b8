import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sportNames } from '../../constants/sportStrings';
import { strings } from '../../constants/strings';
import { fixedColors, radius, spacing } from '../../constants/theme';
import type { MatchSummaryModel } from '../../hooks/screens/useMatchSummary';
import type { Side } from '../../scoring';
import { type ScoreColumn, formatScore, getPlayedColumns } from '../../utils/scoreFormat';
import { ScoreTable } from '../shared/ScoreTable';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function ResultCard({
  match,
  result,
  date,
}: Pick<MatchSummaryModel, 'match' | 'result' | 'date'>): ReactElement {
  const fill = match.winner ? fixedColors.sideFills[match.winner] : fixedColors.neutralFill;
  const getCellColors = ({ winner }: ScoreColumn, side: Side) =>
    winner === side ? { text: fill, fill: fixedColors.onFill } : { text: fixedColors.onFill };

  return (
    <View style={[styles.card, { backgroundColor: fill }]}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="caption" color={fixedColors.onFill}>
            {sportNames[match.sport]} · {date}
          </Text>
          <Text
            role="heading"
            variant="scoreHero"
            color={fixedColors.onFill}
            maxFontSizeMultiplier={1.1}
          >
            {strings.summary.headlines[result]}
          </Text>
        </View>
        <Icon
          name={result}
          size={48}
          color={result === 'won' ? fixedColors.serveDot : fixedColors.onFill}
        />
      </View>
      <View accessible role="img" aria-label={formatScore(match)}>
        <ScoreTable
          columns={getPlayedColumns(match)}
          labelColor={fixedColors.onFill}
          getCellColors={getCellColors}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.sheet - spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
});
