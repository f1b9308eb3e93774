import type { ErrorResponse } from '../../src/api/apiTypes';

/** An interceptor that returns 429, which the fake backend never does. */
export async function respondWithRateLimit() {
  const body: ErrorResponse = { error: { code: 'rate_limited', message: 'Too many requests.' } };
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status: 429, headers });
}
