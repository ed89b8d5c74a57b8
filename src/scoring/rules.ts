import type { RuleVersion } from './types';
import type { WinCondition } from './winCondition';

/** Points make games, and games make sets. */
export interface SetRules {
  readonly structure: 'sets';
  readonly game: WinCondition;
  readonly set: WinCondition;
  readonly tiebreak: WinCondition;
  /** Replaces the last possible set of a match of several sets. */
  readonly matchTiebreak: WinCondition | null;
  /** The name of the rally that is played when both sides are one point short of `game.cap`. */
  readonly capPoint: 'starPoint' | 'decidingPoint' | null;
  readonly serveSide: 'pointParity' | 'none';
  readonly tiebreakEndSwitch: { readonly firstPoint: number; readonly interval: number };
}

/** Points make games, and there are no sets. */
export interface GameRules {
  readonly structure: 'games';
  readonly game: WinCondition;
  /** Replaces the last possible game of a match of several games, and opens a server choice. */
  readonly tiebreak: WinCondition | null;
  readonly scorer: 'rallyWinner' | 'server';
  readonly serveRotation: 'rallyWinner' | 'everyTwoPoints' | 'twoServers';
  readonly nextGameServer: 'gameWinner' | 'alternating';
  readonly serveSide: 'serverScoreParity' | 'alternating' | 'alternatingWithChoice' | 'none';
  /** Ends switch after each game, and at `midGamePoints` in the last possible game. */
  readonly endSwitch: { readonly midGamePoints: number; readonly hasInterval: boolean } | null;
}

type Rules = SetRules | GameRules;

const TENNIS: SetRules = {
  structure: 'sets',
  game: { target: 4, winMargin: 2, cap: null },
  set: { target: 6, winMargin: 2, cap: 7 },
  tiebreak: { target: 7, winMargin: 2, cap: null },
  matchTiebreak: null,
  capPoint: null,
  serveSide: 'pointParity',
  tiebreakEndSwitch: { firstPoint: 6, interval: 6 },
};

const BADMINTON_21: GameRules = {
  structure: 'games',
  game: { target: 21, winMargin: 2, cap: 30 },
  tiebreak: null,
  scorer: 'rallyWinner',
  serveRotation: 'rallyWinner',
  nextGameServer: 'gameWinner',
  serveSide: 'serverScoreParity',
  endSwitch: { midGamePoints: 11, hasInterval: true },
};

const GAME_TO_11: WinCondition = { target: 11, winMargin: 2, cap: null };

/** Stored matches replay through these rows, so a released row never changes its meaning. */
export const RULES: Readonly<Record<RuleVersion, Rules>> = {
  tennis: TENNIS,
  'padel-star-point': {
    ...TENNIS,
    game: { target: 4, winMargin: 2, cap: 6 },
    capPoint: 'starPoint',
  },
  'beach-tennis': {
    ...TENNIS,
    game: { target: 4, winMargin: 2, cap: 4 },
    matchTiebreak: { target: 10, winMargin: 2, cap: null },
    capPoint: 'decidingPoint',
    serveSide: 'none',
    tiebreakEndSwitch: { firstPoint: 1, interval: 4 },
  },
  'badminton-21': BADMINTON_21,
  'badminton-3x15': {
    ...BADMINTON_21,
    game: { target: 15, winMargin: 2, cap: 21 },
    endSwitch: { midGamePoints: 8, hasInterval: true },
  },
  squash: {
    structure: 'games',
    game: GAME_TO_11,
    tiebreak: null,
    scorer: 'rallyWinner',
    serveRotation: 'rallyWinner',
    nextGameServer: 'gameWinner',
    serveSide: 'alternatingWithChoice',
    endSwitch: null,
  },
  'table-tennis': {
    structure: 'games',
    game: GAME_TO_11,
    tiebreak: null,
    scorer: 'rallyWinner',
    serveRotation: 'everyTwoPoints',
    nextGameServer: 'alternating',
    serveSide: 'none',
    endSwitch: { midGamePoints: 5, hasInterval: false },
  },
  'pickleball-side-out': {
    structure: 'games',
    game: GAME_TO_11,
    tiebreak: null,
    scorer: 'server',
    serveRotation: 'twoServers',
    nextGameServer: 'alternating',
    serveSide: 'alternating',
    endSwitch: { midGamePoints: 6, hasInterval: false },
  },
  'racquetball-side-out': {
    structure: 'games',
    game: { target: 15, winMargin: 1, cap: null },
    tiebreak: { target: 11, winMargin: 1, cap: null },
    scorer: 'server',
    serveRotation: 'rallyWinner',
    nextGameServer: 'alternating',
    serveSide: 'none',
    endSwitch: null,
  },
};

export function hasStarPoint(ruleVersion: RuleVersion): boolean {
  const rules = RULES[ruleVersion];
  return rules.structure === 'sets' && rules.capPoint === 'starPoint';
}

export function hasSets(ruleVersion: RuleVersion): boolean {
  return RULES[ruleVersion].structure === 'sets';
}
