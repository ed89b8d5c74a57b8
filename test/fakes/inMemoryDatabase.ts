import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import type { SqlConnection, SqlValue } from '../../src/services/database/connection';

/** Real SQLite behind expo-sqlite's interface. The data outlives a connection, as a file does. */
export interface InMemoryDatabase {
  /** Every statement that any connection attempted, in order. */
  readonly statements: string[];
  /** Opening ends the previous connection the way a killed process would. */
  openConnection(): Promise<SqlConnection>;
  /** Makes the statements for which `shouldFail` returns true throw instead of running. */
  setFailure(shouldFail: ((source: string) => boolean) | null): void;
  /** Makes one statement throw: the one at `index`, counted from 0 at the next statement. */
  failStatementAt(index: number): void;
  /** Runs `source` outside the app, unlogged. */
  query<Row>(source: string, params?: SqlValue[]): Row[];
  exportFile(): Uint8Array;
}

const sqlJsPromise = initSqlJs();

function selectRows<Row>(sqlite: SqlJsDatabase, source: string, params: SqlValue[]): Row[] {
  const statement = sqlite.prepare(source, params);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

export async function createInMemoryDatabase(file?: Uint8Array): Promise<InMemoryDatabase> {
  const sqlite = new (await sqlJsPromise).Database(file);
  const statements: string[] = [];
  let shouldFail: ((source: string) => boolean) | null = null;
  let liveConnection: SqlConnection | null = null;

  function createConnection(): SqlConnection {
    async function runStatement<Result>(source: string, run: () => Result): Promise<Result> {
      // The code of a killed process does not continue, so its statement never settles.
      if (connection !== liveConnection) return new Promise(() => {});
      statements.push(source);
      if (shouldFail?.(source)) throw new Error(`Injected failure of: ${source}`);
      return run();
    }

    const connection: SqlConnection = {
      execAsync: (source) => runStatement(source, () => void sqlite.exec(source)),
      runAsync: (source, params) => runStatement(source, () => sqlite.run(source, params)),
      getAllAsync: (source, params) =>
        runStatement(source, () => selectRows(sqlite, source, params)),
      getFirstAsync: async <Row>(source: string, params: SqlValue[]) =>
        (await connection.getAllAsync<Row>(source, params))[0] ?? null,
      async withTransactionAsync(task) {
        try {
          await connection.execAsync('BEGIN');
          await task();
          await connection.execAsync('COMMIT');
        } catch (error) {
          await connection.execAsync('ROLLBACK');
          throw error;
        }
      },
      async closeAsync() {
        liveConnection = null;
      },
    };
    return connection;
  }

  return {
    statements,
    async openConnection() {
      // The savepoint makes the rollback valid whether or not a transaction was left open.
      sqlite.exec('SAVEPOINT reopening; ROLLBACK; PRAGMA foreign_keys = OFF');
      liveConnection = createConnection();
      return liveConnection;
    },
    setFailure(predicate) {
      shouldFail = predicate;
    },
    failStatementAt(index) {
      const failingLength = statements.length + index + 1;
      shouldFail = () => statements.length === failingLength;
    },
    query: (source, params = []) => selectRows(sqlite, source, params),
    exportFile: () => sqlite.export(),
  };
}
