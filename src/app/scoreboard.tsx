import type { ReactElement } from 'react';
import { Scoreboard } from '../components/scoreboard/Scoreboard';
import { ProblemScreen } from '../components/shared/ProblemScreen';
import { createAdaptiveLayout } from '../components/shared/createAdaptiveLayout';
import { WatchScoreboard } from '../components/watch/scoreboard/WatchScoreboard';
import { useScoreboard } from '../hooks/screens/useScoreboard';
import { useOpenMatch } from '../hooks/useCurrentMatch';
import type { MatchDetail } from '../services/match/matchDetail';

const Layout = createAdaptiveLayout({ phone: Scoreboard, watch: WatchScoreboard });

function ScoreboardScreen({ match }: { match: MatchDetail }) {
  return <Layout {...useScoreboard(match)} />;
}

export default function ScoreboardRoute(): ReactElement {
  const match = useOpenMatch();
  return match ? <ScoreboardScreen match={match} /> : <ProblemScreen problem="noActiveMatch" />;
}
