import {
  type BySide,
  type MatchConfig,
  type ScoreState,
  type ScoringEvent,
  type Side,
  applyEvent,
  countSetsWon,
  createInitialState,
  getLeader,
  getOpponent,
  getScoreState,
  getServeChoice,
  replayEvents,
} from '../src/scoring';

export type Rally = Extract<ScoringEvent, { kind: 'point' }>;

const DEFAULT_CONFIG: MatchConfig = { ruleVersion: 'tennis', bestOf: 3, firstServer: 'me' };
const POINTS_PER_LOVE_GAME = 4;

export function repeatRally(side: Side, count: number): Rally[] {
  return Array.from({ length: count }, () => ({ kind: 'point', side }));
}

/** In `codes`, `m` is a rally won by me and `o` by the opponent. Spaces are ignored. */
export function parseRallies(codes: string): Rally[] {
  return [...codes.replaceAll(' ', '')].map((code) => {
    if (code !== 'm' && code !== 'o') throw new RangeError(`code must be m or o, got ${code}`);
    return { kind: 'point', side: code === 'm' ? 'me' : 'opp' };
  });
}

/** Alternates the sides, starting with me, and then gives the leader the remainder. */
function listWinners(meCount: number, oppCount: number): Side[] {
  const levelCount = Math.min(meCount, oppCount);
  return [
    ...Array.from({ length: levelCount }, (): Side[] => ['me', 'opp']).flat(),
    ...Array<Side>(meCount - levelCount).fill('me'),
    ...Array<Side>(oppCount - levelCount).fill('opp'),
  ];
}

/** From 0-0 in a game or tiebreak in which every rally scores. */
export function buildRalliesToPoints(me: number, opp: number): Rally[] {
  return listWinners(me, opp).flatMap((side) => repeatRally(side, 1));
}

/** From 0-0 in a set, in love games. */
export function buildRalliesToGames(me: number, opp: number): Rally[] {
  return listWinners(me, opp).flatMap((side) => repeatRally(side, POINTS_PER_LOVE_GAME));
}

export const RALLIES_TO_SIX_ALL: readonly Rally[] = buildRalliesToGames(6, 6);

/** `config` defaults to tennis, best of 3, with me serving first. */
export function replayRallies(
  config: Partial<MatchConfig>,
  events: readonly ScoringEvent[],
): ScoreState {
  return replayEvents(createInitialState({ ...DEFAULT_CONFIG, ...config }), events);
}

/** Returns the score before the first event and after each event. */
export function replayEachEvent(
  config: Partial<MatchConfig>,
  events: readonly ScoringEvent[],
): ScoreState[] {
  let state = createInitialState({ ...DEFAULT_CONFIG, ...config });
  const scores = [getScoreState(state)];
  for (const event of events) {
    state = applyEvent(state, event);
    scores.push(getScoreState(state));
  }
  return scores;
}

/** Returns the rallies with which `winner` wins a whole match without losing one. */
export function buildMatchRallies(config: Partial<MatchConfig>, winner: Side): Rally[] {
  let state = createInitialState({ ...DEFAULT_CONFIG, ...config });
  let rallyCount = 0;
  while (!getScoreState(state).winner) {
    state = applyEvent(state, { kind: 'point', side: winner });
    rallyCount += 1;
  }
  return repeatRally(winner, rallyCount);
}

function getTrailingSide(counts: BySide<number>, sideWhenLevel: Side): Side {
  const leader = getLeader(counts);
  return leader ? getOpponent(leader) : sideWhenLevel;
}

/** Keeping one count level reaches deuces, caps, tiebreaks and deciding games. */
const RALLY_STRATEGIES = {
  oneSided: (_score: ScoreState, side: Side) => side,
  levelPoints: (score: ScoreState, side: Side) => getTrailingSide(score.points, side),
  levelGames: (score: ScoreState, side: Side) => getTrailingSide(score.games, side),
  levelSets: (score: ScoreState, side: Side) => getTrailingSide(countSetsWon(score.sets), side),
};

export interface RallyRun {
  readonly strategy: keyof typeof RALLY_STRATEGIES;
  /** Wins each rally for which `strategy` prefers neither side. */
  readonly side: Side;
  readonly rallyCount: number;
  readonly takesServeChoices: boolean;
}

/** Plays `runs` in order, and stops at the rally that wins the match. */
export function buildEventsFromRuns(
  config: MatchConfig,
  runs: readonly RallyRun[],
): ScoringEvent[] {
  const events: ScoringEvent[] = [];
  let state = createInitialState(config);
  const appendEvent = (event: ScoringEvent) => {
    events.push(event);
    state = applyEvent(state, event);
  };

  for (const { strategy, side, rallyCount, takesServeChoices } of runs) {
    for (let index = 0; index < rallyCount; index += 1) {
      const score = getScoreState(state);
      if (score.winner) return events;
      const choice = takesServeChoices ? getServeChoice(state) : null;
      if (choice) appendEvent(choice);
      appendEvent({ kind: 'point', side: RALLY_STRATEGIES[strategy](score, side) });
    }
  }
  return events;
}
