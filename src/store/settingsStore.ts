import { type StoreApi, createStore } from 'zustand/vanilla';
import type { Database } from '../services/database/database';
import { type Settings, updateSettings } from '../services/database/settingsTable';
import type { MessageStore } from './messageStore';

export interface SettingsState {
  readonly settings: Settings;
  changeSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(
  database: Database,
  messageStore: MessageStore,
  initialSettings: Settings,
): SettingsStore {
  const { reportFailure } = messageStore.getState();

  return createStore<SettingsState>((set) => ({
    settings: initialSettings,
    async changeSettings(changes) {
      const commit = database.transact((sql) => updateSettings(sql, changes));
      const settings = await reportFailure('changeNotSaved', commit);
      if (settings) set({ settings });
    },
  }));
}
