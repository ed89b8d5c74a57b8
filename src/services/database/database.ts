import { Mutex } from 'async-mutex';
import type { Sql, SqlConnection } from './connection';
import { migrateDatabase, readFormatVersion } from './migrations';

export interface Database {
  /** Runs `task` in a transaction, after all earlier ones, and resolves once it has committed. */
  transact<Result>(task: (sql: Sql) => Promise<Result>): Promise<Result>;
}

/** Configures `connection` and migrates it to the current format version. */
export async function prepareDatabase(connection: SqlConnection): Promise<Database> {
  // The version check comes first, because switching to WAL already writes to the file.
  const version = await readFormatVersion(connection);
  await connection.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON',
  );
  await migrateDatabase(connection, version);

  // expo-sqlite does not queue transactions: an overlapping statement would join the open one.
  const mutex = new Mutex();
  return {
    transact: <Result>(task: (sql: Sql) => Promise<Result>) =>
      mutex.runExclusive(async () => {
        let result!: Result;
        await connection.withTransactionAsync(async () => {
          result = await task(connection);
        });
        return result;
      }),
  };
}
