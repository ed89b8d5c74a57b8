import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../contexts/StoresContext';
import type { HistoryEntry } from '../../services/match/history';
import type { DateContext } from '../../utils/dateFormat';
import { type HistorySection, groupByPeriod } from '../../utils/historyFormat';
import { useDateContext } from '../useDateContext';
import { goHome, useGoBack } from '../useNavigationActions';

export interface HistoryRowControls {
  readonly dateContext: DateContext;
  /** The one row that shows its Delete button. */
  readonly swipedEntryId: string | null;
  onSwipeOpen(entry: HistoryEntry): void;
  onSwipeClose(entry: HistoryEntry): void;
  onOpen(entry: HistoryEntry): void;
  onDelete(entry: HistoryEntry): void;
}

export interface HistoryModel {
  /** `null` while loading. */
  readonly sections: readonly HistorySection[] | null;
  readonly hasLoadFailed: boolean;
  readonly rowControls: HistoryRowControls;
  onStartMatch(): void;
  onRetry(): void;
  onBack(): void;
}

function confirmDelete(entry: HistoryEntry): void {
  router.navigate({ pathname: '/confirm-delete', params: { matchId: entry.id } });
}

/** An unreadable match has no Summary, so opening it offers the one thing that is possible. */
function openEntry(entry: HistoryEntry): void {
  if (entry.match)
    router.navigate({ pathname: '/history/[matchId]', params: { matchId: entry.id } });
  else confirmDelete(entry);
}

export function useHistory(): HistoryModel {
  const { entries, hasLoadFailed, refreshHistory } = useStore(useStores().historyStore);
  const dateContext = useDateContext();
  const [swipedEntryId, setSwipedEntryId] = useState<string | null>(null);

  useEffect(() => {
    void refreshHistory();
  }, [refreshHistory]);

  return {
    sections: entries && groupByPeriod(entries, dateContext),
    hasLoadFailed,
    rowControls: {
      dateContext,
      swipedEntryId,
      onSwipeOpen: ({ id }) => setSwipedEntryId(id),
      onSwipeClose: ({ id }) => setSwipedEntryId((swipedId) => (swipedId === id ? null : swipedId)),
      onOpen(entry) {
        setSwipedEntryId(null);
        openEntry(entry);
      },
      onDelete(entry) {
        setSwipedEntryId(null);
        confirmDelete(entry);
      },
    },
    onStartMatch: goHome,
    onRetry: refreshHistory,
    onBack: useGoBack(),
  };
}
