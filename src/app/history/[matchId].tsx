import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ProblemScreen } from '../../components/shared/ProblemScreen';
import { Summary } from '../../components/summary/Summary';
import { useStores } from '../../contexts/StoresContext';
import { useReadOnlySummary } from '../../hooks/screens/useMatchSummary';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import type { MatchDetail } from '../../services/match/matchDetail';

function ReadOnlySummaryScreen({ match }: { match: MatchDetail }) {
  return <Summary {...useReadOnlySummary(match)} />;
}

export default function ReadOnlySummaryRoute(): ReactElement | null {
  const { matchId } = useLocalSearchParams<{ matchId: string }>();
  const result = useAsyncResult(useStores().historyStore.getState().loadEndedMatch, matchId);

  if (result.status === 'loading') return null;
  if (result.status === 'failed')
    return <ProblemScreen problem="loadFailed" onRetry={result.retry} />;
  if (!result.value) return <ProblemScreen problem="unknownMatch" />;
  return <ReadOnlySummaryScreen match={result.value} />;
}
