import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { createFakeSqlConnection } from '../../test/fakes/sqlConnection';
import { UnsupportedDatabaseVersionError } from './errors';
import { openDatabase } from './openDatabase';
import * as recordTables from './schema';
import * as syncTables from './syncSchema';

const FIRST_MIGRATION = ['create table items (name text)', "insert into items values ('tent')"];
const SECOND_MIGRATION = ['alter table items add quantity integer default 1'];

let connection;

const readItems = () => connection.execute('select * from items', []);

beforeEach(() => {
  connection = createFakeSqlConnection();
});

it('applies only the pending migrations and keeps the data', async () => {
  await openDatabase(connection, [FIRST_MIGRATION]);

  await openDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await readItems()).toEqual([['tent', 1]]);
});

it('rolls back a migration that fails halfway, so that a retry succeeds', async () => {
  const migrations = [FIRST_MIGRATION, [...SECOND_MIGRATION, 'update items set quantity = 2']];
  connection.setFailingStatements(/^update/);
  await expect(openDatabase(connection, migrations)).rejects.toThrow();
  connection.setFailingStatements(null);

  await openDatabase(connection, migrations);

  expect(await readItems()).toEqual([['tent', 2]]);
});

it('refuses a database from a newer release and leaves it intact', async () => {
  await openDatabase(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

  await expect(openDatabase(connection, [FIRST_MIGRATION])).rejects.toThrow(
    UnsupportedDatabaseVersionError,
  );
  expect(await readItems()).toEqual([['tent', 1]]);
});

it('enables write-ahead logging', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'whichbox-test-'));
  const fileConnection = createFakeSqlConnection(path.join(directory, 'test.db'));
  try {
    await openDatabase(fileConnection);

    expect(await fileConnection.execute('pragma journal_mode', [])).toEqual([['wal']]);
  } finally {
    fileConnection.close();
    rmSync(directory, { recursive: true });
  }
});

it.each(Object.values({ ...recordTables, ...syncTables }).map(getTableConfig))(
  'migrates $name to the columns and indexes of its schema',
  async ({ name, columns, indexes }) => {
    await openDatabase(connection);

    const storedNames = await connection.execute(
      `select name from pragma_table_info(?)
       union select name from pragma_index_list(?) where origin = 'c'`,
      [name, name],
    );

    const expectedNames = [
      ...columns.map((column) => column.name),
      ...indexes.map((index) => index.config.name),
    ];
    expect(storedNames.flat().sort()).toEqual(expectedNames.sort());
  },
);
