import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MatchSetup } from '../../components/setup/MatchSetup';
import { ProblemScreen } from '../../components/shared/ProblemScreen';
import { createAdaptiveLayout } from '../../components/shared/createAdaptiveLayout';
import { WatchMatchSetup } from '../../components/watch/WatchMatchSetup';
import { useMatchSetup } from '../../hooks/screens/useMatchSetup';
import type { StartOptions } from '../../services/match/lifecycleCommands';
import { parseSetupParams } from '../../utils/routeParams';

const Layout = createAdaptiveLayout({ phone: MatchSetup, watch: WatchMatchSetup });

function MatchSetupScreen({ initialSetup }: { initialSetup: StartOptions }) {
  return <Layout {...useMatchSetup(initialSetup)} />;
}

export default function MatchSetupRoute(): ReactElement {
  const initialSetup = parseSetupParams(useLocalSearchParams());
  if (!initialSetup) return <ProblemScreen problem="unknownRoute" />;
  return <MatchSetupScreen key={initialSetup.sport} initialSetup={initialSetup} />;
}
