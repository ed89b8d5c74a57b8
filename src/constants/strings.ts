import type { ServeSide } from '../scoring';
import { HISTORY_LIMIT } from '../services/database/matchTable';
import type { MessageCode } from '../store/messageStore';

function pluralize(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** The text that players see and hear. The sports' own terms are in `sportStrings.ts`. */
export const strings = {
  appName: 'Rallydot',
  back: 'Back',
  cancel: 'Cancel',
  tryAgain: 'Try again',
  goHome: 'Choose a sport',
  sides: { me: 'Me', opp: 'Opponent' },
  results: { won: 'Won', lost: 'Lost', abandoned: 'Abandoned' },

  time: {
    today: 'Today',
    yesterday: 'Yesterday',
    thisWeek: 'This week',
    underOneMinute: '<1',
    minutes: (minutes: number | string) => `${minutes} min`,
    hoursAndMinutes: (hours: number, minutes: number) => `${hours} h ${minutes} min`,
  },

  score: {
    advantage: 'AD',
    sets: 'Sets',
    games: 'Games',
    setCount: (count: number) => pluralize(count, 'set'),
    gameCount: (count: number) => pluralize(count, 'game'),
    serving: 'serving',
    servingFrom: (serveSide: ServeSide) => `serving from the ${serveSide}`,
    serveSideLetters: { right: 'R', left: 'L' },
  },

  picker: {
    newMatch: 'New match',
    resume: 'Resume',
    resumeLabel: (sport: string, score: string, server: string) =>
      `Resume ${sport} at ${score}. ${server} serving`,
    lastPlayed: 'Last played',
    matchCount: (count: number) => pluralize(count, 'match', 'matches'),
  },

  setup: {
    firstServer: 'Who serves first?',
    format: 'Format',
    singleSet: 'Single set',
    singleGame: 'Single game',
    bestOfSets: (bestOf: number) => `Best of ${bestOf} sets`,
    bestOfGames: (bestOf: number) => `Best of ${bestOf}`,
    recordWorkout: 'Record workout',
    workoutDescriptions: {
      appleHealth: 'Saves to Apple Health. Heart rate and calories need a wearable.',
      healthConnect: 'Saves to Health Connect. Heart rate and calories need a wearable.',
      history: 'Keeps heart rate and calories in Rallydot’s History.',
    },
    start: 'Start',
  },

  scoreboard: {
    rallyWonBy: { me: 'Rally won by me', opp: 'Rally won by opponent' },
    scoreRally: 'Score the rally',
    firstRallyPrompt: 'Tap whoever wins each rally',
    undo: 'Undo',
    menu: 'Match menu',
    serveSideChoices: {
      right: { label: 'Serve from right box', shortLabel: 'Right box' },
      left: { label: 'Serve from left box', shortLabel: 'Left box' },
    },
    serverChoices: {
      me: { label: 'I serve', shortLabel: 'I serve' },
      opp: { label: 'Opponent serves', shortLabel: 'Opponent serves' },
    },
    paused: 'Paused',
    recordingStatuses: { recording: 'Workout recording', paused: 'Workout paused' },
  },

  menu: {
    pauseWorkout: 'Pause workout',
    resumeWorkout: 'Resume workout',
    resumeLater: 'Resume later',
    endMatch: 'End match',
  },

  confirmations: {
    endTitle: 'End this match?',

    abandonTitle: 'Abandon the current match?',
    abandonBody: 'It goes to History, with no winner.',
    abandon: 'Abandon and start',
    deleteTitle: 'Delete this match?',
    deleteBody: (date: string) => `${date}. This can’t be undone.`,
  },

  summary: {
    title: 'Match summary',
    headlines: { won: 'You won', lost: 'You lost', abandoned: 'Abandoned' },
    minutes: (count: number) => (count <= 1 ? 'minute' : 'minutes'),
    rallies: (count: number) => (count === 1 ? 'rally' : 'rallies'),
    heartRate: 'avg bpm',
    calories: 'calories',
    heartRateShort: (heartRate: number) => `${heartRate} bpm`,
    caloriesShort: (calories: number) => `${calories} cal`,
    savingWorkout: 'Saving workout…',
    workoutRetry: 'This workout isn’t saved yet. Rallydot tries again each time it opens.',
    momentum: 'Momentum',
    momentumLabel: (myLead: number, opponentLead: number) =>
      `Momentum chart. Biggest lead in rallies won: me ${myLead}, opponent ${opponentLead}`,
    setLabel: (number: number) => `Set ${number}`,
    gameLabel: (number: number) => `Game ${number}`,
    ralliesWon: 'Rallies won',
    wonOnServe: 'Won on serve',
    longestStreak: 'Longest streak',
    breakPoints: 'Break points',
    undoWin: 'Undo last point',
    rematch: 'Rematch',
    done: 'Done',
  },

  history: {
    title: 'History',
    delete: 'Delete',
    emptyTitle: 'No matches yet',
    emptyBody: `Your last ${HISTORY_LIMIT} matches will be kept here, on this device.`,
    emptyAction: 'Start a match',
    unreadableMatch: 'Unreadable match',
  },

  settings: {
    title: 'Settings',
    scoring: 'Scoring',
    haptics: 'Haptics',
    hapticsDescription: 'A light tap with each point',
    keepScreenOn: 'Keep screen on during matches',
    keepScreenOnDescription: 'Until 30 minutes without a rally',
    workouts: 'Workouts',
    healthAccess: 'Health access',
    healthAccessStates: {
      checking: 'Checking…',
      unknown: 'Not set up. Tap to allow',
      granted: 'Allowed',
      denied: 'Not allowed. Tap to change',
      unavailable: 'Not available on this device',
    },
    privacy: 'Privacy',
    privacyText:
      'Rallydot has no account, no ads and no tracking, and never uses the network. Your matches stay on this device.',
    workoutPrivacyTexts: {
      appleHealth:
        'When you record a workout, it saves the match to Apple Health and reads your heart rate and calories for that time.',
      healthConnect:
        'When you record a workout, it saves the match to Health Connect and reads your heart rate and calories for that time.',
      history:
        'When you record a workout, it measures heart rate and calories and keeps them in its own History.',
    },
    version: (version: string) => `Version ${version}`,
  },

  problems: {
    databaseFailed: {
      title: 'Couldn’t open your matches',
      body: 'Nothing was deleted. Check that there is free storage, then try again.',
    },
    databaseNewer: {
      title: 'Update Rallydot',
      body: 'A newer version saved your matches. They open again once you update.',
    },
    renderFailed: { title: 'Something went wrong', body: 'Your matches and score are safe.' },
    loadFailed: { title: 'Couldn’t load this', body: 'Nothing was deleted.' },
    unknownRoute: {
      title: 'Nothing here',
      body: 'This link doesn’t lead to a screen in Rallydot.',
    },
    unknownMatch: { title: 'Match not found', body: 'It may have been deleted from History.' },
    noActiveMatch: {
      title: 'No match in progress',
      body: 'Start one, and its score appears here.',
    },
  },

  messages: {
    pointNotSaved: 'Point not saved – tap again',
    undoNotSaved: 'Undo not saved – tap again',
    changeNotSaved: 'Change not saved – try again',
    matchNotStarted: 'Match not started – try again',
    matchNotEnded: 'Match not ended – try again',
    matchNotDeleted: 'Match not deleted – try again',
    matchUnreadable: 'Last match can’t be read – kept in History',
    workoutDenied: 'Workout not saved – allow access in Settings',
    workoutUnavailable: 'Workout not saved – no health service found',
    workoutBusy: 'Workout not saved – another app is recording',
    workoutNotStarted: 'Workout didn’t start – scoring still works',
    workoutSaveFailed: 'Workout not saved – your match is kept',
    settingsNotOpened: 'Couldn’t open the system settings',
  } satisfies Record<MessageCode, string>,
} as const;
