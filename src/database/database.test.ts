import { sql } from 'drizzle-orm';
import { createFakeSqlConnection } from '../../test/fakes/sqlConnection';
import { createDatabase } from './database';

let connection;
let database;

const insertValue = (executor, value) => executor.run(sql`insert into items values (${value})`);
const readValues = async () =>
  (await database.runQuery((executor) => executor.values(sql`select value from items`))).flat();

async function insertAndFail(executor) {
  await insertValue(executor, 'rolled back');
  throw new Error('Callback failed');
}

beforeEach(async () => {
  connection = createFakeSqlConnection();
  await connection.execute('create table items (value text)', []);
  database = createDatabase(connection);
});

it('rolls back a transaction whose callback throws', async () => {
  await expect(database.runTransaction(insertAndFail)).rejects.toThrow('Callback failed');

  expect(await readValues()).toEqual([]);
});

it('commits a transaction that overlaps a failing one', async () => {
  await Promise.allSettled([
    database.runTransaction(insertAndFail),
    database.runTransaction((executor) => insertValue(executor, 'committed')),
  ]);

  expect(await readValues()).toEqual(['committed']);
});

it('hides uncommitted rows from a concurrent query', async () => {
  let concurrentRead;
  const transaction = database.runTransaction(async (executor) => {
    await insertValue(executor, 'uncommitted');
    concurrentRead = readValues();
    await insertAndFail(executor);
  });

  await expect(transaction).rejects.toThrow();
  expect(await concurrentRead).toEqual([]);
});

it('reports a full disk although SQLite has already rolled back', async () => {
  await connection.execute('pragma max_page_count = 3', []);

  const transaction = database.runTransaction((executor) =>
    insertValue(executor, 'x'.repeat(20_000)),
  );

  await expect(transaction).rejects.toMatchObject({ cause: { code: 'SQLITE_FULL' } });
});
