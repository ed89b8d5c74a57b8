import { createInMemoryDatabase } from '../../../test/fakes/inMemoryDatabase';
import type { SqlValue } from './connection';
import { type Database, prepareDatabase } from './database';

type Row = Record<string, SqlValue>;

const ACTIVE_MATCH: Row = {
  id: 'active',
  sport: 'squash',
  rule_version: 'squash',
  best_of: 5,
  first_server: 'me',
  status: 'active',
  started_at: 1,
  record_workout: 0,
  score_state: '{}',
};
const ENDED_MATCH: Row = { ...ACTIVE_MATCH, id: 'ended', status: 'abandoned', ended_at: 2 };
const EVENT: Row = { id: 'first', match_id: 'active', seq: 1, kind: 'point', side: 'me', at: 1 };
const NEXT_EVENT: Row = { ...EVENT, id: 'second', seq: 2 };

let database: Database;

function insertRow(table: string, row: Row): Promise<unknown> {
  const columns = Object.keys(row);
  const source = `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`;
  return database.transact((sql) => sql.runAsync(source, Object.values(row)));
}

beforeEach(async () => {
  database = await prepareDatabase(await (await createInMemoryDatabase()).openConnection());
  await insertRow('matches', ACTIVE_MATCH);
  await insertRow('point_events', EVENT);
});

describe('the schema', () => {
  it('accepts an ended match beside the active one, and a next event', async () => {
    await expect(insertRow('matches', ENDED_MATCH)).resolves.toBeDefined();
    await expect(insertRow('point_events', NEXT_EVENT)).resolves.toBeDefined();
  });

  it.each<[string, Row, string]>([
    ['a second active match', { status: 'active', ended_at: null }, 'UNIQUE'],
    ['a repeated match id', { id: 'active' }, 'UNIQUE'],
    ['an unknown sport', { sport: 'golf' }, 'CHECK'],
    ['an unknown status', { status: 'paused' }, 'CHECK'],
    ['an unknown first server', { first_server: 'both' }, 'CHECK'],
    ['an even best of', { best_of: 2 }, 'CHECK'],
    ['an ended match without an end time', { ended_at: null }, 'CHECK'],
    ['a finished match without a winner', { status: 'finished' }, 'CHECK'],
    ['an abandoned match with a winner', { winner: 'me' }, 'CHECK'],
    [
      'a dismissed active match',
      { ...ACTIVE_MATCH, ended_at: null, summary_dismissed_at: 3 },
      'CHECK',
    ],
    ['a start time that is text', { started_at: 'today' }, 'cannot store TEXT'],
  ])('rejects %s', async (_violation, changes, expectedError) => {
    const insertion = insertRow('matches', { ...ENDED_MATCH, ...changes });

    await expect(insertion).rejects.toThrow(expectedError);
  });

  it.each<[string, Row, string]>([
    ['a repeated seq', { seq: 1 }, 'UNIQUE'],
    ['an unknown match', { match_id: 'missing' }, 'FOREIGN KEY'],
    ['an unknown kind', { kind: 'let' }, 'CHECK'],
    ['an unknown side', { side: 'both' }, 'CHECK'],
    ['a point without a side', { side: null }, 'CHECK'],
    ['a point with a serve side', { serve_side: 'left' }, 'CHECK'],
    ['a serve side choice without a serve side', { kind: 'serveSideChoice', side: null }, 'CHECK'],
  ])('rejects an event with %s', async (_violation, changes, expectedError) => {
    const insertion = insertRow('point_events', { ...NEXT_EVENT, ...changes });

    await expect(insertion).rejects.toThrow(expectedError);
  });

  it('rejects a second row of settings', async () => {
    await expect(insertRow('settings', { id: 2 })).rejects.toThrow('CHECK');
  });
});
