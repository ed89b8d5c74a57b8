import type { SqlConnection } from '../src/services/database/connection';
import { prepareDatabase } from '../src/services/database/database';
import { updateSettings } from '../src/services/database/settingsTable';
import { parseSetupParams } from '../src/utils/routeParams';
import { parseRallies } from '../test/rallies';
import type { LaunchOptions } from './launchOptions';
import { RALLY_INTERVAL_MS, insertPlayedMatch, insertSampleHistory } from './sampleMatches';

/** Writes the matches that `options` ask for, unless the database already has one. */
export async function seedDatabase(
  connection: SqlConnection,
  options: LaunchOptions,
  now: number,
): Promise<void> {
  if (!options.sample && !options.match) return;
  const database = await prepareDatabase(connection);

  await database.transact(async (sql) => {
    if (await sql.getFirstAsync('SELECT 1 FROM matches', [])) return;
    if (options.sample === 'history') await insertSampleHistory(sql, now);

    const setup = parseSetupParams({ ...options, sport: options.match });
    if (!setup) return;
    if (options.workout) await updateSettings(sql, { recordWorkout: true });
    const rallyWinners = parseRallies(options.rallies ?? '').map((rally) => rally.side);
    const startedAt = now - rallyWinners.length * RALLY_INTERVAL_MS;
    await insertPlayedMatch(sql, 'sample-current', setup, rallyWinners, startedAt);
  });
}
