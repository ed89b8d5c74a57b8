import type { FakeRecorderBehavior } from '../fakes/workoutRecorder';
import {
  MINUTE_MS,
  START_TIME,
  StoreDriver,
  advanceTime,
  configureStoreTests,
} from '../storeDriver';
import { expectConsistentScores, expectNextTapToCount } from './snapshot';

configureStoreTests();

interface Scenario {
  readonly name: string;
  /** Runs after one rally, and before the workout sync starts. */
  readonly arrange: (app: StoreDriver) => Promise<unknown>;
  readonly failingMethods?: FakeRecorderBehavior['failingMethods'];
}

const SCENARIOS: Scenario[] = [
  { name: 'storing the id of a started workout', arrange: () => advanceTime() },
  { name: 'storing the result of a save', arrange: (app) => app.winMatch() },
  { name: 'storing a failed save', arrange: (app) => app.winMatch(), failingMethods: ['finish'] },
  { name: 'ending an idle workout', arrange: () => advanceTime(31 * MINUTE_MS) },
];

describe.each(SCENARIOS)('$name, failing at each statement in turn', (scenario) => {
  async function launchArranged(): Promise<StoreDriver> {
    jest.clearAllTimers();
    jest.setSystemTime(START_TIME);
    const app = await StoreDriver.launch();
    await app.enableWorkouts();
    await app.startMatch();
    await advanceTime(MINUTE_MS);
    await app.playEvents('m');
    await scenario.arrange(app);
    app.services.workoutRecorder.behavior.failingMethods = scenario.failingMethods ?? [];
    return app;
  }

  async function runEachFailure(verify: (app: StoreDriver) => Promise<void>): Promise<void> {
    const reference = await launchArranged();
    const statements = await reference.recordStatements(() => reference.startSync());
    expect(statements).toContainEqual(expect.stringContaining('INTO workouts'));

    for (const index of statements.keys()) {
      const app = await launchArranged();
      app.services.database.failStatementAt(index);
      await app.startSync();
      app.services.workoutRecorder.behavior.failingMethods = [];
      await verify(app);
    }
  }

  it('publishes what is stored, in the match and in its workout alike', () =>
    runEachFailure(async (app) => {
      const { workoutId, heartRateAvg, calories, workouts } = app.match;
      const storedRows = app.services.database.query<object>(
        `SELECT workout_id AS workoutId, heart_rate_avg AS heartRateAvg, calories,
           (SELECT save_status FROM workouts) AS saveStatus
         FROM matches`,
      );

      expect(storedRows).toMatchObject([{ workoutId, heartRateAvg, calories }]);
      expect(workouts).toMatchObject(storedRows);
      expectConsistentScores(app);
    }));

  it('counts the next tap', () => runEachFailure(expectNextTapToCount));

  it('has saved exactly one workout after the end of the match and a relaunch', () =>
    runEachFailure(async (app) => {
      await app.abandonMatch();
      await advanceTime();
      await app.relaunch();

      expect(app.services.workoutRecorder.savedWorkouts.size).toBe(1);
      expect(await app.loadHistory()).toMatchObject([{ match: { calories: 364 } }]);
    }));
});
