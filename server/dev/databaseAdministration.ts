import pg from 'pg';

const UNKNOWN_DATABASE_SQL_STATE = '3D000';

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Connects to the `postgres` database of the same instance and passes the quoted name. */
async function executeAdminStatement(
  databaseUrl: string,
  formatStatement: (name: string) => string,
) {
  const url = new URL(databaseUrl);
  const name = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
  url.pathname = '/postgres';
  await executeStatement(url.href, formatStatement(name));
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    const isAbsent = error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_SQL_STATE;
    if (!isAbsent) throw error;
    await executeAdminStatement(
      databaseUrl,
      (name) => `create database ${name} encoding 'UTF8' template template0`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeAdminStatement(
    databaseUrl,
    (name) => `drop database if exists ${name} with (force)`,
  );
}
