import type { ReactElement } from 'react';
import { Settings } from '../components/settings/Settings';
import { createAdaptiveLayout } from '../components/shared/createAdaptiveLayout';
import { WatchSettings } from '../components/watch/WatchSettings';
import { useSettings } from '../hooks/screens/useSettings';

const Layout = createAdaptiveLayout({ phone: Settings, watch: WatchSettings });

export default function SettingsRoute(): ReactElement {
  return <Layout {...useSettings()} />;
}
