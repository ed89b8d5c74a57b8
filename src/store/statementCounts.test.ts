import { StoreDriver, advanceTime, configureStoreTests } from '../../test/storeDriver';

configureStoreTests();

const getVerb = (source: string) => source.trim().split(/\s/)[0];
const readsEvents = (source: string) => /^\s*SELECT.*point_events/s.test(source);

describe.each([
  { eventCount: 2, endedMatchCount: 1 },
  { eventCount: 300, endedMatchCount: 50 },
])('with $eventCount events and $endedMatchCount ended matches', (size) => {
  async function launchMidMatch({ recordWorkout = false } = {}): Promise<StoreDriver> {
    const app = await StoreDriver.launch();
    await app.addEndedMatches(size.endedMatchCount);
    if (recordWorkout) await app.enableWorkouts();
    await app.startMatch();
    await app.playEvents('mo'.repeat(size.eventCount / 2));
    await app.startSync();
    return app;
  }

  /** Includes the statements that the workout sync runs in reaction to `task`. */
  async function recordVerbs(app: StoreDriver, task: () => Promise<unknown>): Promise<string> {
    const statements = await app.recordStatements(() => task().then(() => advanceTime()));
    return statements.map(getVerb).join(' ');
  }

  it('runs a tap as one transaction of four statements', async () => {
    const app = await launchMidMatch();

    expect(await recordVerbs(app, () => app.playEvents('m'))).toBe(
      'BEGIN SELECT SELECT INSERT UPDATE COMMIT',
    );
  });

  it('runs an undo as one transaction of four statements', async () => {
    const app = await launchMidMatch();

    expect(await recordVerbs(app, () => app.undoEvent())).toBe(
      'BEGIN SELECT SELECT DELETE UPDATE COMMIT',
    );
  });

  it('adds one statement to a tap while a workout records', async () => {
    const app = await launchMidMatch({ recordWorkout: true });

    expect(await recordVerbs(app, () => app.playEvents('m'))).toBe(
      'BEGIN SELECT SELECT INSERT UPDATE INSERT COMMIT',
    );
  });

  it('reads no events for taps and undos in quick succession', async () => {
    const app = await launchMidMatch();

    const statements = await app.recordStatements(() =>
      Promise.all([app.playEvents('momo'), app.undoEvent(), app.undoEvent()]),
    );

    expect(statements.filter(readsEvents)).toEqual([]);
  });

  it('launches with four queries, and one for the workout sync', async () => {
    const app = await launchMidMatch();

    expect(await recordVerbs(app, () => app.relaunch())).toBe(
      'PRAGMA PRAGMA BEGIN SELECT SELECT SELECT SELECT COMMIT BEGIN SELECT COMMIT',
    );
  });

  it('loads History with one query', async () => {
    const app = await launchMidMatch();

    expect(await recordVerbs(app, () => app.loadHistory())).toBe('BEGIN SELECT COMMIT');
  });

  it('reads no events for History, and so replays no match', async () => {
    const app = await launchMidMatch();

    const statements = await app.recordStatements(() => app.loadHistory());

    expect(statements.filter(readsEvents)).toEqual([]);
  });
});
