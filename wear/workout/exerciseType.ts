import type { Sport } from '../../src/scoring';
import type { ExerciseType } from '../modules/health-services/types';

const GENERIC_EXERCISE_TYPE = 'WORKOUT';

/** Health Services has no type for padel, beach tennis or pickleball. */
const EXERCISE_TYPES: Record<Sport, ExerciseType> = {
  tennis: 'TENNIS',
  padel: 'TENNIS',
  beachTennis: 'TENNIS',
  badminton: 'BADMINTON',
  squash: 'SQUASH',
  tableTennis: 'TABLE_TENNIS',
  pickleball: 'TENNIS',
  racquetball: 'RACQUETBALL',
};

/** Each watch model has its own `supportedTypes`. */
export function selectExerciseType(
  sport: Sport,
  supportedTypes: readonly ExerciseType[],
): ExerciseType {
  const type = EXERCISE_TYPES[sport];
  return supportedTypes.includes(type) ? type : GENERIC_EXERCISE_TYPE;
}
