import initSqlJs from 'sql.js';
import type { OpenSqlite, SqliteConnection, SqlValue } from '../../src/ports/sqlite';

/** An in-memory SQLite database. Every call of the result opens the same one, as after an app restart. */
export function createMemorySqlite(): OpenSqlite {
  const connection = initSqlJs().then(({ Database }): SqliteConnection => {
    const database = new Database();
    return {
      async execute(sql, parameters = []) {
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
