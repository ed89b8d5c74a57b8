import { MINUTE_MS, StoreDriver, advanceTime, configureStoreTests } from '../../test/storeDriver';

configureStoreTests();

let app: StoreDriver;

beforeEach(async () => {
  app = await StoreDriver.launch();
});

describe('starting a match', () => {
  it('creates one match when Start is pressed twice', async () => {
    expect(await Promise.all([app.startMatch(), app.startMatch()])).toEqual([true, false]);
    expect(app.countRows('matches')).toBe(1);
  });

  it('is refused while a match other than the replaced one is active', async () => {
    await app.startMatch();
    const activeMatch = app.match;

    expect(await app.startMatch({ replacedMatchId: 'another-match' })).toBe(false);
    expect(app.match).toBe(activeMatch);
  });

  it('abandons the replaced match in the same transaction', async () => {
    await app.startMatch();
    const { id } = app.match;

    const statements = await app.recordStatements(() => app.startMatch({ replacedMatchId: id }));

    expect(statements.filter((source) => source === 'COMMIT')).toHaveLength(1);
    expect(await app.loadHistory()).toMatchObject([{ id, match: { status: 'abandoned' } }]);
  });

  it('replaces one match when the confirmation is pressed twice', async () => {
    await app.startMatch();
    const setup = { replacedMatchId: app.match.id };

    await Promise.all([app.startMatch(setup), app.startMatch(setup)]);

    expect(app.countRows('matches')).toBe(2);
  });

  it('keeps the result of a replaced match that was won meanwhile', async () => {
    await app.startMatch();

    await Promise.all([app.winMatch(), app.startMatch({ replacedMatchId: app.match.id })]);

    expect(await app.loadHistory()).toMatchObject([{ match: { winner: 'me' } }]);
  });

  it('publishes the sport as the last one played', async () => {
    await app.startMatch({ sport: 'squash' });

    expect(app.stores.settingsStore.getState().settings.lastSport).toBe('squash');
  });
});

describe('a relaunch', () => {
  it('restores an active match of any age', async () => {
    await app.startMatch();
    await app.playEvents('mmomo');
    const expectedMatch = app.match;
    await advanceTime(10_000 * MINUTE_MS);

    await app.relaunch();

    expect(app.match).toEqual(expectedMatch);
  });

  it('moves an abandoned match to History', async () => {
    await app.startMatch();
    await app.abandonMatch();

    await app.relaunch();

    expect(app.matchState.currentMatch).toBeNull();
    expect(await app.loadHistory()).toHaveLength(1);
  });

  it('restores settings that were changed in overlapping calls', async () => {
    const { changeSettings } = app.stores.settingsStore.getState();
    await Promise.all([
      changeSettings({ hapticsOn: false }),
      changeSettings({ keepScreenOn: false }),
    ]);

    await app.relaunch();

    const { settings } = app.stores.settingsStore.getState();
    expect(settings).toMatchObject({ hapticsOn: false, keepScreenOn: false });
  });
});
