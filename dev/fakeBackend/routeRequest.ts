import type { Account } from '../../src/api/apiTypes';
import type { AccountStore, FakeAccount } from './accountStore';
import {
  createCloudCopy,
  downloadMedia,
  MAX_BATCH_SIZE,
  pullRecords,
  purgeTombstones,
  pushRecords,
  uploadMedia,
  type CloudCopyOptions,
} from './cloudCopy';
import { HttpError } from './responses';

const MEDIA_PATH_PATTERN = /^\/media\/([^/]+)$/;

export interface RouteOptions extends CloudCopyOptions {
  generateId(): string;
  /** The size of a pull page when the request names none. */
  pageSize?: number;
}

function toAccountBody({ userId, email, cloudCopy }: FakeAccount): Account {
  return { userId, email, syncEpoch: cloudCopy.syncEpoch };
}

/** Returns the response body, or throws an `HttpError`. */
export async function routeRequest(
  request: Request,
  accounts: AccountStore,
  options: RouteOptions,
): Promise<object | void> {
  const { pathname, searchParams } = new URL(request.url);
  const mediaId = MEDIA_PATH_PATTERN.exec(pathname)?.[1] ?? '';
  const route = `${request.method} ${mediaId ? '/media/{photoId}' : pathname}`;
  const contentType = request.headers.get('Content-Type');
  const body = contentType === 'application/json' ? await request.json() : undefined;

  switch (route) {
    case 'GET /health':
      return { status: 'ok' };
    case 'POST /auth/request':
      return accounts.sendSignInCode(body.email);
    case 'POST /auth/verify': {
      const session = accounts.createSession(body.email, body.code);
      return { token: session.token, account: toAccountBody(session.account) };
    }
  }

  const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
  const account = accounts.requireAccount(token);
  switch (route) {
    case 'POST /auth/logout':
      return accounts.revokeSession(token);
    case 'GET /account':
      return toAccountBody(account);
    case 'DELETE /account':
      return accounts.deleteAccount(account);
    case 'DELETE /cloud':
      account.cloudCopy = createCloudCopy(options.generateId());
      return;
    case 'PUT /entitlement':
      return accounts.claimPurchase(account, body);
  }

  const { cloudCopy } = account;
  if (!accounts.hasActivePurchase(account)) throw new HttpError('pro_required');
  if (request.headers.get('X-Sync-Epoch') !== cloudCopy.syncEpoch) {
    throw new HttpError('sync_epoch_mismatch');
  }
  purgeTombstones(cloudCopy, options.getCurrentTime());
  switch (route) {
    case 'POST /sync/push':
      return pushRecords(cloudCopy, body, options);
    case 'GET /sync/pull': {
      const since = Number(searchParams.get('since'));
      const purgedThrough = Number(searchParams.get('purgedThrough'));
      const limit = Number(searchParams.get('limit') ?? options.pageSize ?? MAX_BATCH_SIZE);
      return pullRecords(cloudCopy, { since, purgedThrough, limit }, options);
    }
    case 'PUT /media/{photoId}':
      return uploadMedia(cloudCopy, mediaId, new Uint8Array(await request.arrayBuffer()), options);
    case 'GET /media/{photoId}':
      return downloadMedia(cloudCopy, mediaId);
  }
  throw new HttpError('route_not_found');
}
