import { PROBLEM_ICONS } from '../../constants/problems';
import { strings } from '../../constants/strings';
import type { HistoryModel } from '../../hooks/screens/useHistory';
import type { EmptyStateProps } from '../ui/EmptyState';

/** Returns what replaces the list, or `null` when there are rows or they are still loading. */
export function getHistoryPlaceholder(history: HistoryModel): EmptyStateProps | null {
  if (history.hasLoadFailed) {
    return {
      ...strings.problems.loadFailed,
      icon: PROBLEM_ICONS.loadFailed,
      actionLabel: strings.tryAgain,
      onAction: history.onRetry,
    };
  }
  if (history.sections?.length !== 0) return null;
  return {
    icon: 'scoreboard',
    title: strings.history.emptyTitle,
    body: strings.history.emptyBody,
    actionLabel: strings.history.emptyAction,
    onAction: history.onStartMatch,
  };
}
