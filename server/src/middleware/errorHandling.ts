import type { ErrorRequestHandler, RequestHandler } from 'express';

import { API_ERRORS, ApiError } from '../apiError.js';
import { isConnectionError } from '../database/connectionErrors.js';
import { RateLimitError } from '../rateLimiter.js';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  // Express and its body parsers set `status`. Their messages quote the input.
  const status = error instanceof Error && 'status' in error ? error.status : undefined;
  if (status === 400) return new ApiError('invalid_request', 'The URL or the body is malformed.');
  if (status === 413) return new ApiError('payload_too_large');
  if (status === 415) return new ApiError('unsupported_media_type');

  return new ApiError(isConnectionError(error) ? 'service_unavailable' : 'internal_error');
}

export const rejectUnknownRoute: RequestHandler = () => {
  throw new ApiError('route_not_found');
};

export const handleError: ErrorRequestHandler = (error: Error, _request, response, _next) => {
  const { code, message } = convertToApiError(error);
  const { status } = API_ERRORS[code];

  // The request logger logs `response.err`.
  if (status >= 500) response.err = error;
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  if (error instanceof RateLimitError) response.set('Retry-After', String(error.retryAfterSeconds));
  response.status(status).json({ error: { code, message } });
};
