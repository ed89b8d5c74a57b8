import { createInMemoryDatabase } from '../../../test/fakes/inMemoryDatabase';
import { prepareDatabase } from './database';
import { selectSettings, updateSettings } from './settingsTable';

async function openDatabase() {
  const file = await createInMemoryDatabase();
  return { file, database: await prepareDatabase(await file.openConnection()) };
}

it.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['foreign_keys', 1],
])('sets %s to %s', async (pragma, expectedValue) => {
  const { file } = await openDatabase();

  expect(file.query(`PRAGMA ${pragma}`)).toEqual([{ [pragma]: expectedValue }]);
});

it('commits a transaction that overlaps one that fails', async () => {
  const { database } = await openDatabase();

  await Promise.allSettled([
    database.transact(async (sql) => {
      await updateSettings(sql, { hapticsOn: false });
      throw new Error('The task failed after its write');
    }),
    database.transact((sql) => updateSettings(sql, { keepScreenOn: false })),
  ]);

  const settings = await database.transact(selectSettings);
  expect(settings).toMatchObject({ hapticsOn: true, keepScreenOn: false });
});

it('never commits the writes of a transaction whose rollback also failed', async () => {
  const { file, database } = await openDatabase();
  file.setFailure((source) => source === 'COMMIT' || source === 'ROLLBACK');
  await Promise.allSettled([database.transact((sql) => updateSettings(sql, { hapticsOn: false }))]);
  file.setFailure(null);

  // The first transaction after the failure finds the old one still open, and rolls it back.
  await Promise.allSettled([database.transact(selectSettings)]);

  expect(await database.transact(selectSettings)).toMatchObject({ hapticsOn: true });
});
