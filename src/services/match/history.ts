import { parseCachedScore } from '../database/cachedScore';
import type { Sql } from '../database/connection';
import {
  type MatchRow,
  parseMatch,
  selectEndedMatchRows,
  updateMatch,
} from '../database/matchTable';
import { type ScoredMatch, loadMatchRow } from './matchDetail';

export interface HistoryEntry {
  readonly id: string;
  readonly startedAt: number;
  /** `null` for an unreadable match, which stays listed so that the player can delete it. */
  readonly match: ScoredMatch | null;
}

function readCachedMatch(row: MatchRow): ScoredMatch | null {
  const match = parseMatch(row);
  const score = parseCachedScore(row.scoreState);
  return match && score && { ...match, score };
}

async function rebuildCachedMatch(sql: Sql, row: MatchRow): Promise<ScoredMatch | null> {
  const match = await loadMatchRow(sql, row);
  if (match) await updateMatch(sql, match, match.score);
  return match;
}

/** Lists the ended matches, newest first. Only a match with a corrupt cache is replayed. */
export async function loadHistory(sql: Sql): Promise<HistoryEntry[]> {
  const entries: HistoryEntry[] = [];
  for (const row of await selectEndedMatchRows(sql)) {
    const match = readCachedMatch(row) ?? (await rebuildCachedMatch(sql, row));
    entries.push({ id: row.id, startedAt: row.startedAt, match });
  }
  return entries;
}
