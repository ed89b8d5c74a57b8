import type { ReactElement } from 'react';
import { History } from '../../components/history/History';
import { createAdaptiveLayout } from '../../components/shared/createAdaptiveLayout';
import { WatchHistory } from '../../components/watch/WatchHistory';
import { useHistory } from '../../hooks/screens/useHistory';

const Layout = createAdaptiveLayout({ phone: History, watch: WatchHistory });

export default function HistoryRoute(): ReactElement {
  return <Layout {...useHistory()} />;
}
