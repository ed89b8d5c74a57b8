import type { SqlConnection } from './connection';

/**
 * The entry at index `n` upgrades format version `n` to `n + 1`. A released entry never changes.
 * Times are Unix times in milliseconds.
 */
const MIGRATIONS: readonly string[] = [
  `CREATE TABLE matches (
     ordinal INTEGER PRIMARY KEY AUTOINCREMENT,
     id TEXT NOT NULL UNIQUE,
     sport TEXT NOT NULL CHECK (sport IN ('tennis', 'padel', 'beachTennis', 'badminton', 'squash',
       'tableTennis', 'pickleball', 'racquetball')),
     rule_version TEXT NOT NULL,
     best_of INTEGER NOT NULL CHECK (best_of % 2 = 1),
     first_server TEXT NOT NULL CHECK (first_server IN ('me', 'opp')),
     status TEXT NOT NULL CHECK (status IN ('active', 'finished', 'abandoned')),
     started_at INTEGER NOT NULL,
     ended_at INTEGER,
     winner TEXT CHECK (winner IN ('me', 'opp')),
     summary_dismissed_at INTEGER,
     record_workout INTEGER NOT NULL CHECK (record_workout IN (0, 1)),
     workout_id TEXT,
     heart_rate_avg INTEGER,
     calories REAL,
     score_state TEXT NOT NULL,
     event_revision INTEGER NOT NULL DEFAULT 0,
     CHECK ((status = 'active') = (ended_at IS NULL)),
     CHECK ((status = 'finished') = (winner IS NOT NULL)),
     CHECK (status != 'active' OR summary_dismissed_at IS NULL)
   ) STRICT;
   CREATE UNIQUE INDEX single_active_match ON matches (status) WHERE status = 'active';

   CREATE TABLE point_events (
     id TEXT NOT NULL PRIMARY KEY,
     match_id TEXT NOT NULL REFERENCES matches (id) ON DELETE CASCADE,
     seq INTEGER NOT NULL,
     kind TEXT NOT NULL CHECK (kind IN ('point', 'serveSideChoice', 'serverChoice')),
     side TEXT CHECK (side IN ('me', 'opp')),
     serve_side TEXT CHECK (serve_side IN ('right', 'left')),
     at INTEGER NOT NULL,
     UNIQUE (match_id, seq),
     CHECK ((kind = 'serveSideChoice') = (side IS NULL)),
     CHECK ((kind = 'serveSideChoice') = (serve_side IS NOT NULL))
   ) STRICT;

   CREATE TABLE workouts (
     match_id TEXT NOT NULL REFERENCES matches (id) ON DELETE CASCADE,
     seq INTEGER NOT NULL,
     workout_id TEXT,
     started_at INTEGER NOT NULL,
     last_activity_at INTEGER NOT NULL,
     pauses TEXT NOT NULL,
     paused_at INTEGER,
     save_status TEXT NOT NULL
       CHECK (save_status IN ('recording', 'pending', 'failed', 'saved', 'skipped')),
     sync_version INTEGER NOT NULL,
     measured_until INTEGER,
     heart_rate_avg INTEGER,
     calories REAL,
     PRIMARY KEY (match_id, seq)
   ) STRICT;

   CREATE TABLE settings (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     haptics_on INTEGER NOT NULL DEFAULT 1 CHECK (haptics_on IN (0, 1)),
     keep_screen_on INTEGER NOT NULL DEFAULT 1 CHECK (keep_screen_on IN (0, 1)),
     record_workout INTEGER NOT NULL DEFAULT 0 CHECK (record_workout IN (0, 1)),
     health_permission TEXT NOT NULL DEFAULT 'unknown'
       CHECK (health_permission IN ('unknown', 'granted', 'denied')),
     last_sport TEXT CHECK (last_sport IN ('tennis', 'padel', 'beachTennis', 'badminton', 'squash',
       'tableTennis', 'pickleball', 'racquetball'))
   ) STRICT;
   INSERT INTO settings (id) VALUES (1);`,
];

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database format version ${version} is above the supported ${MIGRATIONS.length}`);
  }
}

/** Throws `NewerDatabaseError` for a database that a later release wrote. */
export async function readFormatVersion(connection: SqlConnection): Promise<number> {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);
  return version;
}

export async function migrateDatabase(connection: SqlConnection, version: number): Promise<void> {
  for (const [index, migration] of MIGRATIONS.slice(version).entries()) {
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(migration);
      // A PRAGMA accepts no bound parameter.
      await connection.execAsync(`PRAGMA user_version = ${version + index + 1}`);
    });
  }
}
