import { minutesInHour } from 'date-fns/constants';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { strings } from '../constants/strings';
import { exceedsIdleTimeout } from '../services/idleTimeout';
import type { MatchDetail } from '../services/match/matchDetail';

/**
 * Returns the whole minutes from the start of the match to `until`, without the breaks longer than
 * the idle timeout and without the steps backwards of a changed clock.
 */
export function getPlayingMinutes({ startedAt, events }: MatchDetail, until: number): number {
  let playingMs = 0;
  let previousTime = startedAt;
  for (const time of [...events.map((event) => event.at), until]) {
    if (time > previousTime && !exceedsIdleTimeout(previousTime, time)) {
      playingMs += time - previousTime;
    }
    previousTime = time;
  }
  return millisecondsToMinutes(playingMs);
}

export function formatMinuteCount(minutes: number): string {
  return minutes === 0 ? strings.time.underOneMinute : String(minutes);
}

export function formatDuration(minutes: number): string {
  if (minutes < minutesInHour) return strings.time.minutes(formatMinuteCount(minutes));
  return strings.time.hoursAndMinutes(Math.floor(minutes / minutesInHour), minutes % minutesInHour);
}
