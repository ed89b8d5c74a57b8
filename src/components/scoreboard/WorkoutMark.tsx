import type { ReactElement } from 'react';
import { View } from 'react-native';
import { strings } from '../../constants/strings';
import type { RecordingStatus } from '../../services/workout/workoutLifecycle';
import { Icon } from '../ui/Icon';

interface WorkoutMarkProps {
  readonly status: RecordingStatus;
  readonly color: string;
}

export function WorkoutMark({ status, color }: WorkoutMarkProps): ReactElement {
  return (
    <View accessible role="img" aria-label={strings.scoreboard.recordingStatuses[status]}>
      <Icon name={status === 'paused' ? 'paused' : 'heartRate'} size={16} color={color} />
    </View>
  );
}
