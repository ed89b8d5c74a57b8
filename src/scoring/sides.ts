import type { BySide, ServeSide, SetScore, Side } from './types';

export const ZERO_SCORE: BySide<number> = { me: 0, opp: 0 };

export function getOpponent(side: Side): Side {
  return side === 'me' ? 'opp' : 'me';
}

export function getOtherServeSide(serveSide: ServeSide): ServeSide {
  return serveSide === 'right' ? 'left' : 'right';
}

export function incrementScore(score: BySide<number>, side: Side): BySide<number> {
  return side === 'me'
    ? { me: score.me + 1, opp: score.opp }
    : { me: score.me, opp: score.opp + 1 };
}

export function getTotal(score: BySide<number>): number {
  return score.me + score.opp;
}

/** Returns `null` when the score is level. */
export function getLeader(score: BySide<number>): Side | null {
  if (score.me === score.opp) return null;
  return score.me > score.opp ? 'me' : 'opp';
}

export function countSetsWon(sets: readonly SetScore[]): BySide<number> {
  const wonByMeCount = sets.filter((set) => set.me > set.opp).length;
  return { me: wonByMeCount, opp: sets.length - wonByMeCount };
}
