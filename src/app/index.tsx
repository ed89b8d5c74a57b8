import type { ReactElement } from 'react';
import { SportPicker } from '../components/picker/SportPicker';
import { createAdaptiveLayout } from '../components/shared/createAdaptiveLayout';
import { WatchSportPicker } from '../components/watch/WatchSportPicker';
import { useSportPicker } from '../hooks/screens/useSportPicker';

const Layout = createAdaptiveLayout({ phone: SportPicker, watch: WatchSportPicker });

export default function SportPickerRoute(): ReactElement {
  return <Layout {...useSportPicker()} />;
}
