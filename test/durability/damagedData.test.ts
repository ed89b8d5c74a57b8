import { NewerDatabaseError } from '../../src/services/database/migrations';
import { openStores } from '../../src/store/stores';
import { createFakeServices } from '../fakes/services';
import { FIXTURE_TIME, loadFixture } from '../fixtures/loadFixture';
import { StoreDriver, configureStoreTests } from '../storeDriver';
import { expectConsistentScores, expectNextTapToCount } from './snapshot';

configureStoreTests();

async function launchDamaged(changeSql: string): Promise<StoreDriver> {
  jest.setSystemTime(FIXTURE_TIME);
  const databaseFile = await loadFixture(`PRAGMA ignore_check_constraints = ON; ${changeSql}`);
  return StoreDriver.launch({ databaseFile, recorderBehavior: { permission: 'granted' } });
}

describe.each(['', '{"points":', '{"points":{"me":1}}', 'null'])('the cached score %p', (json) => {
  it('is rebuilt from the events by History', async () => {
    const intactApp = await launchDamaged('');
    const app = await launchDamaged(
      `UPDATE matches SET score_state = '${json}' WHERE status != 'active'`,
    );

    expect(await app.loadHistory()).toMatchObject(await intactApp.loadHistory());
    expectConsistentScores(app);
  });

  it('is ignored in the active match, and rewritten by its next tap', async () => {
    const app = await launchDamaged(
      `UPDATE matches SET score_state = '${json}' WHERE status = 'active'`,
    );

    expect(app.match.score.points).toEqual({ me: 0, opp: 2 });
    await expectNextTapToCount(app);
  });
});

describe.each([
  {
    damage: 'an unknown rule version',
    getSql: (id: string) => `UPDATE matches SET rule_version = 'unknown' WHERE id = '${id}'`,
  },
  {
    damage: 'an unknown event and no cache',
    getSql: (id: string) => `UPDATE matches SET score_state = '' WHERE id = '${id}';
      UPDATE point_events SET kind = 'let' WHERE match_id = '${id}' AND seq = 2`,
  },
])('a match with $damage', ({ getSql }) => {
  it('is listed in History without a result, among the readable ones', async () => {
    const entries = await (await launchDamaged(getSql('padel'))).loadHistory();

    expect(entries).toHaveLength(9);
    expect(entries.filter((entry) => entry.match === null)).toMatchObject([{ id: 'padel' }]);
  });

  it('has no Summary', async () => {
    const { stores } = await launchDamaged(getSql('padel'));

    expect(await stores.historyStore.getState().loadEndedMatch('padel')).toBeNull();
  });

  it('can be deleted', async () => {
    const app = await launchDamaged(getSql('padel'));

    await app.stores.historyStore.getState().deleteMatch('padel');

    expect(await app.loadHistory()).toHaveLength(8);
  });

  it('does not block the unsaved workouts of other matches', async () => {
    const app = await launchDamaged(getSql('badminton21'));

    await app.startSync();

    expect(app.services.workoutRecorder.savedWorkouts.size).toBe(1);
  });

  it('moves to History with a message when it is the active one', async () => {
    const app = await launchDamaged(getSql('squash'));

    expect(app.messageCode).toBe('matchUnreadable');
    expect((await app.loadHistory())[0]).toMatchObject({ id: 'squash', match: null });
  });

  it('keeps its events, and makes way for a new match, when it is the active one', async () => {
    const eventCount = (await launchDamaged('')).countRows('point_events');
    const app = await launchDamaged(getSql('squash'));

    await app.startMatch();
    await app.playEvents('m');

    expect(app.countRows('point_events')).toBe(eventCount + 1);
  });
});

it('keeps a match playable when its workout is unreadable', async () => {
  const app = await launchDamaged(`UPDATE workouts SET pauses = '[{' WHERE match_id = 'squash'`);

  expect(app.match.id).toBe('squash');
  await expectNextTapToCount(app);
});

describe('a database of a newer format version', () => {
  const loadNewerFile = () => loadFixture('PRAGMA user_version = 999');

  it('is refused', async () => {
    const services = await createFakeServices({ databaseFile: await loadNewerFile() });

    await expect(openStores(services)).rejects.toBeInstanceOf(NewerDatabaseError);
  });

  it('is left untouched, byte for byte', async () => {
    const services = await createFakeServices({ databaseFile: await loadNewerFile() });
    const originalFile = services.database.exportFile();

    await Promise.allSettled([openStores(services)]);

    expect(services.database.statements).toEqual(['PRAGMA user_version']);
    expect(Buffer.compare(services.database.exportFile(), originalFile)).toBe(0);
  });
});
