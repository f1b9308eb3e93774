import { openDatabaseAsync } from 'expo-sqlite';
import { DATABASE_FILE_NAME } from '../../config/app';
import type { SqlConnection } from '../../database/sqlConnection';

export async function openDeviceSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);

  return {
    async execute(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(params);
        return await result.getAllAsync();
      } finally {
        // After a failed step `finalizeAsync` rejects too, which would mask the step's error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
