import { strings } from '../constants/strings';
import type { WorkoutMetrics } from '../services/workout/workoutRecorder';

/** For example "142 bpm · 364 cal"; empty when nothing was measured. */
export function formatMetrics({ heartRateAvg, calories }: WorkoutMetrics): string {
  const parts: string[] = [];
  if (heartRateAvg !== null) parts.push(strings.summary.heartRateShort(heartRateAvg));
  if (calories !== null) parts.push(strings.summary.caloriesShort(Math.round(calories)));
  return parts.join(' · ');
}
