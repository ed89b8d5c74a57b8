import * as v from 'valibot';
import { SPORTS } from '../../scoring';
import { booleanColumn } from './columns';
import type { Sql } from './connection';

const settingsSchema = v.object({
  hapticsOn: booleanColumn,
  keepScreenOn: booleanColumn,
  recordWorkout: booleanColumn,
  healthPermission: v.picklist(['unknown', 'granted', 'denied']),
  lastSport: v.nullable(v.picklist(SPORTS)),
});

export type Settings = Readonly<v.InferOutput<typeof settingsSchema>>;

export async function selectSettings(sql: Sql): Promise<Settings> {
  const row = await sql.getFirstAsync(
    `SELECT haptics_on AS hapticsOn, keep_screen_on AS keepScreenOn,
       record_workout AS recordWorkout, health_permission AS healthPermission,
       last_sport AS lastSport
     FROM settings`,
    [],
  );
  return v.parse(settingsSchema, row);
}

export async function updateSettings(sql: Sql, changes: Partial<Settings>): Promise<Settings> {
  const settings = { ...(await selectSettings(sql)), ...changes };
  await sql.runAsync(
    `UPDATE settings
     SET haptics_on = ?, keep_screen_on = ?, record_workout = ?, health_permission = ?, last_sport = ?`,
    [
      Number(settings.hapticsOn),
      Number(settings.keepScreenOn),
      Number(settings.recordWorkout),
      settings.healthPermission,
      settings.lastSport,
    ],
  );
  return settings;
}
