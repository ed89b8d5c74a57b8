import { seedMatches } from '../bench/seed';
import type { Sql, SqlConnection } from '../src/services/database/connection';
import { prepareDatabase } from '../src/services/database/database';
import { HISTORY_LIMIT } from '../src/services/database/matchTable';
import { updateSettings } from '../src/services/database/settingsTable';
import type { Services } from '../src/services/services';
import { openStores } from '../src/store/stores';
import { parseSetupParams } from '../src/utils/routeParams';
import { parseRallies } from '../test/rallies';
import type { LaunchOptions } from './launchOptions';
import {
  RALLY_INTERVAL_MS,
  insertPlayedMatch,
  insertSampleHistory,
  insertUnreadableMatch,
} from './sampleMatches';

async function insertSamples(sql: Sql, options: LaunchOptions, now: number): Promise<void> {
  if (options.sample === 'history') await insertSampleHistory(sql, now);
  if (options.sample === 'unreadable') await insertUnreadableMatch(sql, now);

  const setup = parseSetupParams({ ...options, sport: options.match });
  if (!setup) return;
  if (options.workout) await updateSettings(sql, { recordWorkout: true });
  const rallyWinners = parseRallies(options.rallies ?? '').map((rally) => rally.side);
  const startedAt = now - rallyWinners.length * RALLY_INTERVAL_MS;
  await insertPlayedMatch(sql, 'sample-current', setup, rallyWinners, startedAt);
}

/** Writes the matches that `options` ask for, unless the database already has one. */
export async function seedDatabase(
  services: Services,
  connection: SqlConnection,
  options: LaunchOptions,
): Promise<void> {
  if (!options.sample && !options.match && !options.benchEvents) return;
  const database = await prepareDatabase(connection);
  if (await connection.getFirstAsync('SELECT 1 FROM matches', [])) return;

  if (options.benchEvents) {
    const stores = await openStores({ ...services, openConnection: async () => connection });
    await seedMatches(services, stores, {
      eventCount: options.benchEvents,
      endedMatchCount: HISTORY_LIMIT,
      recordWorkout: options.workout === 'on',
    });
  } else {
    await database.transact((sql) => insertSamples(sql, options, services.clock.now()));
  }
}
