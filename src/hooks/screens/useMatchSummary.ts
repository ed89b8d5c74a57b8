import { router, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { strings } from '../../constants/strings';
import { useStores } from '../../contexts/StoresContext';
import { type MatchStatistics, computeStatistics, createInitialState } from '../../scoring';
import type { MatchDetail } from '../../services/match/matchDetail';
import { canUndoWin } from '../../services/match/scoringCommands';
import { NO_METRICS } from '../../services/workout/workoutMetrics';
import type { WorkoutMetrics } from '../../services/workout/workoutRecorder';
import { formatMatchDate } from '../../utils/dateFormat';
import { getPlayingMinutes } from '../../utils/duration';
import { type MatchResult, formatScore, getMatchResult } from '../../utils/scoreFormat';
import { useAnnouncement } from '../useAnnouncement';
import { useCurrentMatch } from '../useCurrentMatch';
import { useDateContext } from '../useDateContext';
import { useHasElapsed } from '../useHasElapsed';
import { goHome, useGoBack, useReplaceWhen } from '../useNavigationActions';

export const FINISH_TIMEOUT_MS = 5_000;
/** The buttons appear under the finger that won the match, so they ignore the input that follows. */
export const ACTION_DELAY_MS = 800;

export interface SummaryActions {
  readonly isEnabled: boolean;
  readonly onUndoWin: (() => void) | null;
  onRematch(): void;
  onDone(): void;
}

export interface MatchSummaryModel {
  readonly match: MatchDetail;
  readonly result: MatchResult;
  readonly date: string;
  readonly playingMinutes: number;
  readonly metrics: WorkoutMetrics | 'pending';
  readonly hasWorkoutSaveFailed: boolean;
  /** `null` when no rally was played. */
  readonly statistics: MatchStatistics | null;
  /** `null` in a read-only Summary. */
  readonly actions: SummaryActions | null;
  onBack(): void;
}

export function useReadOnlySummary(match: MatchDetail): MatchSummaryModel {
  const statistics = computeStatistics(createInitialState(match), match.events);
  return {
    match,
    result: getMatchResult(match),
    date: formatMatchDate(match.startedAt, useDateContext()),
    playingMinutes: getPlayingMinutes(match, match.endedAt ?? match.startedAt),
    metrics: { heartRateAvg: match.heartRateAvg, calories: match.calories },
    hasWorkoutSaveFailed: match.workouts.some((workout) => workout.saveStatus === 'failed'),
    statistics: statistics.momentum.length > 0 ? statistics : null,
    actions: null,
    onBack: useGoBack(),
  };
}

/** Returns the match that just ended. After an undo it stays while the Scoreboard returns. */
export function useEndedMatch(): MatchDetail | null {
  const currentMatch = useCurrentMatch();
  const isActive = currentMatch?.status === 'active';
  const [endedMatch, setEndedMatch] = useState<MatchDetail | null>(null);
  if (!isActive && currentMatch !== endedMatch) setEndedMatch(currentMatch);
  useReplaceWhen(isActive, '/scoreboard');
  return endedMatch;
}

/** The timeout only ends the wait: the save continues, and History shows a late result. */
function useHasSaveTimedOut(isSaving: boolean): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    if (!isSaving) return;
    const timer = setTimeout(() => setHasTimedOut(true), FINISH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isSaving]);
  return hasTimedOut;
}

function useDismissOnLeave(matchId: string): void {
  const { matchStore } = useStores();
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const { currentMatch, dismissSummary } = matchStore.getState();
        if (currentMatch?.status !== 'active') void dismissSummary(matchId);
      }),
    [navigation, matchStore, matchId],
  );
}

export function useMatchSummary(match: MatchDetail): MatchSummaryModel {
  const { id, sport, bestOf } = match;
  const { undoWin } = useStores().matchStore.getState();
  const summary = useReadOnlySummary(match);
  const isSaving = match.workouts.some((workout) => workout.saveStatus === 'pending');
  const hasSaveTimedOut = useHasSaveTimedOut(isSaving);
  const metrics = isSaving ? 'pending' : summary.metrics;

  const isEnabled = useHasElapsed(ACTION_DELAY_MS);

  useDismissOnLeave(id);
  useAnnouncement(`${strings.summary.headlines[summary.result]}, ${formatScore(match)}`);

  return {
    ...summary,
    metrics: hasSaveTimedOut ? NO_METRICS : metrics,
    actions: {
      isEnabled,
      onUndoWin: canUndoWin(match) ? () => undoWin(id) : null,
      onRematch: () => router.replace({ pathname: '/setup/[sport]', params: { sport, bestOf } }),
      onDone: goHome,
    },
    onBack: () => {
      if (isEnabled) summary.onBack();
    },
  };
}
