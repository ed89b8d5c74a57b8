import { strings } from '../../src/constants/strings';
import type { ScreenState } from './screenState';
import { deleteFirstRow, pressStart } from './steps';

const { messages, problems } = strings;

export const FAILURE_STATES: readonly ScreenState[] = [
  {
    name: 'failure-database-open',
    route: '/',
    options: { fault: 'open' },
    expectedTexts: [problems.databaseFailed.title],
  },
  {
    name: 'failure-database-newer',
    route: '/',
    options: { fault: 'newer' },
    expectedTexts: [problems.databaseNewer.title],
  },
  {
    name: 'failure-render',
    route: '/settings',
    options: { fault: 'render' },
    expectedTexts: [problems.renderFailed.title],
  },
  {
    name: 'failure-history-load',
    route: '/history',
    options: { fault: 'read' },
    expectedTexts: [problems.loadFailed.title],
  },
  {
    name: 'failure-unknown-route',
    route: '/unknown',
    expectedTexts: [problems.unknownRoute.title],
  },
  {
    name: 'failure-unknown-match',
    route: '/history/unknown',
    expectedTexts: [problems.unknownMatch.title],
  },
  {
    name: 'failure-no-active-match',
    route: '/scoreboard',
    expectedTexts: [problems.noActiveMatch.title],
  },
  {
    name: 'failure-start',
    route: '/setup/tennis',
    options: { fault: 'write' },
    runSteps: pressStart,
    expectedTexts: [messages.matchNotStarted],
  },
  {
    name: 'failure-delete',
    route: '/history',
    options: { sample: 'history', fault: 'write' },
    runSteps: deleteFirstRow,
    expectedTexts: [messages.matchNotDeleted],
  },
  {
    name: 'failure-unreadable-match',
    route: '/history',
    options: { sample: 'unreadable' },
    expectedTexts: [messages.matchUnreadable, strings.history.unreadableMatch],
  },
];
