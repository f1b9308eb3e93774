import { z } from 'zod';

/** Every error that the API returns. Clients branch on the code, so codes never change. */
export const API_ERRORS = {
  invalid_request: { status: 400, description: 'The request does not match its schema.' },
  invalid_code: { status: 401, description: 'The sign-in code is incorrect, used or expired.' },
  invalid_session: { status: 401, description: 'The bearer token is missing, revoked or expired.' },
  pro_required: { status: 403, description: 'The account has no active entitlement.' },
  route_not_found: { status: 404, description: 'No route matches the method and path.' },
  media_not_found: { status: 404, description: 'The account has no bytes for this media id.' },
  media_not_referenced: { status: 404, description: 'No live record names this media id.' },
  sync_epoch_mismatch: { status: 409, description: 'X-Sync-Epoch is not the current syncEpoch.' },
  cursor_expired: { status: 410, description: 'Tombstones newer than the cursor were purged.' },
  precondition_failed: { status: 412, description: 'A record was stored after ifUnchangedSince.' },
  payload_too_large: { status: 413, description: 'The body exceeds the size limit of the route.' },
  media_quota_exceeded: { status: 413, description: 'The upload exceeds the account quota.' },
  unsupported_media_type: { status: 415, description: 'The body has an unsupported format.' },
  invalid_proof: { status: 422, description: 'The proof does not show an active purchase.' },
  rate_limited: { status: 429, description: 'Rate limit exceeded; see Retry-After (seconds).' },
  internal_error: { status: 500, description: 'The server failed to handle the request.' },
  store_not_configured: { status: 501, description: 'The server cannot verify this store.' },
  service_unavailable: { status: 503, description: 'A dependency is unreachable; retry later.' },
} as const;

export type ApiErrorCode = keyof typeof API_ERRORS;

export const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(API_ERRORS) as ApiErrorCode[]).meta({ id: 'ErrorCode' }),
      message: z.string().describe('Detail for developers. Not stable and not shown to users.'),
    }),
  })
  .meta({ id: 'ErrorResponse' });

/** An error whose code and message are safe to send to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string = API_ERRORS[code].description,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Returns a rejection handler that reports a failure of `serviceName` as a 503. */
export function rethrowAsUnavailable(serviceName: string) {
  return (cause: unknown): never => {
    throw new ApiError('service_unavailable', `${serviceName} request failed.`, { cause });
  };
}
