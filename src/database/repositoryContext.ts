import { createMediaStore, type MediaServices, type MediaStore } from '../photos/mediaStore';
import type { Database } from './database';
import { openDatabase } from './openDatabase';
import type { SqlConnection } from './sqlConnection';

/** The first argument of every repository function that takes the database lock. */
export interface RepositoryContext {
  database: Database;
  mediaStore: MediaStore;
  generateId: () => string;
  getCurrentTime: () => number;
}

export async function openRepositoryContext(
  connection: SqlConnection,
  services: MediaServices & Pick<RepositoryContext, 'getCurrentTime'>,
): Promise<RepositoryContext> {
  return {
    database: await openDatabase(connection),
    mediaStore: createMediaStore(services),
    generateId: services.generateId,
    getCurrentTime: services.getCurrentTime,
  };
}
