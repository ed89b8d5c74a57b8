import {
  type MatchConfig,
  type Side,
  type Sport,
  applyEvent,
  createInitialState,
  selectRuleVersion,
} from '../src/scoring';
import type { Sql } from '../src/services/database/connection';
import { insertEvent } from '../src/services/database/eventTable';
import { updateMatch } from '../src/services/database/matchTable';
import {
  type StartOptions,
  abandonMatch,
  dismissSummary,
  startMatch,
} from '../src/services/match/lifecycleCommands';
import { loadMatch } from '../src/services/match/matchDetail';
import { appendEvent } from '../src/services/match/scoringCommands';
import type { WorkoutMetrics } from '../src/services/workout/workoutRecorder';

export const RALLY_INTERVAL_MS = 26_000;
const HOUR_MS = 60 * 60 * 1000;

interface SampleMatch extends Partial<WorkoutMetrics> {
  readonly sport: Sport;
  readonly bestOf: number;
  readonly hoursAgo: number;
  readonly seed: number;
  /** The match is abandoned after this many rallies. */
  readonly rallyLimit?: number;
}

/** Oldest first. */
const SAMPLE_HISTORY: readonly SampleMatch[] = [
  { sport: 'racquetball', bestOf: 3, hoursAgo: 1130, seed: 11 },
  { sport: 'beachTennis', bestOf: 3, hoursAgo: 700, seed: 3 },
  { sport: 'badminton', bestOf: 3, hoursAgo: 620, seed: 8, heartRateAvg: 151, calories: 488 },
  { sport: 'tableTennis', bestOf: 5, hoursAgo: 530, seed: 4 },
  { sport: 'pickleball', bestOf: 1, hoursAgo: 480, seed: 5 },
  { sport: 'tennis', bestOf: 3, hoursAgo: 310, seed: 6, rallyLimit: 88 },
  { sport: 'squash', bestOf: 5, hoursAgo: 70, seed: 7 },
  { sport: 'padel', bestOf: 3, hoursAgo: 27, seed: 2 },
  { sport: 'badminton', bestOf: 3, hoursAgo: 2, seed: 1, heartRateAvg: 142, calories: 364 },
];

/** Tosses a seeded coin (the Park-Miller generator) for each rally until the match is won. */
function generateRallyWinners(config: MatchConfig, seed: number): Side[] {
  const modulus = 2 ** 31 - 1;
  const rallyWinners: Side[] = [];
  let random = seed * 104_729;
  for (let state = createInitialState(config); !state.winner;) {
    random = (random * 48_271) % modulus;
    const side = random < modulus / 2 ? 'me' : 'opp';
    rallyWinners.push(side);
    state = applyEvent(state, { kind: 'point', side });
  }
  return rallyWinners;
}

/** Starts a match and plays `rallyWinners`, one each `RALLY_INTERVAL_MS`. */
export async function insertPlayedMatch(
  sql: Sql,
  matchId: string,
  setup: StartOptions,
  rallyWinners: readonly Side[],
  startedAt: number,
): Promise<void> {
  await startMatch(sql, matchId, setup, startedAt);
  const events = rallyWinners.map(
    (side, index) =>
      ({ kind: 'point', side, at: startedAt + (index + 1) * RALLY_INTERVAL_MS }) as const,
  );
  const lastEvent = events.pop();
  if (!lastEvent) return;

  // Only the last rally takes the app's path, which brings the score and the status up to date.
  for (const [index, event] of events.entries())
    await insertEvent(sql, matchId, `${matchId}-${index}`, event);
  await sql.runAsync('UPDATE workouts SET last_activity_at = ? WHERE match_id = ?', [
    lastEvent.at,
    matchId,
  ]);
  const match = await loadMatch(sql, matchId);
  if (match) await appendEvent(sql, match, `${matchId}-last`, lastEvent);
}

export async function insertSampleHistory(sql: Sql, now: number): Promise<void> {
  for (const [
    index,
    { sport, bestOf, hoursAgo, seed, rallyLimit, ...metrics },
  ] of SAMPLE_HISTORY.entries()) {
    const matchId = `sample-${index}`;
    const startedAt = now - hoursAgo * HOUR_MS;
    const setup = { sport, bestOf, firstServer: 'me' } as const;
    const ruleVersion = selectRuleVersion(sport, new Date(startedAt));
    const rallyWinners = generateRallyWinners({ ...setup, ruleVersion }, seed).slice(0, rallyLimit);
    const endedAt = startedAt + rallyWinners.length * RALLY_INTERVAL_MS;

    await insertPlayedMatch(sql, matchId, setup, rallyWinners, startedAt);
    await abandonMatch(sql, matchId, endedAt);
    await dismissSummary(sql, matchId, endedAt);
    const match = await loadMatch(sql, matchId);
    if (match) await updateMatch(sql, { ...match, ...metrics }, match.score);
  }
}

/** An active match whose rule version the engine does not know. */
export async function insertUnreadableMatch(sql: Sql, now: number): Promise<void> {
  const matchId = 'sample-unreadable';
  await startMatch(sql, matchId, { sport: 'tennis', bestOf: 3, firstServer: 'me' }, now);
  await sql.runAsync("UPDATE matches SET rule_version = 'unknown' WHERE id = ?", [matchId]);
}
