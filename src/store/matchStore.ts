import { type StoreApi, createStore } from 'zustand/vanilla';
import type { ScoringEvent } from '../scoring';
import type { Sql } from '../services/database/connection';
import type { Database } from '../services/database/database';
import { selectMatchRow } from '../services/database/matchTable';
import {
  type StartOptions,
  abandonMatch,
  dismissSummary,
  startMatch,
} from '../services/match/lifecycleCommands';
import { type MatchDetail, loadMatch, loadMatchRow } from '../services/match/matchDetail';
import { appendEvent, undoEvent, undoWin } from '../services/match/scoringCommands';
import { storePaused } from '../services/match/workoutCommands';
import type { Services } from '../services/services';
import type { MessageCode, MessageStore } from './messageStore';
import type { SettingsStore } from './settingsStore';

export type MatchCommand = (sql: Sql) => Promise<MatchDetail | null>;
type ScoringCommand = (sql: Sql, match: MatchDetail) => Promise<MatchDetail | null>;

/** No action rejects: a failed write changes nothing and shows a message. */
export interface MatchStoreState {
  /** The active match, or the one that ended last since launch. Always a committed state. */
  readonly currentMatch: MatchDetail | null;
  /** Resolves to whether a match was created. */
  startMatch(setup: StartOptions): Promise<boolean>;
  appendEvent(matchId: string, event: ScoringEvent): Promise<void>;
  undoEvent(matchId: string): Promise<void>;
  undoWin(matchId: string): Promise<void>;
  abandonMatch(matchId: string): Promise<void>;
  dismissSummary(matchId: string): Promise<void>;
  setWorkoutPaused(matchId: string, isPaused: boolean): Promise<void>;
  /** Publishes a committed state, if it is one of the current match. */
  publishMatch(match: MatchDetail): void;
  /** Stops publishing an ended match that has been deleted. */
  evictMatch(matchId: string): void;
  /** Commits `command` and publishes its result. */
  runCommand(failureCode: MessageCode, command: MatchCommand): Promise<MatchDetail | null>;
}

export type MatchStore = StoreApi<MatchStoreState>;

interface Dependencies {
  readonly services: Services;
  readonly database: Database;
  readonly messageStore: MessageStore;
  readonly settingsStore: SettingsStore;
}

export function createMatchStore(
  { services, database, messageStore, settingsStore }: Dependencies,
  initialMatch: MatchDetail | null,
): MatchStore {
  const { clock, haptics, generateId } = services;
  const { reportFailure, clearMessage } = messageStore.getState();

  return createStore<MatchStoreState>((set, get) => {
    async function runCommand(failureCode: MessageCode, command: MatchCommand) {
      const match = await reportFailure(failureCode, database.transact(command));
      if (match) get().publishMatch(match);
      return match;
    }

    /** Runs a command that the player repeats when it fails. */
    function runPlayerCommand(failureCode: MessageCode, command: MatchCommand) {
      // Cleared on the retry itself, so that a tap queued before a failure cannot hide the message.
      if (messageStore.getState().message?.code === failureCode) clearMessage();
      return runCommand(failureCode, command);
    }

    async function runScoringCommand(
      matchId: string,
      failureCode: MessageCode,
      playHaptic: () => void,
      command: ScoringCommand,
    ) {
      const changedMatch = await runPlayerCommand(failureCode, async (sql) => {
        const row = await selectMatchRow(sql, matchId);
        const match = row && (await loadMatchRow(sql, row, get().currentMatch));
        return match && command(sql, match);
      });
      if (changedMatch && settingsStore.getState().settings.hapticsOn) playHaptic();
    }

    return {
      currentMatch: initialMatch,
      runCommand,

      publishMatch(match) {
        if (match.id === get().currentMatch?.id) set({ currentMatch: match });
      },

      evictMatch(matchId) {
        const { currentMatch } = get();
        if (currentMatch?.id === matchId && currentMatch.status !== 'active')
          set({ currentMatch: null });
      },

      async startMatch(setup) {
        const now = clock.now();
        clearMessage();
        const commit = database.transact((sql) => startMatch(sql, generateId(), setup, now));
        const result = await reportFailure('matchNotStarted', commit);
        if (!result) return false;
        settingsStore.setState({ settings: result.settings });
        set({ currentMatch: result.match });
        return true;
      },

      appendEvent(matchId, scoringEvent) {
        // With `at` after the spread, V8 retains more than twice the memory for each event.
        const event = { at: clock.now(), ...scoringEvent };
        const failureCode = event.kind === 'point' ? 'pointNotSaved' : 'changeNotSaved';
        return runScoringCommand(matchId, failureCode, haptics.playPoint, (sql, match) =>
          appendEvent(sql, match, generateId(), event),
        );
      },

      undoEvent: (matchId) =>
        runScoringCommand(matchId, 'undoNotSaved', haptics.playUndo, (sql, match) =>
          undoEvent(sql, match, clock.now()),
        ),

      undoWin: (matchId) =>
        runScoringCommand(matchId, 'undoNotSaved', haptics.playUndo, (sql, match) =>
          undoWin(sql, match, clock.now()),
        ),

      async abandonMatch(matchId) {
        await runPlayerCommand('matchNotEnded', (sql) => abandonMatch(sql, matchId, clock.now()));
      },

      async dismissSummary(matchId) {
        await runCommand('changeNotSaved', async (sql) => {
          await dismissSummary(sql, matchId, clock.now());
          return loadMatch(sql, matchId);
        });
      },

      async setWorkoutPaused(matchId, isPaused) {
        await runPlayerCommand('changeNotSaved', (sql) =>
          storePaused(sql, matchId, isPaused, clock.now()),
        );
      },
    };
  });
}
