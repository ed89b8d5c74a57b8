import type { ScoringEvent } from '../../src/scoring';
import type { Match } from '../../src/services/database/matchTable';
import { type MatchDetail, replayMatch } from '../../src/services/match/matchDetail';

const DEFAULT_MATCH: Match = {
  id: 'match',
  sport: 'tennis',
  ruleVersion: 'tennis',
  bestOf: 3,
  firstServer: 'me',
  status: 'active',
  startedAt: 0,
  endedAt: null,
  winner: null,
  summaryDismissedAt: null,
  recordWorkout: false,
  workoutId: null,
  heartRateAvg: null,
  calories: null,
  eventRevision: 0,
};

/** `fields` default to tennis, best of 3, with me serving first. An event's `at` defaults to 0. */
export function createMatch(
  fields: Partial<Match>,
  events: readonly (ScoringEvent & { at?: number })[] = [],
): MatchDetail {
  const timedEvents = events.map((event) => ({ at: 0, ...event }));
  const match = replayMatch({ ...DEFAULT_MATCH, ...fields }, timedEvents, []);
  return { ...match, winner: match.score.winner };
}
