import Constants from 'expo-constants';
import { useStore } from 'zustand';
import type { IconName } from '../../constants/icons';
import { strings } from '../../constants/strings';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { useGoBack } from '../useNavigationActions';
import { usePermissionCheck } from '../usePermissionCheck';

export interface SettingToggle {
  readonly icon: IconName;
  readonly label: string;
  readonly description: string;
  readonly isOn: boolean;
  onChange(isOn: boolean): void;
}

export interface SettingsModel {
  readonly toggles: readonly SettingToggle[];
  readonly healthAccess: { readonly status: string; readonly onPress?: () => void };
  readonly privacyParagraphs: readonly string[];
  readonly version: string;
  onBack(): void;
}

const texts = strings.settings;

function useHealthAccess(): SettingsModel['healthAccess'] {
  const { settingsStore, healthAccessStore } = useStores();
  const wasRequested = useStore(
    settingsStore,
    (state) => state.settings.healthPermission !== 'unknown',
  );
  const { permission, requestPermission, openSystemSettings } = useStore(healthAccessStore);
  const statuses = texts.healthAccessStates;
  usePermissionCheck();

  if (permission === null) return { status: statuses.checking };
  if (permission === 'unavailable') return { status: statuses.unavailable };
  // The system's settings list the app only after its first request.
  if (!wasRequested) return { status: statuses.unknown, onPress: requestPermission };
  return { status: statuses[permission], onPress: openSystemSettings };
}

export function useSettings(): SettingsModel {
  const { destination } = useServices().workoutRecorder;
  const { settings, changeSettings } = useStore(useStores().settingsStore);

  return {
    toggles: [
      {
        icon: 'haptics',
        label: texts.haptics,
        description: texts.hapticsDescription,
        isOn: settings.hapticsOn,
        onChange: (hapticsOn) => changeSettings({ hapticsOn }),
      },
      {
        icon: 'keepScreenOn',
        label: texts.keepScreenOn,
        description: texts.keepScreenOnDescription,
        isOn: settings.keepScreenOn,
        onChange: (keepScreenOn) => changeSettings({ keepScreenOn }),
      },
    ],
    healthAccess: useHealthAccess(),
    privacyParagraphs: [texts.privacyText, texts.workoutPrivacyTexts[destination]],
    version: texts.version(Constants.expoConfig?.version ?? ''),
    onBack: useGoBack(),
  };
}
