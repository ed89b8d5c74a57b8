import { type StoreApi, createStore } from 'zustand/vanilla';
import type { Database } from '../services/database/database';
import { deleteEndedMatch } from '../services/database/matchTable';
import { type HistoryEntry, loadHistory } from '../services/match/history';
import { type MatchDetail, loadMatch } from '../services/match/matchDetail';
import type { MatchStore } from './matchStore';
import type { MessageStore } from './messageStore';

export interface HistoryState {
  /** `null` until the first load succeeds. */
  readonly entries: readonly HistoryEntry[] | null;
  readonly hasLoadFailed: boolean;
  refreshHistory(): Promise<void>;
  deleteMatch(matchId: string): Promise<void>;
  /** Resolves to `null` for an unknown, unreadable or active match; rejects if the read fails. */
  loadEndedMatch(matchId: string): Promise<MatchDetail | null>;
}

export type HistoryStore = StoreApi<HistoryState>;

export function createHistoryStore(
  database: Database,
  messageStore: MessageStore,
  matchStore: MatchStore,
): HistoryStore {
  const { reportFailure } = messageStore.getState();

  return createStore<HistoryState>((set) => ({
    entries: null,
    hasLoadFailed: false,

    async refreshHistory() {
      try {
        set({ entries: await database.transact(loadHistory), hasLoadFailed: false });
      } catch (error) {
        console.warn('History did not load', error);
        set({ hasLoadFailed: true });
      }
    },

    async deleteMatch(matchId) {
      const commit = database.transact(async (sql) => {
        await deleteEndedMatch(sql, matchId);
        return loadHistory(sql);
      });
      const entries = await reportFailure('matchNotDeleted', commit);
      if (!entries) return;
      set({ entries, hasLoadFailed: false });
      matchStore.getState().evictMatch(matchId);
    },

    async loadEndedMatch(matchId) {
      const match = await database.transact((sql) => loadMatch(sql, matchId));
      return match?.status === 'active' ? null : match;
    },
  }));
}
