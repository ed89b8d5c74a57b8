import * as v from 'valibot';
import { RULE_VERSIONS, SIDES, SPORTS, type ScoreState } from '../../scoring';
import { booleanColumn, parseOrNull } from './columns';
import type { Sql } from './connection';

export const HISTORY_LIMIT = 50;

const matchSchema = v.object({
  id: v.string(),
  sport: v.picklist(SPORTS),
  ruleVersion: v.picklist(RULE_VERSIONS),
  bestOf: v.pipe(
    v.number(),
    v.check((bestOf) => bestOf % 2 === 1),
  ),
  firstServer: v.picklist(SIDES),
  status: v.picklist(['active', 'finished', 'abandoned']),
  startedAt: v.number(),
  endedAt: v.nullable(v.number()),
  winner: v.nullable(v.picklist(SIDES)),
  summaryDismissedAt: v.nullable(v.number()),
  recordWorkout: booleanColumn,
  workoutId: v.nullable(v.string()),
  heartRateAvg: v.nullable(v.number()),
  calories: v.nullable(v.number()),
  /** Rises with each change to the events, so that equal revisions have equal events. */
  eventRevision: v.number(),
});

/** Times are Unix times in milliseconds. */
export type Match = Readonly<v.InferOutput<typeof matchSchema>>;

/** The columns of a row that are usable even when `parseMatch` rejects it. */
export interface MatchRow {
  readonly id: string;
  readonly startedAt: number;
  readonly status: string;
  readonly scoreState: string;
}

const SELECT_MATCHES = `
  SELECT id, sport, rule_version AS ruleVersion, best_of AS bestOf, first_server AS firstServer,
    status, started_at AS startedAt, ended_at AS endedAt, winner,
    summary_dismissed_at AS summaryDismissedAt, record_workout AS recordWorkout,
    workout_id AS workoutId, heart_rate_avg AS heartRateAvg, calories, score_state AS scoreState,
    event_revision AS eventRevision
  FROM matches`;

/** Returns `null` when `row` holds a value that this release cannot interpret. */
export function parseMatch(row: MatchRow): Match | null {
  return parseOrNull(matchSchema, row);
}

export function selectMatchRow(sql: Sql, matchId: string): Promise<MatchRow | null> {
  return sql.getFirstAsync(`${SELECT_MATCHES} WHERE id = ?`, [matchId]);
}

/** The current match is the active one, or the ended one whose Summary is not yet dismissed. */
export function selectCurrentMatchRow(sql: Sql): Promise<MatchRow | null> {
  return sql.getFirstAsync(`${SELECT_MATCHES} WHERE summary_dismissed_at IS NULL`, []);
}

export function selectEndedMatchRows(sql: Sql): Promise<MatchRow[]> {
  return sql.getAllAsync(
    `${SELECT_MATCHES} WHERE status != 'active' ORDER BY ordinal DESC LIMIT ?`,
    [HISTORY_LIMIT],
  );
}

export async function insertMatch(sql: Sql, match: Match, score: ScoreState): Promise<void> {
  await sql.runAsync(
    `INSERT INTO matches
       (id, sport, rule_version, best_of, first_server, status, started_at, record_workout, score_state)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      match.id,
      match.sport,
      match.ruleVersion,
      match.bestOf,
      match.firstServer,
      match.status,
      match.startedAt,
      Number(match.recordWorkout),
      JSON.stringify(score),
    ],
  );
}

/** Writes the columns that can change after the start. */
export async function updateMatch(sql: Sql, match: Match, score: ScoreState): Promise<void> {
  await sql.runAsync(
    `UPDATE matches
     SET status = ?, ended_at = ?, winner = ?, record_workout = ?, workout_id = ?,
       heart_rate_avg = ?, calories = ?, score_state = ?, event_revision = ?
     WHERE id = ?`,
    [
      match.status,
      match.endedAt,
      match.winner,
      Number(match.recordWorkout),
      match.workoutId,
      match.heartRateAvg,
      match.calories,
      JSON.stringify(score),
      match.eventRevision,
      match.id,
    ],
  );
}

/** Abandons a match without reading it, for one that `parseMatch` or its events reject. */
export async function markMatchAbandoned(sql: Sql, matchId: string, now: number): Promise<void> {
  await sql.runAsync(
    `UPDATE matches SET status = 'abandoned', ended_at = ? WHERE id = ? AND status = 'active'`,
    [now, matchId],
  );
}

export async function markSummaryDismissed(sql: Sql, matchId: string, now: number): Promise<void> {
  await sql.runAsync(
    `UPDATE matches SET summary_dismissed_at = ?
     WHERE id = ? AND status != 'active' AND summary_dismissed_at IS NULL`,
    [now, matchId],
  );
}

/** The events and workouts of a deleted match go with it, by cascade. */
export async function deleteEndedMatch(sql: Sql, matchId: string): Promise<void> {
  await sql.runAsync(`DELETE FROM matches WHERE id = ? AND status != 'active'`, [matchId]);
}

/** Deletes the dismissed matches beyond the newest `HISTORY_LIMIT`. */
export async function pruneMatches(sql: Sql): Promise<void> {
  await sql.runAsync(
    `DELETE FROM matches WHERE ordinal IN (
       SELECT ordinal FROM matches WHERE summary_dismissed_at IS NOT NULL
       ORDER BY ordinal DESC LIMIT -1 OFFSET ?
     )`,
    [HISTORY_LIMIT],
  );
}
