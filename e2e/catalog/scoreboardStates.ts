import { strings } from '../../src/constants/strings';
import { getButton, getHalf } from '../support/app';
import { MATCHES } from './matches';
import type { ScreenState } from './screenState';
import { openMenu } from './steps';

const { messages, scoreboard } = strings;

export const SCOREBOARD_STATES: readonly ScreenState[] = [
  {
    name: 'scoreboard-first-rally',
    route: '/scoreboard',
    options: MATCHES.tennisUnplayed,
    expectedTexts: [scoreboard.firstRallyPrompt],
  },
  {
    name: 'scoreboard-first-rally-with-call',
    route: '/scoreboard',
    options: MATCHES.pickleballUnplayed,
    expectedTexts: [scoreboard.firstRallyPrompt, '0-0-2'],
  },
  {
    name: 'scoreboard-first-rally-with-choice',
    route: '/scoreboard',
    options: MATCHES.squashUnplayed,
    expectedTexts: [scoreboard.firstRallyPrompt, 'Serve from left box'],
  },
  {
    name: 'scoreboard-workout-recording',
    route: '/scoreboard',
    options: { ...MATCHES.tennisSecondSet, workout: 'on' },
    expectedTexts: ['Game point', scoreboard.recordingStatuses.recording],
  },
  {
    name: 'scoreboard-workout-paused',
    route: '/scoreboard',
    options: { ...MATCHES.tennisSecondSet, workout: 'on' },
    runSteps: async (page) => {
      await openMenu(page);
      await getButton(page, strings.menu.pauseWorkout).tap();
    },
    expectedTexts: [scoreboard.recordingStatuses.paused],
  },
  {
    name: 'scoreboard-advantage',
    route: '/scoreboard',
    options: MATCHES.tennisAdvantage,
    expectedTexts: ['AD', 'Advantage'],
  },
  {
    name: 'scoreboard-switch-ends',
    route: '/scoreboard',
    options: MATCHES.tennisChangeover,
    expectedTexts: ['Switch ends'],
  },
  {
    name: 'scoreboard-switch-ends-set-point',
    route: '/scoreboard',
    options: MATCHES.tennisTiebreakSetPoint,
    expectedTexts: ['Switch ends', 'Set point'],
  },
  {
    name: 'scoreboard-fifth-set-tiebreak',
    route: '/scoreboard',
    options: { ...MATCHES.tennisFifthSet, workout: 'on' },
    expectedTexts: ['11', 'Match point'],
  },
  {
    name: 'scoreboard-star-point',
    route: '/scoreboard',
    options: MATCHES.padelStarPoint,
    expectedTexts: ['Star Point'],
  },
  {
    name: 'scoreboard-deciding-point',
    route: '/scoreboard',
    options: MATCHES.beachDecidingPoint,
    expectedTexts: ['Deciding point'],
  },
  {
    name: 'scoreboard-match-tiebreak',
    route: '/scoreboard',
    options: MATCHES.beachMatchTiebreak,
    expectedTexts: ['Match tiebreak'],
  },
  {
    name: 'scoreboard-badminton-29-all',
    route: '/scoreboard',
    options: MATCHES.badmintonAtCap,
    expectedTexts: ['29', 'Match point'],
  },
  {
    name: 'scoreboard-box-choice',
    route: '/scoreboard',
    options: { ...MATCHES.squashHandOut, workout: 'on' },
    expectedTexts: ['Serve from left box', 'Match point'],
  },
  {
    name: 'scoreboard-server-choice',
    route: '/scoreboard',
    options: MATCHES.racquetballTiebreaker,
    expectedTexts: ['Opponent serves', 'Tiebreak'],
  },
  {
    name: 'scoreboard-centered-dot',
    route: '/scoreboard',
    options: MATCHES.tableTennisFifthGame,
    expectedTexts: ['Win by two'],
  },
  {
    name: 'scoreboard-longest-call',
    route: '/scoreboard',
    options: MATCHES.pickleballMatchPoint,
    expectedTexts: ['11-10-2', 'Second server', 'Match point'],
  },
  {
    name: 'scoreboard-longest-message',
    route: '/scoreboard',
    options: { ...MATCHES.tennisAdvantage, workout: 'on', recorder: 'unavailable' },
    expectedTexts: [messages.workoutUnavailable],
  },
  {
    name: 'scoreboard-longest-message-with-call',
    route: '/scoreboard',
    options: { ...MATCHES.pickleballMatchPoint, workout: 'on', recorder: 'unavailable' },
    expectedTexts: [messages.workoutUnavailable, '11-10-2'],
  },
  {
    name: 'scoreboard-point-not-saved',
    route: '/scoreboard',
    options: { ...MATCHES.badmintonAtCap, fault: 'write' },
    runSteps: (page) => getHalf(page, 'me').tap(),
    expectedTexts: [messages.pointNotSaved],
  },
];
