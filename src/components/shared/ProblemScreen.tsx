import type { ReactElement } from 'react';
import { PROBLEM_ICONS, type Problem } from '../../constants/problems';
import { strings } from '../../constants/strings';
import { goHome } from '../../hooks/useNavigationActions';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { SafeColumn } from '../ui/Screen';
import { WatchEmptyState, type WatchEmptyStateProps } from '../watch/ui/WatchEmptyState';
import { createAdaptiveLayout } from './createAdaptiveLayout';

function PhoneProblem(props: EmptyStateProps) {
  return (
    <SafeColumn>
      <EmptyState {...props} />
    </SafeColumn>
  );
}

const Layout = createAdaptiveLayout<WatchEmptyStateProps>({
  phone: PhoneProblem,
  watch: WatchEmptyState,
});

interface ProblemScreenProps {
  readonly problem: Problem;
  /** Without it, the way forward is the Sport Picker. */
  readonly onRetry?: () => void;
  /** The watch's back swipe. */
  readonly onBack?: () => void;
}

/** Needs no store and no navigator, so that it also works when those have failed. */
export function ProblemScreen({
  problem,
  onRetry,
  onBack = goHome,
}: ProblemScreenProps): ReactElement {
  return (
    <Layout
      {...strings.problems[problem]}
      icon={PROBLEM_ICONS[problem]}
      actionLabel={onRetry ? strings.tryAgain : strings.goHome}
      onAction={onRetry ?? goHome}
      onBack={onBack}
    />
  );
}
