export const SIDES = ['me', 'opp'] as const;
export type Side = (typeof SIDES)[number];
export type BySide<Value> = Readonly<Record<Side, Value>>;

/** The server's own right or left. */
export const SERVE_SIDES = ['right', 'left'] as const;
export type ServeSide = (typeof SERVE_SIDES)[number];

export const SPORTS = [
  'tennis',
  'padel',
  'beachTennis',
  'badminton',
  'squash',
  'tableTennis',
  'pickleball',
  'racquetball',
] as const;
export type Sport = (typeof SPORTS)[number];

export const RULE_VERSIONS = [
  'tennis',
  'padel-star-point',
  'beach-tennis',
  'badminton-21',
  'badminton-3x15',
  'squash',
  'table-tennis',
  'pickleball-side-out',
  'racquetball-side-out',
] as const;
export type RuleVersion = (typeof RULE_VERSIONS)[number];

export const PHASES = [
  'regular',
  'deuce',
  'advantage',
  'starPoint',
  'tiebreak',
  'matchTiebreak',
] as const;
export type Phase = (typeof PHASES)[number];

/** Describes the next rally. */
export const HINTS = [
  'starPoint',
  'decidingPoint',
  'matchPoint',
  'setPoint',
  'advantage',
  'gamePoint',
  'deuce',
  'winByTwo',
  'tiebreak',
  'matchTiebreak',
] as const;
export type Hint = (typeof HINTS)[number];

/** Describes what the last rally caused. */
export const NOTICES = ['switchEnds', 'midGameInterval', 'secondServer', 'sideOut'] as const;
export type Notice = (typeof NOTICES)[number];

export type ServeChoice =
  | { readonly kind: 'serveSideChoice'; readonly serveSide: ServeSide }
  | { readonly kind: 'serverChoice'; readonly side: Side };

/** A `point` event names the side that won the rally, whether or not that scores. */
export type ScoringEvent = { readonly kind: 'point'; readonly side: Side } | ServeChoice;

export interface MatchConfig {
  readonly ruleVersion: RuleVersion;
  readonly bestOf: number;
  readonly firstServer: Side;
}

/** The games of a completed set, or the points of a completed game in a sport without sets. */
export interface SetScore extends BySide<number> {
  readonly tiebreak?: BySide<number>;
}

export interface ScoreState {
  /** Raw counts in the current game or tiebreak. */
  readonly points: BySide<number>;
  /** Games in the current set, or games won in a sport without sets. */
  readonly games: BySide<number>;
  /** A match tiebreak is a set of 1-0 with its `tiebreak` points. */
  readonly sets: readonly SetScore[];
  readonly server: Side;
  /** `null` where the rules fix no side. */
  readonly serveSide: ServeSide | null;
  /** `null` outside pickleball. */
  readonly serverNumber: 1 | 2 | null;
  readonly phase: Phase;
  readonly deuceCount: number;
  readonly hint: Hint | null;
  readonly notice: Notice | null;
  readonly winner: Side | null;
}
