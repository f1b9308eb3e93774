import type { ErrorResponse } from '../../src/api/apiTypes';

/** An interceptor for the one refusal that the fake backend never gives. */
export async function respondWithRateLimit() {
  const body: ErrorResponse = { error: { code: 'rate_limited', message: 'Too many requests.' } };
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status: 429, headers });
}
