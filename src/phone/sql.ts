import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlPort, SqlValue } from '@/ports/sql';

export async function openPhoneSql(nativeFolder: string): Promise<SqlPort> {
  const database = await openDatabaseAsync('pinfeather.db', {}, nativeFolder);
  return {
    async run(text, params) {
      const statement = await database.prepareAsync(text);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        // Finalizing a statement that failed only reports that failure again.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => database.closeAsync(),
  };
}
