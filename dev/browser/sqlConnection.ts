import type { SqlConnection } from '../../src/database/sqlConnection';
import { openDeviceSqlConnection } from '../../src/services/device/sqlConnection';

const PAGE_SIZE_BYTES = 32 * 1024;
const PAGE_CACHE_KIB = 64 * 1024;

/** Each file access is far slower in a browser than on a phone, so SQLite is set to make fewer. */
export async function openBrowserSqlConnection(): Promise<SqlConnection> {
  const connection = await openDeviceSqlConnection();
  await connection.execute(`pragma page_size = ${PAGE_SIZE_BYTES}`, []);
  await connection.execute(`pragma cache_size = -${PAGE_CACHE_KIB}`, []);
  return connection;
}
