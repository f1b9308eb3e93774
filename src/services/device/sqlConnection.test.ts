import { openDatabaseAsync } from 'expo-sqlite';
import { openDeviceSqlConnection } from './sqlConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let statement;
let connection;

beforeEach(async () => {
  statement = {
    executeForRawResultAsync: jest.fn(async (params) => ({ getAllAsync: async () => [params] })),
    finalizeAsync: jest.fn(async () => {}),
  };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  connection = await openDeviceSqlConnection();
});

it('binds the parameters and returns rows as arrays', async () => {
  expect(await connection.execute('select ?, ?', ['a', 1])).toEqual([['a', 1]]);
});

it('finalizes a statement that failed', async () => {
  statement.executeForRawResultAsync.mockRejectedValue(new Error('disk is full'));

  await expect(connection.execute('delete from boxes', [])).rejects.toThrow();

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('reports the error of the step when finalizing fails too', async () => {
  statement.executeForRawResultAsync.mockRejectedValue(new Error('disk is full'));
  statement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'));

  await expect(connection.execute('delete from boxes', [])).rejects.toThrow('disk is full');
});
