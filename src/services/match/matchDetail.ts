import {
  type MatchState,
  type ScoreState,
  applyEvents,
  createInitialState,
  getScoreState,
} from '../../scoring';
import type { Sql } from '../database/connection';
import { type PointEvent, selectEvents } from '../database/eventTable';
import {
  type Match,
  type MatchRow,
  parseMatch,
  selectMatchRow,
  updateMatch,
} from '../database/matchTable';
import { type Workout, selectWorkouts, upsertWorkout } from '../database/workoutTable';

export interface ScoredMatch extends Match {
  readonly score: ScoreState;
}

/** A match with everything that belongs to it. `state` and `score` are a replay of `events`. */
export interface MatchDetail extends ScoredMatch {
  readonly events: readonly PointEvent[];
  readonly state: MatchState;
  readonly workouts: readonly Workout[];
}

export function replayMatch(
  match: Match,
  events: readonly PointEvent[],
  workouts: readonly Workout[],
): MatchDetail {
  const state = applyEvents(createInitialState(match), events);
  return { ...match, events, state, score: getScoreState(state), workouts };
}

/**
 * Returns `null` when the match or one of its events cannot be interpreted. `knownMatch` is any
 * committed state; while it has the stored events, they are neither read nor replayed again.
 */
export async function loadMatchRow(
  sql: Sql,
  row: MatchRow,
  knownMatch?: MatchDetail | null,
): Promise<MatchDetail | null> {
  const match = parseMatch(row);
  if (!match) return null;
  const workouts = await selectWorkouts(sql, match.id);
  if (knownMatch?.id === match.id && knownMatch.eventRevision === match.eventRevision) {
    return { ...knownMatch, ...match, workouts };
  }
  const events = await selectEvents(sql, match.id);
  return events && replayMatch(match, events, workouts);
}

/** Returns `null` for an unknown or unreadable match. */
export async function loadMatch(sql: Sql, matchId: string): Promise<MatchDetail | null> {
  const row = await selectMatchRow(sql, matchId);
  return row && loadMatchRow(sql, row);
}

/** Writes the match row and the workouts that differ from those of `previous`. */
export async function storeMatch(
  sql: Sql,
  match: MatchDetail,
  previous: MatchDetail,
): Promise<MatchDetail> {
  await updateMatch(sql, match, match.score);
  for (const workout of match.workouts) {
    if (!previous.workouts.includes(workout)) await upsertWorkout(sql, workout);
  }
  return match;
}
