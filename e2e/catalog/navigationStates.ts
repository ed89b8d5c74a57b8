import { strings } from '../../src/constants/strings';
import { getButton } from '../support/app';
import { MATCHES } from './matches';
import type { ScreenState } from './screenState';
import {
  openMenu,
  requestAbandon,
  requestDelete,
  requestEnd,
  swipeFirstRow,
  toggleWorkout,
} from './steps';

const { confirmations, history, settings } = strings;

/** The screens around a match: Sport Picker, Setup, Menu, History, Settings and confirmations. */
export const NAVIGATION_STATES: readonly ScreenState[] = [
  { name: 'picker-empty', route: '/', expectedTexts: ['Racquetball'] },
  {
    name: 'picker-resume',
    route: '/',
    options: { ...MATCHES.tennisSecondSet, sample: 'history' },
    expectedTexts: ['Resume Tennis at 6-4, 3-2 (40-30)', '9 matches'],
  },
  {
    name: 'picker-resume-five-sets',
    route: '/',
    options: MATCHES.tennisFifthSet,
    expectedTexts: ['7-6, 6-7, 7-6, 6-7, 6-6 (11-10)'],
  },
  {
    name: 'picker-resume-five-games',
    route: '/',
    options: MATCHES.tableTennisFifthGame,
    expectedTexts: ['12-10, 10-12, 12-10, 10-12, 11-11'],
  },
  { name: 'setup-tennis', route: '/setup/tennis', expectedTexts: ['Best of 5 sets'] },
  {
    name: 'setup-three-formats',
    route: '/setup/tableTennis',
    expectedTexts: [strings.setup.singleGame],
  },
  {
    name: 'setup-badminton-15',
    route: '/setup/badminton',
    options: { date: '2027-01-04T09:00' },
    expectedTexts: ['Badminton'],
  },
  {
    name: 'setup-workout-denied',
    route: '/setup/pickleball',
    options: { recorder: 'deny' },
    runSteps: toggleWorkout,
    expectedTexts: [strings.messages.workoutDenied],
  },
  {
    name: 'menu',
    route: '/scoreboard',
    options: { ...MATCHES.tennisFifthSet, workout: 'on' },
    runSteps: openMenu,
    expectedTexts: [strings.menu.pauseWorkout],
  },
  {
    name: 'confirm-end',
    route: '/scoreboard',
    options: MATCHES.tennisFifthSet,
    runSteps: requestEnd,
    expectedTexts: [confirmations.endTitle],
  },
  {
    name: 'confirm-abandon',
    route: '/setup/padel',
    options: MATCHES.tableTennisFifthGame,
    runSteps: requestAbandon,
    expectedTexts: [confirmations.abandonTitle],
  },
  {
    name: 'confirm-delete',
    route: '/history',
    options: MATCHES.squashLostInFive,
    runSteps: requestDelete,
    expectedTexts: [confirmations.deleteTitle],
  },
  { name: 'history-empty', route: '/history', expectedTexts: [history.emptyTitle] },
  {
    name: 'history',
    route: '/history',
    options: { sample: 'history' },
    expectedTexts: ['Racquetball'],
  },
  {
    name: 'history-five-games',
    route: '/history',
    options: { ...MATCHES.squashLostInFive, workout: 'on' },
    expectedTexts: ['12-10, 10-12, 12-10, 10-12, 10-12', 'bpm'],
  },
  {
    name: 'history-swiped',
    route: '/history',
    options: { sample: 'history' },
    runSteps: swipeFirstRow,
    getLayoutRoot: (page) => getButton(page, history.delete),
    expectedTexts: [history.delete],
  },
  { name: 'settings', route: '/settings', expectedTexts: [settings.healthAccessStates.granted] },
  {
    name: 'settings-health-unavailable',
    route: '/settings',
    options: { recorder: 'unavailable' },
    expectedTexts: [settings.healthAccessStates.unavailable],
  },
];
