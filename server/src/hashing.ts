import { createHash, createHmac } from 'node:crypto';

/** For values with too much entropy to enumerate, such as tokens. */
export function computeSha256(value: string): string {
  return createHash('sha256').update(value).digest('base64url');
}

/** For values that could be enumerated from an unkeyed hash: codes, emails and IP addresses. */
export function computeHmac(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('base64url');
}
