import { openDatabaseAsync } from 'expo-sqlite';
import type { OpenSqlite, SqlValue } from '../ports/sqlite';

const DATABASE_NAME = 'fuel-route-planner.db';

export const openDeviceSqlite: OpenSqlite = async () => {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    async execute(sql, parameters = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // Finalizing a failed statement rejects too, which would mask the original error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
};
