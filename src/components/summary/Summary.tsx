import { createAdaptiveLayout } from '../shared/createAdaptiveLayout';
import { WatchMatchSummary } from '../watch/WatchMatchSummary';
import { MatchSummary } from './MatchSummary';

/** Shared by the Summary that follows a match and the read-only one in History. */
export const Summary = createAdaptiveLayout({ phone: MatchSummary, watch: WatchMatchSummary });
