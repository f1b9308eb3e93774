import type { ServerErrorCode } from './apiTypes';

/**
 * The server's codes, and three for a call without a server response: `unreachable` (connection
 * failure or abort), `timeout`, and `unexpected_response` (an error page from a proxy).
 */
export type ApiErrorCode = ServerErrorCode | 'unreachable' | 'timeout' | 'unexpected_response';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, options?: ErrorOptions) {
    super(`API call failed: code=${code}`, options);
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
