import type { ReactElement } from 'react';
import { ProblemScreen } from '../components/shared/ProblemScreen';
import { Summary } from '../components/summary/Summary';
import { useEndedMatch, useMatchSummary } from '../hooks/screens/useMatchSummary';
import type { MatchDetail } from '../services/match/matchDetail';

function SummaryScreen({ match }: { match: MatchDetail }) {
  return <Summary {...useMatchSummary(match)} />;
}

export default function SummaryRoute(): ReactElement {
  const match = useEndedMatch();
  return match ? <SummaryScreen match={match} /> : <ProblemScreen problem="noActiveMatch" />;
}
