import { type Database, prepareDatabase } from '../services/database/database';
import { selectSettings } from '../services/database/settingsTable';
import { restoreMatch } from '../services/match/lifecycleCommands';
import type { Services } from '../services/services';
import { type HealthAccessStore, createHealthAccessStore } from './healthAccessStore';
import { type HistoryStore, createHistoryStore } from './historyStore';
import { type MatchStore, createMatchStore } from './matchStore';
import { type MessageStore, createMessageStore } from './messageStore';
import { type SettingsStore, createSettingsStore } from './settingsStore';

export interface Stores {
  readonly database: Database;
  readonly messageStore: MessageStore;
  readonly settingsStore: SettingsStore;
  readonly matchStore: MatchStore;
  readonly historyStore: HistoryStore;
  readonly healthAccessStore: HealthAccessStore;
}

async function createStores(services: Services, database: Database): Promise<Stores> {
  const { settings, match, isUnreadable } = await database.transact(async (sql) => ({
    settings: await selectSettings(sql),
    ...(await restoreMatch(sql, services.clock.now())),
  }));

  const messageStore = createMessageStore();
  if (isUnreadable) messageStore.getState().showMessage('matchUnreadable');
  const settingsStore = createSettingsStore(database, messageStore, settings);
  const matchStore = createMatchStore({ services, database, messageStore, settingsStore }, match);
  return {
    database,
    messageStore,
    settingsStore,
    matchStore,
    historyStore: createHistoryStore(database, messageStore, matchStore),
    healthAccessStore: createHealthAccessStore(
      services.workoutRecorder,
      messageStore,
      settingsStore,
    ),
  };
}

/** Opens the database and restores the stored state. After a rejection it can be called again. */
export async function openStores(services: Services): Promise<Stores> {
  const connection = await services.openConnection();
  try {
    return await createStores(services, await prepareDatabase(connection));
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
