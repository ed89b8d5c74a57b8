import * as v from 'valibot';
import { parseOrNull } from './columns';
import type { Sql } from './connection';

const workoutSchema = v.object({
  matchId: v.string(),
  /** Counts from 1 within a match; play after an idle timeout is a further workout. */
  seq: v.number(),
  /** `null` until the recorder has started. */
  workoutId: v.nullable(v.string()),
  startedAt: v.number(),
  /** The end of the workout, once it is no longer recording. */
  lastActivityAt: v.number(),
  pauses: v.pipe(
    v.string(),
    v.parseJson(),
    v.array(v.object({ start: v.number(), end: v.number() })),
  ),
  /** The start of the open pause, which is not yet in `pauses`. */
  pausedAt: v.nullable(v.number()),
  saveStatus: v.picklist(['recording', 'pending', 'failed', 'saved', 'skipped']),
  syncVersion: v.number(),
  /** The end of the interval that `heartRateAvg` and `calories` cover. */
  measuredUntil: v.nullable(v.number()),
  heartRateAvg: v.nullable(v.number()),
  calories: v.nullable(v.number()),
});

/** Times are Unix times in milliseconds. */
export type Workout = Readonly<v.InferOutput<typeof workoutSchema>>;

/** Leaves out a workout that this release cannot interpret, so that its match stays playable. */
export async function selectWorkouts(sql: Sql, matchId: string): Promise<Workout[]> {
  const rows = await sql.getAllAsync(
    `SELECT match_id AS matchId, seq, workout_id AS workoutId, started_at AS startedAt,
       last_activity_at AS lastActivityAt, pauses, paused_at AS pausedAt, save_status AS saveStatus,
       sync_version AS syncVersion, measured_until AS measuredUntil,
       heart_rate_avg AS heartRateAvg, calories
     FROM workouts WHERE match_id = ? ORDER BY seq`,
    [matchId],
  );
  return rows.flatMap((row) => parseOrNull(workoutSchema, row) ?? []);
}

/** Returns the matches with a workout that is recording or still to be saved, oldest first. */
export async function selectUnsavedMatchIds(sql: Sql): Promise<string[]> {
  const rows = await sql.getAllAsync<{ id: string }>(
    `SELECT id FROM matches WHERE id IN (
       SELECT match_id FROM workouts WHERE save_status IN ('recording', 'pending', 'failed')
     ) ORDER BY ordinal`,
    [],
  );
  return rows.map((row) => row.id);
}

export async function upsertWorkout(sql: Sql, workout: Workout): Promise<void> {
  await sql.runAsync(
    `INSERT OR REPLACE INTO workouts
       (match_id, seq, workout_id, started_at, last_activity_at, pauses, paused_at, save_status,
        sync_version, measured_until, heart_rate_avg, calories)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      workout.matchId,
      workout.seq,
      workout.workoutId,
      workout.startedAt,
      workout.lastActivityAt,
      JSON.stringify(workout.pauses),
      workout.pausedAt,
      workout.saveStatus,
      workout.syncVersion,
      workout.measuredUntil,
      workout.heartRateAvg,
      workout.calories,
    ],
  );
}
