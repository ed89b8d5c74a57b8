import {
  MINUTE_MS,
  StoreDriver,
  advanceTime,
  configureStoreTests,
} from '../../../test/storeDriver';

configureStoreTests();

let app: StoreDriver;

beforeEach(async () => {
  app = await StoreDriver.launch();
  await app.enableWorkouts();
  await app.startMatch();
  await advanceTime(MINUTE_MS);
});

it('saves one workout when killed between the save and the storing of its result', async () => {
  await app.winMatch();
  const { behavior, savedWorkouts } = app.services.workoutRecorder;
  behavior.delaysMs = { finish: 1_000 };
  await app.startSync();

  await app.relaunch();
  await advanceTime(1_000);

  expect(savedWorkouts.size).toBe(1);
});

it('saves the second win of a match after the slow save of the first', async () => {
  const { behavior, savedWorkouts } = app.services.workoutRecorder;
  behavior.delaysMs = { finish: 5_000 };
  await app.startSync();
  await app.winMatch();
  await advanceTime(1_000);
  await app.undoWin();
  await app.playEvents('m');

  await advanceTime(10_000);

  expect([...savedWorkouts.values()]).toMatchObject([
    { syncVersion: 2, previousMetrics: behavior.metrics },
  ]);
  expect(app.match.workouts).toMatchObject([{ saveStatus: 'saved' }]);
});

it('saves the workout of a replaced match before it starts the next', async () => {
  await app.startSync();
  await app.playEvents('m');

  await app.startMatch({ replacedMatchId: app.match.id });
  await advanceTime();

  const { calls } = app.services.workoutRecorder;
  expect(calls.filter((call) => call === 'start' || call === 'finish')).toEqual([
    'start',
    'finish',
    'start',
  ]);
});

it('starts the recorder at the next tap after a failed sync', async () => {
  app.services.database.failStatementAt(1);
  await app.startSync();

  await app.playEvents('m');
  await advanceTime();

  expect(app.services.workoutRecorder.calls).toContain('start');
});

it('releases keep-awake after the idle timeout even if the database fails', async () => {
  await app.startSync();
  app.services.database.setFailure(() => true);

  await advanceTime(30 * MINUTE_MS);

  expect(app.services.heldKeepAwakeTags.size).toBe(0);
});

it('does not poll the database when the clock is set back by a year', async () => {
  await app.startSync();
  jest.setSystemTime(Date.UTC(2025, 5, 1));
  await app.playEvents('m');

  expect(await app.recordStatements(() => advanceTime(50))).toEqual([]);
});

it('ends a later workout with its match although an earlier one never started', async () => {
  await app.playEvents('m');
  await advanceTime(60 * MINUTE_MS);
  await app.playEvents('m');
  jest.spyOn(app.services.workoutRecorder, 'start').mockRejectedValueOnce(new Error('No sensor'));
  await app.startSync();
  await advanceTime(MINUTE_MS);

  await app.winMatch();
  await advanceTime();

  expect(app.match.workouts).toMatchObject([{ saveStatus: 'skipped' }, { saveStatus: 'saved' }]);
});
