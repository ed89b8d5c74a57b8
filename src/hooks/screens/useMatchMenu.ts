import { router } from 'expo-router';
import type { IconName } from '../../constants/icons';
import { strings } from '../../constants/strings';
import { useStores } from '../../contexts/StoresContext';
import type { Sport } from '../../scoring';
import type { MatchDetail } from '../../services/match/matchDetail';
import { getRecordingStatus } from '../../services/workout/workoutLifecycle';
import { formatBestOf, formatLabeledScore, getPlayedColumns } from '../../utils/scoreFormat';
import { goHome, useGoBack } from '../useNavigationActions';

export interface MenuAction {
  readonly label: string;
  readonly icon: IconName;
  readonly isDestructive?: boolean;
  onPress(): void;
}

export interface MatchMenuModel {
  readonly sport: Sport;
  readonly subtitle: string;
  readonly actions: readonly MenuAction[];
  onBack(): void;
}

export function useMatchMenu(match: MatchDetail): MatchMenuModel {
  const { setWorkoutPaused } = useStores().matchStore.getState();
  const goBack = useGoBack();
  const recordingStatus = getRecordingStatus(match.workouts);
  const isPaused = recordingStatus === 'paused';

  const workoutAction: MenuAction = {
    label: isPaused ? strings.menu.resumeWorkout : strings.menu.pauseWorkout,
    icon: isPaused ? 'resume' : 'pause',
    onPress: () => setWorkoutPaused(match.id, !isPaused).then(goBack),
  };

  return {
    sport: match.sport,
    subtitle: formatLabeledScore(
      formatBestOf(match.ruleVersion, match.bestOf),
      getPlayedColumns(match),
      2,
    ),
    actions: [
      ...(recordingStatus ? [workoutAction] : []),
      { label: strings.menu.resumeLater, icon: 'later', onPress: goHome },
      {
        label: strings.menu.endMatch,
        icon: 'abandoned',
        isDestructive: true,
        onPress: () => router.replace('/confirm-end'),
      },
    ],
    onBack: goBack,
  };
}
