import { MINUTE_MS, START_TIME, StoreDriver, configureStoreTests } from '../../test/storeDriver';

configureStoreTests();

let app: StoreDriver;

beforeEach(async () => {
  app = await StoreDriver.launch();
});

const getHistoryState = () => app.stores.historyStore.getState();
const loadHistoryIds = async () => (await app.loadHistory()).map((entry) => entry.id);

describe('History', () => {
  it('lists the latest match first when the clock was set backwards', async () => {
    const [firstId] = await app.addEndedMatches(1);
    jest.setSystemTime(START_TIME - 1_000 * MINUTE_MS);
    const [secondId] = await app.addEndedMatches(1);

    expect(await loadHistoryIds()).toEqual([secondId, firstId]);
  });

  it('leaves out the active match', async () => {
    await app.startMatch();

    expect(await loadHistoryIds()).toEqual([]);
    expect(await getHistoryState().loadEndedMatch(app.match.id)).toBeNull();
  });

  it('reports a failed load until a later one succeeds', async () => {
    app.services.database.failStatementAt(1);

    await getHistoryState().refreshHistory();
    expect(getHistoryState()).toMatchObject({ entries: null, hasLoadFailed: true });

    await getHistoryState().refreshHistory();
    expect(getHistoryState()).toMatchObject({ entries: [], hasLoadFailed: false });
  });
});

describe('deleting a match', () => {
  beforeEach(async () => {
    await app.enableWorkouts();
    await app.startMatch();
  });

  it('deletes its events and workouts', async () => {
    await app.winMatch();

    await getHistoryState().deleteMatch(app.match.id);

    expect([app.countRows('point_events'), app.countRows('workouts')]).toEqual([0, 0]);
  });

  it('removes it from the published state', async () => {
    await app.winMatch();

    await getHistoryState().deleteMatch(app.match.id);

    expect(getHistoryState().entries).toEqual([]);
    expect(app.matchState.currentMatch).toBeNull();
  });

  it('keeps a match that an undo has reopened meanwhile', async () => {
    await app.winMatch();

    await Promise.all([app.undoWin(), getHistoryState().deleteMatch(app.match.id)]);

    expect(app.match.status).toBe('active');
    expect(app.countRows('matches')).toBe(1);
  });
});

describe('with 50 ended matches and a 51st active', () => {
  let endedIds: string[];

  beforeEach(async () => {
    endedIds = await app.addEndedMatches(50);
    await app.startMatch();
  });

  it('prunes nothing while the 51st is active', async () => {
    await app.dismissSummary();
    await app.relaunch();

    expect(app.countRows('matches')).toBe(51);
    expect(app.match.status).toBe('active');
  });

  it('lists 50 matches while the Summary of the 51st is open', async () => {
    await app.winMatch();

    expect(await loadHistoryIds()).toEqual([app.match.id, ...endedIds.slice(1).reverse()]);
  });

  it('loses no match to a win that is undone', async () => {
    await app.winMatch();
    await app.undoWin();

    expect(await loadHistoryIds()).toEqual(endedIds.reverse());
  });

  it('prunes the oldest match and its events when the 51st is dismissed', async () => {
    await app.abandonMatch();
    await app.dismissSummary();

    expect(await getHistoryState().loadEndedMatch(endedIds[0] ?? '')).toBeNull();
    expect([app.countRows('matches'), app.countRows('point_events')]).toEqual([50, 49]);
  });
});
