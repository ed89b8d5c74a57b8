import { type MatchState, applyEvent } from './matchState';
import { getScoreState } from './scoreState';
import { getOpponent, getTotal } from './sides';
import type { BySide, ScoreState, ScoringEvent, Side } from './types';

export interface SideStatistics {
  ralliesWon: number;
  ralliesServed: number;
  ralliesWonOnServe: number;
  longestStreak: number;
  /** Both stay 0 in a sport without sets. */
  breakPoints: number;
  breakPointsWon: number;
}

export interface MatchStatistics {
  readonly sides: BySide<SideStatistics>;
  /** My lead in rallies won, after each rally. */
  readonly momentum: readonly number[];
  /** The index in `momentum` of the first rally of each set, or of each game without sets. */
  readonly setStartIndexes: readonly number[];
}

function createSideStatistics(): SideStatistics {
  return {
    ralliesWon: 0,
    ralliesServed: 0,
    ralliesWonOnServe: 0,
    longestStreak: 0,
    breakPoints: 0,
    breakPointsWon: 0,
  };
}

/** The receiver can win a regular game with the next rally. */
function isBreakPoint(state: MatchState, { server, phase }: ScoreState): boolean {
  if (state.structure !== 'sets' || phase === 'tiebreak' || phase === 'matchTiebreak') return false;
  const outcome = applyEvent(state, { kind: 'point', side: getOpponent(server) });
  return getTotal(outcome.points) === 0;
}

export function computeStatistics(
  initialState: MatchState,
  events: readonly ScoringEvent[],
): MatchStatistics {
  const sides = { me: createSideStatistics(), opp: createSideStatistics() };
  const momentum: number[] = [];
  const setStartIndexes: number[] = [];
  let state = initialState;
  let streakSide: Side | null = null;
  let streakLength = 0;

  for (const event of events) {
    if (event.kind === 'point' && !state.winner) {
      const score = getScoreState(state);
      const rallyWinner = sides[event.side];
      const isWonOnServe = event.side === score.server;

      rallyWinner.ralliesWon += 1;
      sides[score.server].ralliesServed += 1;
      if (isWonOnServe) rallyWinner.ralliesWonOnServe += 1;

      if (isBreakPoint(state, score)) {
        sides[getOpponent(score.server)].breakPoints += 1;
        if (!isWonOnServe) rallyWinner.breakPointsWon += 1;
      }

      streakLength = event.side === streakSide ? streakLength + 1 : 1;
      streakSide = event.side;
      rallyWinner.longestStreak = Math.max(rallyWinner.longestStreak, streakLength);

      if (setStartIndexes.length === score.sets.length) setStartIndexes.push(momentum.length);
      momentum.push(sides.me.ralliesWon - sides.opp.ralliesWon);
    }
    state = applyEvent(state, event);
  }
  return { sides, momentum, setStartIndexes };
}
