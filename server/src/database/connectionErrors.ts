const NETWORK_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH)$/;
/** SQLSTATE: connection exception (08), operator intervention (57P), too many connections. */
const CONNECTION_SQL_STATE = /^(08...|57P..|53300)$/;
/** node-postgres raises these without a code. */
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout exceeded|timeout expired|Query read timeout|Client has encountered)/;

/** Returns whether `error` or one of its causes means that PostgreSQL is unreachable. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return (
    NETWORK_ERROR_CODE.test(code) ||
    CONNECTION_SQL_STATE.test(code) ||
    DRIVER_MESSAGE.test(error.message) ||
    isConnectionError(error.cause)
  );
}
