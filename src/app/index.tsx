import type { ReactElement } from 'react';
import { SportPicker } from '../components/picker/SportPicker';
import { createAdaptiveLayout } from '../components/shared/createAdaptiveLayout';
import { WatchSportPicker } from '../components/watch/WatchSportPicker';
import { useSportPicker } from '../hooks/screens/useSportPicker';

// Every other failed screen leads here, so this one offers Try again instead.
export { ErrorBoundary } from './_layout';

const Layout = createAdaptiveLayout({ phone: SportPicker, watch: WatchSportPicker });

export default function SportPickerRoute(): ReactElement {
  return <Layout {...useSportPicker()} />;
}
