import type { ScoringEvent } from '../../scoring';
import type { Sql, SqlValue } from './connection';

/** `at` is a Unix time in milliseconds. */
export type PointEvent = ScoringEvent & { readonly at: number };

type EventTuple = [kind: SqlValue, value: SqlValue, at: number];

function parseEvent([kind, value, at]: EventTuple): PointEvent | null {
  if ((kind === 'point' || kind === 'serverChoice') && (value === 'me' || value === 'opp')) {
    return { kind, side: value, at };
  }
  if (kind === 'serveSideChoice' && (value === 'right' || value === 'left')) {
    return { kind, serveSide: value, at };
  }
  return null;
}

/** Returns `null` when an event holds a value that this release cannot interpret. */
export async function selectEvents(sql: Sql, matchId: string): Promise<PointEvent[] | null> {
  // One JSON value leaves SQLite faster than a row for each event.
  const row = await sql.getFirstAsync<{ events: string }>(
    `SELECT json_group_array(json_array(kind, coalesce(side, serve_side), at) ORDER BY seq) AS events
     FROM point_events WHERE match_id = ?`,
    [matchId],
  );
  const tuples: EventTuple[] = JSON.parse(row?.events ?? '[]');
  const events = tuples.map(parseEvent);
  return events.every((event) => event !== null) ? events : null;
}

export async function insertEvent(
  sql: Sql,
  matchId: string,
  eventId: string,
  event: PointEvent,
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO point_events (id, match_id, seq, kind, side, serve_side, at)
     VALUES (?, ?, (SELECT coalesce(max(seq), 0) + 1 FROM point_events WHERE match_id = ?), ?, ?, ?, ?)`,
    [
      eventId,
      matchId,
      matchId,
      event.kind,
      'side' in event ? event.side : null,
      'serveSide' in event ? event.serveSide : null,
      event.at,
    ],
  );
}

export async function deleteLastEvent(sql: Sql, matchId: string): Promise<void> {
  await sql.runAsync(
    `DELETE FROM point_events
     WHERE match_id = ? AND seq = (SELECT max(seq) FROM point_events WHERE match_id = ?)`,
    [matchId, matchId],
  );
}
