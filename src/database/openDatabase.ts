import { sql } from 'drizzle-orm';
import { createDatabase, type Database } from './database';
import { UnsupportedDatabaseVersionError } from './errors';
import bundledMigrations from './migrations/bundle.json';
import type { SqlConnection } from './sqlConnection';

/**
 * Applies the pending `migrations`, each a list of statements run in one transaction.
 * `PRAGMA user_version` holds the number of applied migrations.
 */
export async function openDatabase(
  connection: SqlConnection,
  migrations: string[][] = bundledMigrations,
): Promise<Database> {
  const [[userVersion]] = await connection.execute('pragma user_version', []);
  const storedVersion = Number(userVersion);
  if (storedVersion > migrations.length) {
    throw new UnsupportedDatabaseVersionError(storedVersion, migrations.length);
  }

  await connection.execute('pragma journal_mode = wal', []);
  const database = createDatabase(connection);
  for (let version = storedVersion; version < migrations.length; version++) {
    await database.runTransaction(async (transaction) => {
      for (const statement of migrations[version]) {
        await transaction.run(sql.raw(statement));
      }
      await transaction.run(sql.raw(`pragma user_version = ${version + 1}`));
    });
  }
  return database;
}
