import * as fc from 'fast-check';
import { SERVE_SIDES, SIDES, SPORTS, type ScoringEvent } from '../../src/scoring';
import { repeatRally } from '../rallies';
import { MINUTE_MS, StoreDriver, configureStoreTests } from '../storeDriver';
import type { Action } from './model';
import {
  type Command,
  type MatchAlias,
  createBurstCommand,
  createFailureCommand,
  createKillCommand,
  createLateRelaunchCommand,
} from './modelCommands';
import { readStoredMatches } from './snapshot';

configureStoreTests();

const RUN_OPTIONS = { seed: 20270104, numRuns: 40 };

const side = fc.constantFrom(...SIDES);
const matchAlias = fc.constantFrom<MatchAlias>('current', 'current', 'current', 'oldest');

const startAction = fc.record({
  type: fc.constant('start'),
  setup: fc.record({
    sport: fc.constantFrom(...SPORTS),
    bestOf: fc.constantFrom(1, 1, 3),
    firstServer: side,
    replacedMatchId: matchAlias,
  }),
});

const matchAction = fc.record({
  type: fc.constantFrom('undo', 'undo', 'undo', 'undoWin', 'undoWin', 'end', 'dismiss', 'delete'),
  matchId: matchAlias,
});

/** Runs of rallies are long enough to win a single game. */
const events = fc.oneof(
  fc.tuple(side, fc.constantFrom(1, 2, 6, 12)).map((run): ScoringEvent[] => repeatRally(...run)),
  fc.tuple(
    fc.record({ kind: fc.constant('serveSideChoice'), serveSide: fc.constantFrom(...SERVE_SIDES) }),
    fc.record({ kind: fc.constant('serverChoice'), side }),
    fc.record({ kind: fc.constant('point'), side }),
  ),
);
const appendActions = events.map((run) =>
  run.map((event): Action => ({ type: 'append', matchId: 'current', event })),
);

const actions = fc
  .array(
    fc.oneof(
      { weight: 5, arbitrary: appendActions },
      { weight: 3, arbitrary: fc.tuple(matchAction) },
      { weight: 1, arbitrary: fc.tuple(startAction) },
    ),
    { minLength: 1, maxLength: 4 },
  )
  .map((groups): Action[] => groups.flat());

const burstCommand = actions.map(createBurstCommand);
const failureCommand = fc
  .tuple(actions, fc.nat(40))
  .map((values) => createFailureCommand(...values));
const commands = fc.commands(
  [
    burstCommand,
    burstCommand,
    failureCommand,
    failureCommand,
    fc.tuple(actions, fc.nat(400)).map((values) => createKillCommand(...values)),
    fc.constant(createLateRelaunchCommand()),
  ],
  { maxCommands: 25, size: 'max' },
);

async function runCommands(
  sequence: Iterable<Command>,
  recordWorkout: boolean,
): Promise<StoreDriver> {
  jest.clearAllTimers();
  const app = await StoreDriver.launch();
  if (recordWorkout) await app.enableWorkouts();
  await app.startMatch();
  await app.startSync();
  const model = { matches: readStoredMatches(app.services.database) };
  await fc.asyncModelRun(() => ({ model, real: app }), sequence);
  return app;
}

it('stores and publishes what the model predicts, through overlaps, failures and kills', () =>
  fc.assert(
    fc.asyncProperty(commands, fc.boolean(), async (sequence, recordWorkout) => {
      await runCommands(sequence, recordWorkout);
    }),
    RUN_OPTIONS,
  ));

it('saves each workout once, through overlaps, failures and kills', () =>
  fc.assert(
    fc.asyncProperty(commands, async (sequence) => {
      const app = await runCommands(sequence, true);
      jest.setSystemTime(Date.now() + 31 * MINUTE_MS);
      await app.relaunch();

      const { database, workoutRecorder } = app.services;
      const savedWorkouts = [...workoutRecorder.savedWorkouts.values()];
      const startTimes = savedWorkouts.map((workout) => workout.interval.start);
      expect(startTimes).toEqual([...new Set(startTimes)]);
      const storedRows = database.query<{ saveStatus: string; startedAt: number }>(
        `SELECT save_status AS saveStatus, started_at AS startedAt
         FROM workouts WHERE save_status != 'skipped'`,
      );
      for (const { saveStatus, startedAt } of storedRows) {
        expect(saveStatus).toBe('saved');
        expect(startTimes).toContain(startedAt);
      }
    }),
    { ...RUN_OPTIONS, seed: RUN_OPTIONS.seed + 1 },
  ));
