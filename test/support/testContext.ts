import { randomUUID } from 'node:crypto';
import { openRepositoryContext } from '../../src/database/repositoryContext';
import { createFakeFileStorage } from '../fakes/fileStorage';
import { createFakeImageEncoder } from '../fakes/imageEncoder';
import { createFakeSqlConnection } from '../fakes/sqlConnection';

/** Opens a migrated database with fake files and a clock that only the test advances. */
export async function openTestContext(databasePath = ':memory:') {
  const connection = createFakeSqlConnection(databasePath);
  const fileStorage = createFakeFileStorage();
  const clock = { currentTime: Date.UTC(2027, 0, 1) };
  const context = await openRepositoryContext(connection, {
    fileStorage,
    imageEncoder: createFakeImageEncoder(fileStorage),
    generateId: () => randomUUID(),
    getCurrentTime: () => clock.currentTime,
  });
  return { ...context, connection, fileStorage, clock };
}
