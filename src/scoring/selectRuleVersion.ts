import { isBefore } from 'date-fns/isBefore';
import type { RuleVersion, Sport } from './types';

const CURRENT_RULE_VERSIONS: Readonly<Record<Sport, RuleVersion>> = {
  tennis: 'tennis',
  padel: 'padel-star-point',
  beachTennis: 'beach-tennis',
  badminton: 'badminton-3x15',
  squash: 'squash',
  tableTennis: 'table-tennis',
  pickleball: 'pickleball-side-out',
  racquetball: 'racquetball-side-out',
};

/** Selects by the local date of `startedAt`. */
export function selectRuleVersion(sport: Sport, startedAt: Date): RuleVersion {
  // Built on each call, because the device's time zone can change while the app runs.
  const badminton3x15Start = new Date(2027, 0, 4);
  if (sport === 'badminton' && isBefore(startedAt, badminton3x15Start)) return 'badminton-21';
  return CURRENT_RULE_VERSIONS[sport];
}
