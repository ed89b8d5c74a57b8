import { type Side, type Sport, selectRuleVersion } from '../../scoring';
import type { Sql } from '../database/connection';
import {
  type Match,
  insertMatch,
  markMatchAbandoned,
  markSummaryDismissed,
  pruneMatches,
  selectCurrentMatchRow,
} from '../database/matchTable';
import { type Settings, updateSettings } from '../database/settingsTable';
import { upsertWorkout } from '../database/workoutTable';
import { exceedsIdleTimeout } from '../idleTimeout';
import { applyActivity, createWorkout } from '../workout/workoutLifecycle';
import { type MatchDetail, loadMatch, loadMatchRow, replayMatch, storeMatch } from './matchDetail';

export interface StartOptions {
  readonly sport: Sport;
  readonly bestOf: number;
  readonly firstServer: Side;
  /** The active match that the player agreed to abandon. */
  readonly replacedMatchId?: string;
}

/** Returns `null` when a match other than `setup.replacedMatchId` is active. */
export async function startMatch(
  sql: Sql,
  matchId: string,
  setup: StartOptions,
  now: number,
): Promise<{ match: MatchDetail; settings: Settings } | null> {
  const currentRow = await selectCurrentMatchRow(sql);
  if (currentRow) {
    if (currentRow.status === 'active' && currentRow.id !== setup.replacedMatchId) return null;
    await abandonMatch(sql, currentRow.id, now);
    await closeMatch(sql, currentRow.id, now);
  }

  const settings = await updateSettings(sql, { lastSport: setup.sport });
  const newMatch: Match = {
    id: matchId,
    sport: setup.sport,
    ruleVersion: selectRuleVersion(setup.sport, new Date(now)),
    bestOf: setup.bestOf,
    firstServer: setup.firstServer,
    status: 'active',
    startedAt: now,
    endedAt: null,
    winner: null,
    summaryDismissedAt: null,
    recordWorkout: settings.recordWorkout,
    workoutId: null,
    heartRateAvg: null,
    calories: null,
    eventRevision: 0,
  };
  const workout = settings.recordWorkout ? createWorkout(matchId, 1, now) : null;
  const match = replayMatch(newMatch, [], workout ? [workout] : []);
  await insertMatch(sql, match, match.score);
  if (workout) await upsertWorkout(sql, workout);
  return { match, settings };
}

/** Returns `null` when the match is not active. */
export async function abandonMatch(
  sql: Sql,
  matchId: string,
  now: number,
): Promise<MatchDetail | null> {
  const previous = await loadMatch(sql, matchId);
  if (previous?.status !== 'active') return null;
  const match: MatchDetail = { ...previous, status: 'abandoned', endedAt: now };
  return storeMatch(
    sql,
    { ...match, workouts: applyActivity(match.workouts, match, now) },
    previous,
  );
}

/** Makes the result final. Pruning waits until now, so that an undone win costs no stored match. */
export async function dismissSummary(sql: Sql, matchId: string, now: number): Promise<void> {
  await markSummaryDismissed(sql, matchId, now);
  await pruneMatches(sql);
}

/** Moves a match to History whatever its state, even when it is unreadable. */
async function closeMatch(sql: Sql, matchId: string, now: number): Promise<void> {
  await markMatchAbandoned(sql, matchId, now);
  await dismissSummary(sql, matchId, now);
}

/** Finds the match to continue at launch: the active one, or one that was just won. */
export async function restoreMatch(
  sql: Sql,
  now: number,
): Promise<{ match: MatchDetail | null; isUnreadable: boolean }> {
  const row = await selectCurrentMatchRow(sql);
  if (!row) return { match: null, isUnreadable: false };

  const match = await loadMatchRow(sql, row);
  const isJustWon = match?.status === 'finished' && !exceedsIdleTimeout(match.endedAt ?? now, now);
  if (match?.status === 'active' || isJustWon) return { match, isUnreadable: false };

  await closeMatch(sql, row.id, now);
  return { match: null, isUnreadable: match === null };
}
