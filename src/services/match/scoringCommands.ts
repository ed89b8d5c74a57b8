import { applyEvent, getScoreState } from '../../scoring';
import type { Sql } from '../database/connection';
import { type PointEvent, deleteLastEvent, insertEvent } from '../database/eventTable';
import { applyActivity } from '../workout/workoutLifecycle';
import { type MatchDetail, replayMatch, storeMatch } from './matchDetail';

// Each command takes the match as loaded in its own transaction and checks that it still applies,
// because it may have waited behind others. It returns the changed match, or `null` for no change.

function storeScore(
  sql: Sql,
  rescored: MatchDetail,
  previous: MatchDetail,
  now: number,
): Promise<MatchDetail> {
  const { winner } = rescored.score;
  const match: MatchDetail = {
    ...rescored,
    winner,
    status: winner ? 'finished' : 'active',
    endedAt: winner ? now : null,
    eventRevision: previous.eventRevision + 1,
  };
  return storeMatch(
    sql,
    { ...match, workouts: applyActivity(match.workouts, match, now) },
    previous,
  );
}

export async function appendEvent(
  sql: Sql,
  match: MatchDetail,
  eventId: string,
  event: PointEvent,
): Promise<MatchDetail | null> {
  if (match.status !== 'active') return null;
  const state = applyEvent(match.state, event);
  if (state === match.state) return null;

  await insertEvent(sql, match.id, eventId, event);
  const rescored = {
    ...match,
    events: [...match.events, event],
    state,
    score: getScoreState(state),
  };
  return storeScore(sql, rescored, match, event.at);
}

export function canUndoWin(match: MatchDetail): boolean {
  return match.status === 'finished' && match.summaryDismissedAt === null;
}

async function removeLastEvent(sql: Sql, match: MatchDetail, now: number): Promise<MatchDetail> {
  await deleteLastEvent(sql, match.id);
  return storeScore(sql, replayMatch(match, match.events.slice(0, -1), match.workouts), match, now);
}

/** Also undoes a winning rally, which can commit while this command waits. */
export async function undoEvent(
  sql: Sql,
  match: MatchDetail,
  now: number,
): Promise<MatchDetail | null> {
  if (match.events.length === 0) return null;
  return match.status === 'active' || canUndoWin(match) ? removeLastEvent(sql, match, now) : null;
}

/** Undoes only a winning rally, so that a repeated command removes nothing more. */
export async function undoWin(
  sql: Sql,
  match: MatchDetail,
  now: number,
): Promise<MatchDetail | null> {
  return canUndoWin(match) ? removeLastEvent(sql, match, now) : null;
}
