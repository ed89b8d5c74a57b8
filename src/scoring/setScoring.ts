import type { SetRules } from './rules';
import { ZERO_SCORE, getOpponent, getTotal, incrementScore } from './sides';
import type { BySide, Notice, Phase, ScoreState, SetScore, Side } from './types';
import { type WinCondition, getMatchWinner, isWon } from './winCondition';

/** A match of points, games and sets. */
export interface SetMatchState {
  readonly structure: 'sets';
  readonly rules: SetRules;
  readonly bestOf: number;
  readonly points: BySide<number>;
  readonly games: BySide<number>;
  readonly sets: readonly SetScore[];
  /** Serves the current game, or the first point of the current tiebreak. */
  readonly gameServer: Side;
  readonly winner: Side | null;
}

export function createSetMatch(rules: SetRules, bestOf: number, firstServer: Side): SetMatchState {
  return {
    structure: 'sets',
    rules,
    bestOf,
    points: ZERO_SCORE,
    games: ZERO_SCORE,
    sets: [],
    gameServer: firstServer,
    winner: null,
  };
}

function isMatchTiebreak({ rules, bestOf, sets, winner }: SetMatchState): boolean {
  const isDecidingSet = bestOf > 1 && sets.length === bestOf - 1 && winner === null;
  return rules.matchTiebreak !== null && isDecidingSet;
}

/** Returns `null` during a regular game. */
function getTiebreakCondition(state: SetMatchState): WinCondition | null {
  const { rules, games } = state;
  if (isMatchTiebreak(state)) return rules.matchTiebreak;
  return games.me === rules.set.target && games.opp === rules.set.target ? rules.tiebreak : null;
}

export function applySetRally(state: SetMatchState, rallyWinner: Side): SetMatchState {
  const points = incrementScore(state.points, rallyWinner);
  const tiebreakCondition = getTiebreakCondition(state);
  if (isWon(points, tiebreakCondition ?? state.rules.game)) {
    return completeGame(state, rallyWinner, tiebreakCondition ? points : null);
  }

  // Most rallies end here, and listing the fields replays several times faster than a spread.
  const { structure, rules, bestOf, games, sets, gameServer, winner } = state;
  return { structure, rules, bestOf, points, games, sets, gameServer, winner };
}

function completeGame(
  state: SetMatchState,
  gameWinner: Side,
  tiebreak: BySide<number> | null,
): SetMatchState {
  const games = incrementScore(state.games, gameWinner);
  const nextGame = {
    ...state,
    points: ZERO_SCORE,
    games,
    gameServer: getOpponent(state.gameServer),
  };
  if (tiebreak) return completeSet(nextGame, { ...games, tiebreak });
  return isWon(games, state.rules.set) ? completeSet(nextGame, games) : nextGame;
}

function completeSet(state: SetMatchState, set: SetScore): SetMatchState {
  const sets = [...state.sets, set];
  return { ...state, games: ZERO_SCORE, sets, winner: getMatchWinner(sets, state.bestOf) };
}

/** In a tiebreak the side due serves once, then each side twice. */
function getServer(state: SetMatchState): Side {
  if (!getTiebreakCondition(state)) return state.gameServer;
  const serveTurnIndex = Math.ceil(getTotal(state.points) / 2);
  return serveTurnIndex % 2 === 0 ? state.gameServer : getOpponent(state.gameServer);
}

function countDeuces(state: SetMatchState): number {
  if (getTiebreakCondition(state)) return 0;
  const firstDeucePoints = state.rules.game.target - 1;
  return Math.max(0, Math.min(state.points.me, state.points.opp) - firstDeucePoints + 1);
}

/** Returns the name of the next rally if it decides the game for either side. */
export function getCapPoint(state: SetMatchState): SetRules['capPoint'] {
  const { rules, points } = state;
  const isLevelBeforeCap = points.me === points.opp && points.me + 1 === rules.game.cap;
  return isLevelBeforeCap && !getTiebreakCondition(state) ? rules.capPoint : null;
}

function getPhase(state: SetMatchState): Phase {
  if (isMatchTiebreak(state)) return 'matchTiebreak';
  if (getTiebreakCondition(state)) return 'tiebreak';
  if (countDeuces(state) === 0) return 'regular';
  if (getCapPoint(state) === 'starPoint') return 'starPoint';
  return state.points.me === state.points.opp ? 'deuce' : 'advantage';
}

function getServeSide(state: SetMatchState): ScoreState['serveSide'] {
  // On the Star Point the receivers choose the side.
  if (state.rules.serveSide === 'none' || getCapPoint(state) === 'starPoint') return null;
  return getTotal(state.points) % 2 === 0 ? 'right' : 'left';
}

function getNotice(state: SetMatchState): Notice | null {
  const pointCount = getTotal(state.points);
  if (pointCount === 0) {
    // Between sets, the game count of the completed set decides.
    const games = getTotal(state.games) > 0 ? state.games : (state.sets.at(-1) ?? ZERO_SCORE);
    return getTotal(games) % 2 === 1 ? 'switchEnds' : null;
  }
  if (!getTiebreakCondition(state)) return null;
  const { firstPoint, interval } = state.rules.tiebreakEndSwitch;
  return (pointCount - firstPoint) % interval === 0 ? 'switchEnds' : null;
}

export function getSetScoreState(state: SetMatchState): Omit<ScoreState, 'hint'> {
  return {
    points: state.points,
    games: state.games,
    sets: state.sets,
    server: getServer(state),
    serveSide: getServeSide(state),
    serverNumber: null,
    phase: getPhase(state),
    deuceCount: countDeuces(state),
    notice: state.winner ? null : getNotice(state),
    winner: state.winner,
  };
}
