import type { ReactElement } from 'react';
import { MatchMenu } from '../components/menu/MatchMenu';
import { ProblemScreen } from '../components/shared/ProblemScreen';
import { createAdaptiveLayout } from '../components/shared/createAdaptiveLayout';
import { WatchMatchMenu } from '../components/watch/WatchMatchMenu';
import { useMatchMenu } from '../hooks/screens/useMatchMenu';
import { useOpenMatch } from '../hooks/useCurrentMatch';
import type { MatchDetail } from '../services/match/matchDetail';

const Layout = createAdaptiveLayout({ phone: MatchMenu, watch: WatchMatchMenu });

function MatchMenuScreen({ match }: { match: MatchDetail }) {
  return <Layout {...useMatchMenu(match)} />;
}

export default function MatchMenuRoute(): ReactElement {
  const match = useOpenMatch();
  return match ? <MatchMenuScreen match={match} /> : <ProblemScreen problem="noActiveMatch" />;
}
