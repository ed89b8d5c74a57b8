import {
  type MatchConfig,
  type ScoreState,
  type ScoringEvent,
  type ServeSide,
  type Side,
  createInitialState,
  replayEvents,
} from '../../src/scoring';
import type { Match } from '../../src/services/database/matchTable';
import type { InMemoryDatabase } from '../fakes/inMemoryDatabase';
import type { StoreDriver } from '../storeDriver';

// These functions use their own SQL, so that a fault in the app's queries cannot hide itself.

export interface StoredMatch extends MatchConfig {
  readonly id: string;
  readonly status: Match['status'];
  readonly isDismissed: boolean;
  readonly events: readonly ScoringEvent[];
}

interface StoredMatchRow extends Omit<StoredMatch, 'isDismissed' | 'events'> {
  readonly dismissedAt: number | null;
}

type EventRow =
  | { kind: 'point' | 'serverChoice'; side: Side }
  | { kind: 'serveSideChoice'; serveSide: ServeSide };

function readEvents(database: InMemoryDatabase, matchId: string): ScoringEvent[] {
  const rows = database.query<EventRow>(
    'SELECT kind, side, serve_side AS serveSide FROM point_events WHERE match_id = ? ORDER BY seq',
    [matchId],
  );
  return rows.map((row) =>
    row.kind === 'serveSideChoice'
      ? { kind: row.kind, serveSide: row.serveSide }
      : { kind: row.kind, side: row.side },
  );
}

/** Returns the matches in the order of their start. */
export function readStoredMatches(database: InMemoryDatabase): StoredMatch[] {
  const rows = database.query<StoredMatchRow>(
    `SELECT id, rule_version AS ruleVersion, best_of AS bestOf, first_server AS firstServer, status,
       summary_dismissed_at AS dismissedAt
     FROM matches ORDER BY ordinal`,
  );
  return rows.map(({ dismissedAt, ...match }) => ({
    ...match,
    isDismissed: dismissedAt !== null,
    events: readEvents(database, match.id),
  }));
}

export function replayStoredMatch(match: StoredMatch): ScoreState {
  return replayEvents(createInitialState(match), match.events);
}

/** The published score, each cached score and a fresh replay agree, and one match is current. */
export function expectConsistentScores(app: StoreDriver): void {
  const { database } = app.services;
  const matches = readStoredMatches(database);
  const cachedRows = database.query<{ score: string; winner: Side | null }>(
    'SELECT score_state AS score, winner FROM matches ORDER BY ordinal',
  );
  expect(cachedRows.map(({ score, winner }) => ({ score: JSON.parse(score), winner }))).toEqual(
    matches.map(replayStoredMatch).map((score) => ({ score, winner: score.winner })),
  );

  const undismissedMatches = matches.filter((match) => !match.isDismissed);
  expect(undismissedMatches.length).toBeLessThanOrEqual(1);

  const publishedId = app.matchState.currentMatch?.id;
  const match = undismissedMatches[0] ?? matches.find(({ id }) => id === publishedId);
  expect(publishedId).toBe(match?.id);
  if (!match) return;
  expect(app.match).toMatchObject({ status: match.status, events: match.events });
  expect(app.match.score).toEqual(replayStoredMatch(match));
}

export function readTables(database: InMemoryDatabase): unknown {
  const tables = database.query<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name`,
  );
  return {
    version: database.query('PRAGMA user_version'),
    rows: tables.map(({ name }) => [name, database.query(`SELECT * FROM ${name}`)]),
  };
}

/** Every row and all published state. Generated ids are masked, because a failure uses one up. */
export function takeSnapshot({ services, stores }: StoreDriver): unknown {
  const snapshot = {
    tables: readTables(services.database),
    currentMatch: stores.matchStore.getState().currentMatch,
    settings: stores.settingsStore.getState().settings,
    entries: stores.historyStore.getState().entries,
    haptics: services.playedHaptics,
  };
  return JSON.parse(JSON.stringify(snapshot).replaceAll(/"id-\d+"/g, '"id"'));
}

/** Taps once, in a new match unless one is active. */
export async function expectNextTapToCount(app: StoreDriver): Promise<void> {
  if (app.matchState.currentMatch?.status !== 'active') await app.startMatch();
  const eventCount = app.match.events.length;

  await app.playEvents('o');

  expect(app.match.events).toHaveLength(eventCount + 1);
  expectConsistentScores(app);
}
