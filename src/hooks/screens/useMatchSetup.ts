import { millisecondsInMinute } from 'date-fns/constants';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { ruleTexts } from '../../constants/sportStrings';
import { SPORT_CATALOG } from '../../constants/sports';
import { strings } from '../../constants/strings';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { type Side, type Sport, selectRuleVersion } from '../../scoring';
import type { StartOptions } from '../../services/match/lifecycleCommands';
import { ACCESS_MESSAGE_CODES } from '../../store/healthAccessStore';
import { formatBestOf } from '../../utils/scoreFormat';
import { useAnnouncement } from '../useAnnouncement';
import { useCurrentMatch } from '../useCurrentMatch';
import { useGoBack, useReplaceWhen } from '../useNavigationActions';
import { useNow } from '../useNow';
import { usePermissionCheck } from '../usePermissionCheck';

export interface WorkoutToggleModel {
  readonly isOn: boolean;
  readonly description: string;
  /** Says why the toggle turned itself off. */
  readonly warning: string | null;
  onChange(isOn: boolean): void;
}

export interface MatchSetupModel {
  readonly sport: Sport;
  readonly ruleDescription: string;
  readonly firstServer: Side;
  readonly bestOf: number;
  readonly formats: readonly { readonly value: number; readonly label: string }[];
  readonly workout: WorkoutToggleModel;
  onSelectFirstServer(side: Side): void;
  onSelectBestOf(bestOf: number): void;
  onStart(): void;
  onBack(): void;
}

/** Once `hasStarted` is true, the toggle's warning is repeated as a message for the Scoreboard. */
function useWorkoutToggle(hasStarted: boolean): WorkoutToggleModel {
  const { destination } = useServices().workoutRecorder;
  const { settingsStore, healthAccessStore, messageStore } = useStores();
  const isOn = useStore(settingsStore, (state) => state.settings.recordWorkout);
  const warningCode = useStore(healthAccessStore, ({ permission, wasRecordingRefused }) =>
    permission && wasRecordingRefused ? ACCESS_MESSAGE_CODES[permission] : null,
  );
  const warning = warningCode && strings.messages[warningCode];

  useEffect(() => healthAccessStore.getState().resetRefusal(), [healthAccessStore]);
  usePermissionCheck();
  useAnnouncement(warning);
  useEffect(() => {
    if (hasStarted && warningCode) messageStore.getState().showMessage(warningCode);
  }, [hasStarted, warningCode, messageStore]);

  return {
    isOn,
    description: strings.setup.workoutDescriptions[destination],
    warning,
    onChange: healthAccessStore.getState().setRecordWorkout,
  };
}

export function useMatchSetup(initialSetup: StartOptions): MatchSetupModel {
  const { sport } = initialSetup;
  const { matchStore } = useStores();
  const [firstServer, setFirstServer] = useState(initialSetup.firstServer);
  const [bestOf, setBestOf] = useState(initialSetup.bestOf);
  const ruleVersion = selectRuleVersion(sport, new Date(useNow(millisecondsInMinute)));

  const currentMatch = useCurrentMatch();
  const [matchIdAtMount] = useState(currentMatch?.id);
  const hasStarted = currentMatch !== null && currentMatch.id !== matchIdAtMount;
  useReplaceWhen(hasStarted, '/scoreboard');

  function handleStart() {
    if (hasStarted) return;
    const setup = { sport, bestOf, firstServer };
    if (currentMatch?.status === 'active') {
      router.navigate({ pathname: '/confirm-abandon', params: setup });
    } else {
      void matchStore.getState().startMatch(setup);
    }
  }

  return {
    sport,
    ruleDescription: ruleTexts[ruleVersion].description,
    firstServer,
    bestOf,
    formats: SPORT_CATALOG[sport].formats.map((value) => ({
      value,
      label: formatBestOf(ruleVersion, value),
    })),
    workout: useWorkoutToggle(hasStarted),
    onSelectFirstServer: setFirstServer,
    onSelectBestOf: setBestOf,
    onStart: handleStart,
    onBack: useGoBack(),
  };
}
