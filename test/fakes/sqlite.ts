import initSqlJs from 'sql.js';
import type { SqlValue } from '../../src/ports/sqlite';

/** An in-memory SQLite database. Every call of the result opens the same one, as after an app restart. */
export function createMemorySqlite(initialFile?: Uint8Array) {
  const connection = initSqlJs().then(({ Database }) => {
    const database = new Database(initialFile);
    return {
      exportFile: () => database.export(),
      async execute(sql: string, parameters: SqlValue[] = []) {
        const statement = database.prepare(sql, parameters);
        try {
          const rows: SqlValue[][] = [];
          while (statement.step()) rows.push(statement.get());
          return rows;
        } finally {
          statement.free();
        }
      },
    };
  });
  return () => connection;
}
