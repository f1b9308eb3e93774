import type { ErrorResponse, ServerErrorCode } from '../../src/api/apiTypes';

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 401,
  invalid_session: 401,
  pro_required: 403,
  route_not_found: 404,
  media_not_found: 404,
  media_not_referenced: 404,
  sync_epoch_mismatch: 409,
  cursor_expired: 410,
  precondition_failed: 412,
  media_quota_exceeded: 413,
  unsupported_media_type: 415,
  invalid_proof: 422,
  internal_error: 500,
} satisfies Partial<Record<ServerErrorCode, number>>;

export type FakeErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** Thrown by a route handler to send an error response. */
export class HttpError extends Error {
  readonly code: FakeErrorCode;

  constructor(code: FakeErrorCode) {
    super(`Request refused: code=${code}`);
    this.code = code;
  }
}

function createJsonResponse(body: object, status: number) {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

export function createErrorResponse(code: FakeErrorCode): Response {
  const body: ErrorResponse = { error: { code, message: 'Refused by the fake backend.' } };
  return createJsonResponse(body, STATUS_BY_ERROR_CODE[code]);
}

export function createSuccessResponse(body: object | void): Response {
  if (!body) return new Response(null, { status: 204 });
  if (!(body instanceof Uint8Array)) return createJsonResponse(body, 200);
  return new Response(body.slice(), { headers: { 'Content-Type': 'image/jpeg' } });
}
