import { strings } from '../../src/constants/strings';
import { MATCHES } from './matches';
import type { ScreenState } from './screenState';
import { abandonMatch, waitForSummary } from './steps';

const { summary } = strings;

export const SUMMARY_STATES: readonly ScreenState[] = [
  {
    name: 'summary-won-five-sets',
    route: '/',
    options: { ...MATCHES.tennisWonInFive, workout: 'on' },
    runSteps: waitForSummary,
    expectedTexts: [summary.headlines.won, 'bpm'],
  },
  {
    name: 'summary-won-30-29',
    route: '/',
    options: { ...MATCHES.badmintonWonAtCap, workout: 'on' },
    runSteps: waitForSummary,
    expectedTexts: [summary.headlines.won, 'bpm'],
  },
  {
    name: 'summary-lost-five-games',
    route: '/',
    options: MATCHES.squashLostInFive,
    runSteps: waitForSummary,
    expectedTexts: [summary.headlines.lost],
  },
  {
    name: 'summary-lost-match-tiebreak',
    route: '/',
    options: MATCHES.beachLost,
    runSteps: waitForSummary,
    expectedTexts: [summary.headlines.lost, '12]'],
  },
  {
    name: 'summary-metrics-pending',
    route: '/',
    options: { ...MATCHES.badmintonWonAtCap, workout: 'on', recorder: 'timeout' },
    runSteps: waitForSummary,
    expectedTexts: [summary.savingWorkout],
  },
  {
    name: 'summary-metrics-failed',
    route: '/',
    options: { ...MATCHES.badmintonWonAtCap, workout: 'on', recorder: 'failSave' },
    runSteps: waitForSummary,
    expectedTexts: [summary.workoutRetry],
  },
  {
    name: 'summary-metrics-absent',
    route: '/',
    options: { ...MATCHES.badmintonWonAtCap, workout: 'on', recorder: 'nulls' },
    runSteps: waitForSummary,
    expectedTexts: [summary.headlines.won],
  },
  {
    name: 'summary-abandoned-five-sets',
    route: '/scoreboard',
    options: MATCHES.tennisFifthSet,
    runSteps: abandonMatch,
    expectedTexts: [summary.headlines.abandoned],
  },
  {
    name: 'summary-abandoned-unplayed',
    route: '/scoreboard',
    options: MATCHES.tennisUnplayed,
    runSteps: abandonMatch,
    expectedTexts: [summary.headlines.abandoned],
  },
  {
    name: 'summary-read-only',
    route: '/history/sample-8',
    options: { sample: 'history' },
    expectedTexts: ['Badminton', 'bpm'],
  },
];
