import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { SIDES, type Side } from '../../scoring';
import type { ScoreColumn } from '../../utils/scoreFormat';
import { Text } from '../ui/Text';

const MAX_FONT_SCALE = 1.4;

export interface CellColors {
  readonly text: string;
  readonly fill?: string;
}

interface ScoreTableProps {
  readonly columns: readonly ScoreColumn[];
  renderLabel(side: Side): ReactNode;
  getCellColors(column: ScoreColumn, side: Side): CellColors;
}

function Cell({ column, side, colors }: { column: ScoreColumn; side: Side; colors: CellColors }) {
  const value = column.values[side];
  return (
    <View style={[styles.cell, { backgroundColor: colors.fill }]}>
      <Text variant="score" color={colors.text} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {column.isMatchTiebreak ? `[${value}]` : value}
      </Text>
      {column.tiebreak && (
        <Text
          variant="scoreTiny"
          color={colors.text}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.raised}
        >
          {column.tiebreak[side]}
        </Text>
      )}
    </View>
  );
}

/** A row for each side and a column for each set, with tiebreak points raised. */
export function ScoreTable({ columns, renderLabel, getCellColors }: ScoreTableProps): ReactElement {
  // Six columns must leave room for "Opponent" on the narrowest phone.
  const isNarrow = useWindowDimensions().width < 360 && columns.length > 4;
  const columnStyle = { minWidth: isNarrow ? 22 : 36 };
  return (
    <View style={styles.table}>
      <View style={styles.labels}>
        {SIDES.map((side) => (
          <View key={side} style={styles.label}>
            {renderLabel(side)}
          </View>
        ))}
      </View>
      {columns.map((column, index) => (
        <View key={index} style={[styles.column, columnStyle]}>
          {SIDES.map((side) => (
            <Cell key={side} column={column} side={side} colors={getCellColors(column, side)} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', gap: spacing.xxs },
  labels: { flex: 1, gap: spacing.xs },
  label: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  column: { gap: spacing.xs },
  cell: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xxs,
    borderRadius: radius.sm,
  },
  raised: { marginTop: spacing.xxs, marginLeft: 1 },
});
