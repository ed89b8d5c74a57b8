import type { GameRules } from './rules';
import { type Serve, createOpeningServe, getServeSide, rotateServe } from './serveRotation';
import { ZERO_SCORE, countSetsWon, getLeader, getOpponent, incrementScore } from './sides';
import type { BySide, Notice, ScoreState, Side } from './types';
import { type WinCondition, getMatchWinner, isWon } from './winCondition';

/** A match of points and games. */
export interface GameMatchState {
  readonly structure: 'games';
  readonly rules: GameRules;
  readonly bestOf: number;
  readonly firstServer: Side;
  readonly points: BySide<number>;
  readonly completedGames: readonly BySide<number>[];
  readonly serve: Serve;
  readonly hasGameStarted: boolean;
  readonly notice: Notice | null;
  readonly winner: Side | null;
}

export function createGameMatch(
  rules: GameRules,
  bestOf: number,
  firstServer: Side,
): GameMatchState {
  return {
    structure: 'games',
    rules,
    bestOf,
    firstServer,
    points: ZERO_SCORE,
    completedGames: [],
    serve: createOpeningServe(firstServer),
    hasGameStarted: false,
    notice: null,
    winner: null,
  };
}

function isLastPossibleGame({ completedGames, bestOf, winner }: GameMatchState): boolean {
  return completedGames.length === bestOf - 1 && winner === null;
}

/** Returns `null` during a regular game. */
export function getTiebreakCondition(state: GameMatchState): WinCondition | null {
  return state.bestOf > 1 && isLastPossibleGame(state) ? state.rules.tiebreak : null;
}

export function getGameCondition(state: GameMatchState): WinCondition {
  return getTiebreakCondition(state) ?? state.rules.game;
}

export function applyGameRally(state: GameMatchState, rallyWinner: Side): GameMatchState {
  const { rules } = state;
  const isPointScored = rules.scorer === 'rallyWinner' || rallyWinner === state.serve.server;
  const points = isPointScored ? incrementScore(state.points, rallyWinner) : state.points;
  if (isWon(points, getGameCondition(state))) return completeGame(state, points, rallyWinner);

  const serve = rotateServe(state.serve, rallyWinner, points, rules);
  const serveNotice = serve.server === rallyWinner ? 'sideOut' : 'secondServer';
  const notice = isPointScored ? getMidGameNotice(state, points, rallyWinner) : serveNotice;

  // Most rallies end here, and listing the fields replays several times faster than a spread.
  const { structure, bestOf, firstServer, completedGames, winner } = state;
  return {
    structure,
    rules,
    bestOf,
    firstServer,
    points,
    completedGames,
    serve,
    hasGameStarted: true,
    notice,
    winner,
  };
}

function getMidGameNotice(
  state: GameMatchState,
  points: BySide<number>,
  scorer: Side,
): Notice | null {
  const { endSwitch } = state.rules;
  if (!endSwitch) return null;
  const isFirstToMidGame =
    points[scorer] === endSwitch.midGamePoints && getLeader(points) === scorer;
  if (!isFirstToMidGame) return null;
  if (isLastPossibleGame(state)) return 'switchEnds';
  return endSwitch.hasInterval ? 'midGameInterval' : null;
}

function completeGame(
  state: GameMatchState,
  points: BySide<number>,
  gameWinner: Side,
): GameMatchState {
  const completedGames = [...state.completedGames, points];
  const winner = getMatchWinner(completedGames, state.bestOf);
  const nextGame: GameMatchState = {
    ...state,
    points: ZERO_SCORE,
    completedGames,
    hasGameStarted: false,
    notice: state.rules.endSwitch && !winner ? 'switchEnds' : null,
    winner,
  };
  return { ...nextGame, serve: createOpeningServe(getOpeningServer(nextGame, gameWinner)) };
}

function getOpeningServer(state: GameMatchState, lastGameWinner: Side): Side {
  const { completedGames, firstServer } = state;
  if (getTiebreakCondition(state)) {
    const totalPoints = completedGames.reduce((total, game) => ({
      me: total.me + game.me,
      opp: total.opp + game.opp,
    }));
    return getLeader(totalPoints) ?? firstServer;
  }
  if (state.rules.nextGameServer === 'gameWinner') return lastGameWinner;
  return completedGames.length % 2 === 0 ? firstServer : getOpponent(firstServer);
}

export function getGameScoreState(state: GameMatchState): Omit<ScoreState, 'hint'> {
  const { rules, points, serve } = state;
  return {
    points,
    games: countSetsWon(state.completedGames),
    sets: state.completedGames,
    server: serve.server,
    serveSide: getServeSide(serve, points, rules),
    serverNumber: rules.serveRotation === 'twoServers' ? serve.serverNumber : null,
    phase: getTiebreakCondition(state) ? 'tiebreak' : 'regular',
    deuceCount: 0,
    notice: state.notice,
    winner: state.winner,
  };
}
