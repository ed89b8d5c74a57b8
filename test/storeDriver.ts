import type { ScoringEvent } from '../src/scoring';
import type { HistoryEntry } from '../src/services/match/history';
import type { StartOptions } from '../src/services/match/lifecycleCommands';
import type { MatchDetail } from '../src/services/match/matchDetail';
import type { MatchStoreState } from '../src/store/matchStore';
import type { MessageCode } from '../src/store/messageStore';
import { type Stores, openStores } from '../src/store/stores';
import { startWorkoutSync } from '../src/store/workoutSync/startWorkoutSync';
import { type FakeServices, type FakeServicesOptions, createFakeServices } from './fakes/services';
import { buildMatchRallies, parseRallies } from './rallies';

export const START_TIME = Date.UTC(2026, 5, 1, 10);
export const MINUTE_MS = 60_000;

/** A single game to 11. */
const SHORT_MATCH: StartOptions = { sport: 'tableTennis', bestOf: 1, firstServer: 'me' };

/** Gives each test of the file fake timers at `START_TIME`, and silences the logged failures. */
export function configureStoreTests(): void {
  beforeEach(() => {
    jest.useFakeTimers({ now: START_TIME });
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });
}

/** Also runs the queued transactions and recorder calls to their end. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Operates the stores as the screens do. The workout sync runs only after `startSync`. */
export class StoreDriver {
  private stopSync: (() => void) | null = null;

  private constructor(
    readonly services: FakeServices,
    public stores: Stores,
  ) {}

  static async launch(options?: FakeServicesOptions): Promise<StoreDriver> {
    const services = await createFakeServices(options);
    return new StoreDriver(services, await openStores(services));
  }

  get matchState(): MatchStoreState {
    return this.stores.matchStore.getState();
  }

  get match(): MatchDetail {
    const { currentMatch } = this.matchState;
    if (!currentMatch) throw new Error('currentMatch is null');
    return currentMatch;
  }

  get messageCode(): MessageCode | null {
    return this.stores.messageStore.getState().message?.code ?? null;
  }

  startSync(): Promise<void> {
    this.stopSync = startWorkoutSync(this.services, this.stores);
    return advanceTime();
  }

  /** Kills the app wherever it is, and launches it again. */
  async relaunch(): Promise<void> {
    this.stopSync?.();
    this.stores = await openStores(this.services);
    if (this.stopSync) await this.startSync();
  }

  enableWorkouts(): Promise<void> {
    return this.stores.healthAccessStore.getState().setRecordWorkout(true);
  }

  startMatch(setup: Partial<StartOptions> = {}): Promise<boolean> {
    return this.matchState.startMatch({ ...SHORT_MATCH, ...setup });
  }

  /** Queues all events at once. A string is the notation of `parseRallies`. */
  async playEvents(events: string | readonly ScoringEvent[]): Promise<void> {
    const { id } = this.match;
    const parsedEvents = typeof events === 'string' ? parseRallies(events) : events;
    await Promise.all(parsedEvents.map((event) => this.matchState.appendEvent(id, event)));
  }

  winMatch(): Promise<void> {
    return this.playEvents(buildMatchRallies(this.match, 'me'));
  }

  undoEvent(): Promise<void> {
    return this.matchState.undoEvent(this.match.id);
  }

  undoWin(): Promise<void> {
    return this.matchState.undoWin(this.match.id);
  }

  abandonMatch(): Promise<void> {
    return this.matchState.abandonMatch(this.match.id);
  }

  dismissSummary(): Promise<void> {
    return this.matchState.dismissSummary(this.match.id);
  }

  /** Adds matches of one rally to History, and returns their ids, oldest first. */
  async addEndedMatches(matchCount: number): Promise<string[]> {
    const matchIds: string[] = [];
    while (matchIds.length < matchCount) {
      await this.startMatch();
      await this.playEvents('m');
      await this.abandonMatch();
      await this.dismissSummary();
      matchIds.push(this.match.id);
    }
    return matchIds;
  }

  async loadHistory(): Promise<readonly HistoryEntry[]> {
    await this.stores.historyStore.getState().refreshHistory();
    const { entries, hasLoadFailed } = this.stores.historyStore.getState();
    if (!entries || hasLoadFailed) throw new Error('History did not load');
    return entries;
  }

  countRows(table: 'matches' | 'point_events' | 'workouts'): number {
    return this.services.database.query(`SELECT 1 FROM ${table}`).length;
  }

  /** Returns the statements that `task` attempts. */
  async recordStatements(task: () => Promise<unknown>): Promise<string[]> {
    const { statements } = this.services.database;
    const startIndex = statements.length;
    await task();
    return statements.slice(startIndex);
  }
}
