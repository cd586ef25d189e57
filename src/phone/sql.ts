import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlPort, SqlValue } from '@/ports/sql';

export async function openPhoneSql(nativePath: string): Promise<SqlPort> {
  const nameAt = nativePath.lastIndexOf('/') + 1;
  const database = await openDatabaseAsync(
    nativePath.slice(nameAt),
    {},
    nativePath.slice(0, nameAt),
  );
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
