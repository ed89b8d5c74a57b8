import { strings } from '../constants/strings';
import { type BySide, type RuleVersion, type SideStatistics, hasSets } from '../scoring';

interface StatisticValue {
  readonly text: string;
  /** Sets the side's share of the bar. */
  readonly weight: number;
}

export interface StatisticRow {
  readonly label: string;
  readonly values: BySide<StatisticValue>;
}

function toCount(count: number): StatisticValue {
  return { text: String(count), weight: count };
}

function toServeRate({ ralliesWonOnServe, ralliesServed }: SideStatistics): StatisticValue {
  if (ralliesServed === 0) return { text: '–', weight: 0 };
  const percentage = Math.round((100 * ralliesWonOnServe) / ralliesServed);
  return { text: `${percentage}%`, weight: percentage };
}

function toBreakPoints({ breakPointsWon, breakPoints }: SideStatistics): StatisticValue {
  return { text: `${breakPointsWon}/${breakPoints}`, weight: breakPointsWon };
}

export function getStatisticRows(
  sides: BySide<SideStatistics>,
  ruleVersion: RuleVersion,
): StatisticRow[] {
  const createRow = (label: string, getValue: (side: SideStatistics) => StatisticValue) => ({
    label,
    values: { me: getValue(sides.me), opp: getValue(sides.opp) },
  });
  return [
    createRow(strings.summary.ralliesWon, (side) => toCount(side.ralliesWon)),
    createRow(strings.summary.wonOnServe, toServeRate),
    createRow(strings.summary.longestStreak, (side) => toCount(side.longestStreak)),
    ...(hasSets(ruleVersion) ? [createRow(strings.summary.breakPoints, toBreakPoints)] : []),
  ];
}
