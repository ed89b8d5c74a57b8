import type { ReactElement } from 'react';
import { View } from 'react-native';
import { strings } from '../../constants/strings';
import type { WorkoutState } from '../../hooks/screens/useScoreboard';
import { Icon } from '../ui/Icon';

interface WorkoutMarkProps {
  readonly state: WorkoutState;
  readonly color: string;
}

export function WorkoutMark({ state, color }: WorkoutMarkProps): ReactElement {
  return (
    <View accessible role="img" aria-label={strings.scoreboard.workoutStates[state]}>
      <Icon name={state === 'paused' ? 'paused' : 'heartRate'} size={16} color={color} />
    </View>
  );
}
