import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { strings } from '../../constants/strings';
import { radius, spacing } from '../../constants/theme';
import { SIDES, type Side } from '../../scoring';
import type { ScoreColumn } from '../../utils/scoreFormat';
import { Text } from '../ui/Text';

/** The window width that the labels and margins take, and that each regular column takes. */
const REQUIRED_WIDTH = { labels: 150, column: 42 };
const MAX_FONT_SCALE = 1.4;

export interface CellColors {
  readonly text: string;
  readonly fill?: string;
}

interface ScoreTableProps {
  readonly columns: readonly ScoreColumn[];
  readonly labelColor: string;
  /** Returns the marks before and after a side's name. */
  renderMarks?(side: Side): { leading: ReactNode; trailing: ReactNode };
  getCellColors(column: ScoreColumn, side: Side): CellColors;
}

interface CellProps {
  readonly column: ScoreColumn;
  readonly side: Side;
  readonly colors: CellColors;
  readonly isCompact: boolean;
}

function Cell({ column, side, colors, isCompact }: CellProps) {
  const value = column.values[side];
  const textProps = { color: colors.text, maxFontSizeMultiplier: isCompact ? 1 : MAX_FONT_SCALE };
  return (
    <View style={[styles.cell, isCompact && styles.compactCell, { backgroundColor: colors.fill }]}>
      <Text variant={isCompact ? 'scoreSmall' : 'score'} {...textProps}>
        {column.isMatchTiebreak ? `[${value}]` : value}
      </Text>
      {column.tiebreak && (
        <Text
          variant="scoreTiny"
          style={[styles.raised, isCompact && styles.compactRaised]}
          {...textProps}
        >
          {column.tiebreak[side]}
        </Text>
      )}
    </View>
  );
}

/** A row for each side and a column for each set, with tiebreak points raised. */
export function ScoreTable({
  columns,
  labelColor,
  renderMarks,
  getCellColors,
}: ScoreTableProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const regularWidth = REQUIRED_WIDTH.labels + columns.length * REQUIRED_WIDTH.column;
  const isCompact = regularWidth * Math.min(fontScale, MAX_FONT_SCALE) > width;

  return (
    <View style={[styles.table, isCompact && styles.compactTable]}>
      <View style={styles.labels}>
        {SIDES.map((side) => {
          const marks = renderMarks?.(side);
          return (
            <View key={side} style={styles.label}>
              {marks?.leading}
              <Text
                variant="labelSmall"
                color={labelColor}
                maxFontSizeMultiplier={isCompact ? 1 : MAX_FONT_SCALE}
              >
                {strings.sides[side]}
              </Text>
              {marks?.trailing}
            </View>
          );
        })}
      </View>
      {columns.map((column, index) => (
        <View key={index} style={styles.column}>
          {SIDES.map((side) => (
            <Cell
              key={side}
              column={column}
              side={side}
              colors={getCellColors(column, side)}
              isCompact={isCompact}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', gap: 6 },
  compactTable: { gap: spacing.xxs },
  labels: { flex: 1, gap: spacing.xs },
  label: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  column: { gap: spacing.xs },
  cell: {
    minWidth: 36,
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xxs,
    borderRadius: radius.sm,
  },
  compactCell: { minWidth: 22, paddingHorizontal: 2.5, paddingTop: spacing.xxs, paddingBottom: 3 },
  raised: { marginTop: spacing.xxs, marginLeft: 1 },
  compactRaised: { marginTop: 0, fontSize: 11 },
});
