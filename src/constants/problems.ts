import type { IconName } from './icons';
import type { strings } from './strings';

export type Problem = keyof typeof strings.problems;

export const PROBLEM_ICONS: Readonly<Record<Problem, IconName>> = {
  databaseFailed: 'storageError',
  databaseNewer: 'update',
  renderFailed: 'warning',
  loadFailed: 'storageError',
  unknownRoute: 'notFound',
  unknownMatch: 'notFound',
  noActiveMatch: 'scoreboard',
};
