import { openStores } from '../../src/store/stores';
import { createFakeServices } from '../fakes/services';
import { MINUTE_MS, StoreDriver, advanceTime, configureStoreTests } from '../storeDriver';
import { expectNextTapToCount, readTables } from './snapshot';

configureStoreTests();

type Arrange = (app: StoreDriver) => Promise<unknown>;

describe('the first launch, failing at each statement in turn', () => {
  it('leaves no schema or the whole schema, and the next launch works', async () => {
    const emptyTables = readTables((await createFakeServices()).database);
    const reference = (await StoreDriver.launch()).services.database;

    for (const index of reference.statements.keys()) {
      const services = await createFakeServices();
      services.database.failStatementAt(index);

      await expect(openStores(services)).rejects.toBeDefined();

      expect([emptyTables, readTables(reference)]).toContainEqual(readTables(services.database));
      const app = await StoreDriver.launch({ databaseFile: services.database.exportFile() });
      await expectNextTapToCount(app);
    }
  });
});

describe('a later launch, failing at each statement in turn', () => {
  it.each<[string, Arrange]>([
    ['an active match', (app) => app.playEvents('mom')],
    ['an abandoned match', (app) => app.abandonMatch()],
    ['an expired Summary', (app) => app.winMatch().then(() => advanceTime(31 * MINUTE_MS))],
    [
      'an unreadable match',
      async (app) => app.services.database.query(`UPDATE matches SET rule_version = 'unknown'`),
    ],
  ])('changes nothing with %s, until a retry succeeds', async (_state, arrange) => {
    const [reference, app] = [await StoreDriver.launch(), await StoreDriver.launch()];
    const startTime = Date.now();
    for (const driver of [reference, app]) {
      jest.setSystemTime(startTime);
      await driver.startMatch();
      await arrange(driver);
    }
    const statements = await reference.recordStatements(() => reference.relaunch());
    const { database } = app.services;
    const before = readTables(database);

    for (const index of statements.keys()) {
      database.failStatementAt(index);
      await expect(app.relaunch()).rejects.toBeDefined();

      expect(readTables(database)).toEqual(before);
    }

    await app.relaunch();
    expect(readTables(database)).toEqual(readTables(reference.services.database));
    expect(app.matchState.currentMatch).toEqual(reference.matchState.currentMatch);
  });
});
