import { strings } from '../constants/strings';
import {
  type BySide,
  type RuleVersion,
  type SetScore,
  type Side,
  getLeader,
  getTotal,
  hasSets,
} from '../scoring';
import type { ScoredMatch } from '../services/match/matchDetail';

const GAME_POINT_CALLS = ['0', '15', '30', '40'];

export type MatchResult = keyof typeof strings.results;

/** One column of a score table: a completed set or game, the current set, or the current game. */
export interface ScoreColumn {
  readonly kind: 'completed' | 'games' | 'points';
  readonly values: BySide<string>;
  /** The points of the tiebreak that decided a set. */
  readonly tiebreak?: BySide<number>;
  readonly isMatchTiebreak: boolean;
  readonly winner: Side | null;
}

function toTexts({ me, opp }: BySide<number>): BySide<string> {
  return { me: String(me), opp: String(opp) };
}

/** Returns 15, 30, 40 and AD in a regular game of a sport with sets, and plain counts otherwise. */
export function formatPoints({ ruleVersion, score }: ScoredMatch): BySide<string> {
  const { points, phase } = score;
  if (!hasSets(ruleVersion) || phase === 'tiebreak' || phase === 'matchTiebreak') {
    return toTexts(points);
  }
  const formatSide = (side: Side) =>
    phase === 'advantage' && getLeader(points) === side
      ? strings.score.advantage
      : (GAME_POINT_CALLS[points[side]] ?? '40');
  return { me: formatSide('me'), opp: formatSide('opp') };
}

function toCompletedColumn(set: SetScore): ScoreColumn {
  const column = { kind: 'completed', winner: getLeader(set) } as const;
  return set.tiebreak && getTotal(set) === 1
    ? { ...column, values: toTexts(set.tiebreak), isMatchTiebreak: true }
    : { ...column, values: toTexts(set), tiebreak: set.tiebreak, isMatchTiebreak: false };
}

export function getCompletedColumns(match: ScoredMatch): ScoreColumn[] {
  return match.score.sets.map(toCompletedColumn);
}

/** Includes the current set and game of an unfinished match, even at 0-0. */
export function getLiveColumns(match: ScoredMatch): ScoreColumn[] {
  const { games, phase, winner } = match.score;
  const columns = getCompletedColumns(match);
  if (winner) return columns;

  const isMatchTiebreak = phase === 'matchTiebreak';
  if (hasSets(match.ruleVersion) && !isMatchTiebreak) {
    columns.push({ kind: 'games', values: toTexts(games), isMatchTiebreak, winner: null });
  }
  return [
    ...columns,
    { kind: 'points', values: formatPoints(match), isMatchTiebreak, winner: null },
  ];
}

/** Leaves out the trailing columns in which nothing was played. */
export function getPlayedColumns(match: ScoredMatch): ScoreColumn[] {
  const columns = getLiveColumns(match);
  const lastPlayedIndex = columns.findLastIndex(
    ({ values }) => values.me !== '0' || values.opp !== '0',
  );
  return columns.slice(0, Math.max(lastPlayedIndex, 0) + 1);
}

function formatPair({ values: { me, opp }, isMatchTiebreak }: ScoreColumn): string {
  return isMatchTiebreak ? `[${me}-${opp}]` : `${me}-${opp}`;
}

/** The points of an unfinished set stand in parentheses, so that they do not read as a set. */
export function formatColumns(columns: readonly ScoreColumn[]): string {
  return columns
    .map((column, index) => {
      if (columns[index - 1]?.kind === 'games') return ` (${formatPair(column)})`;
      return index === 0 ? formatPair(column) : `, ${formatPair(column)}`;
    })
    .join('');
}

/** For example "6-4, 3-6, [10-7]", with my score first. */
export function formatScore(match: ScoredMatch): string {
  return formatColumns(getPlayedColumns(match));
}

/** For example "Tennis · 6-4". A score of more than `inlineColumnLimit` parts starts a new line. */
export function formatLabeledScore(
  label: string,
  columns: readonly ScoreColumn[],
  inlineColumnLimit: number,
): string {
  if (columns.length === 0) return label;
  return label + (columns.length > inlineColumnLimit ? '\n' : ' · ') + formatColumns(columns);
}

export function formatBestOf(ruleVersion: RuleVersion, bestOf: number): string {
  const { singleSet, singleGame, bestOfSets, bestOfGames } = strings.setup;
  if (hasSets(ruleVersion)) return bestOf === 1 ? singleSet : bestOfSets(bestOf);
  return bestOf === 1 ? singleGame : bestOfGames(bestOf);
}

export function getMatchResult({ winner }: ScoredMatch): MatchResult {
  if (winner === null) return 'abandoned';
  return winner === 'me' ? 'won' : 'lost';
}
