import { countSetsWon } from './sides';
import type { BySide, SetScore, Side } from './types';

/** What wins a game or tiebreak (counted in points) or a set (counted in games). */
export interface WinCondition {
  readonly target: number;
  readonly winMargin: number;
  /** The count that wins whatever the lead. */
  readonly cap: number | null;
}

export function isWon(score: BySide<number>, condition: WinCondition): boolean {
  const leadingCount = Math.max(score.me, score.opp);
  const lead = Math.abs(score.me - score.opp);
  const hasReachedCap = leadingCount === condition.cap;
  return hasReachedCap || (leadingCount >= condition.target && lead >= condition.winMargin);
}

export function getMatchWinner(sets: readonly SetScore[], bestOf: number): Side | null {
  const setsWon = countSetsWon(sets);
  if (setsWon.me > bestOf / 2) return 'me';
  if (setsWon.opp > bestOf / 2) return 'opp';
  return null;
}
