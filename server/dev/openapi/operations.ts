import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { accountSchema } from '../../src/account/schemas.js';
import type { ApiErrorCode } from '../../src/apiError.js';
import {
  signInCodeRequestSchema,
  signInRequestSchema,
  signInResponseSchema,
} from '../../src/auth/schemas.js';
import { entitlementSchema, purchaseProofSchema } from '../../src/entitlements/schemas.js';
import { MAX_MEDIA_BYTES } from '../../src/limits.js';
import { mediaParametersSchema } from '../../src/media/schemas.js';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
  syncHeadersSchema,
} from '../../src/sync/schemas.js';

export type Operation = RouteConfig & { errorCodes: ApiErrorCode[] };

const BODY_ERRORS: ApiErrorCode[] = [
  'invalid_request',
  'payload_too_large',
  'unsupported_media_type',
];
const SYNC_ERRORS: ApiErrorCode[] = [
  'invalid_request',
  'invalid_session',
  'pro_required',
  'sync_epoch_mismatch',
];

const JPEG_CONTENT = { 'image/jpeg': { schema: z.string().meta({ format: 'binary' }) } };

function createJsonBody(schema: z.ZodType) {
  return { required: true, content: { 'application/json': { schema } } };
}

function createJsonResponse(description: string, schema: z.ZodType) {
  return { description, content: { 'application/json': { schema } } };
}

export const OPERATIONS: Operation[] = [
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the database is reachable',
    responses: { 200: createJsonResponse('Healthy.', z.object({ status: z.literal('ok') })) },
    errorCodes: [],
  },
  {
    method: 'post',
    path: '/auth/request',
    operationId: 'requestSignInCode',
    summary: 'Email a sign-in code',
    description:
      'The code replaces any earlier one, works once, and expires after 10 minutes or 5 incorrect attempts. The response is the same whether or not the account exists.',
    request: { body: createJsonBody(signInCodeRequestSchema) },
    responses: { 204: { description: 'The SMTP server accepted the email.' } },
    errorCodes: [...BODY_ERRORS, 'rate_limited'],
  },
  {
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    summary: 'Exchange a sign-in code for a session token',
    description: 'The first sign-in with an email address creates its account.',
    request: { body: createJsonBody(signInRequestSchema) },
    responses: { 200: createJsonResponse('Signed in.', signInResponseSchema) },
    errorCodes: [...BODY_ERRORS, 'invalid_code', 'rate_limited'],
  },
  {
    method: 'post',
    path: '/auth/logout',
    operationId: 'revokeSession',
    summary: 'Revoke the session token',
    responses: { 204: { description: 'Revoked.' } },
    errorCodes: ['invalid_session'],
  },
  {
    method: 'get',
    path: '/account',
    operationId: 'getAccount',
    summary: 'Read the user id and the current syncEpoch',
    description:
      'A device calls this when the user turns sync on. Under a syncEpoch other than its stored one it marks every record dirty and pulls from 0; otherwise it resumes from its cursor.',
    responses: { 200: createJsonResponse('The account.', accountSchema) },
    errorCodes: ['invalid_session'],
  },
  {
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'Delete the cloud copy, the account, its sessions and its entitlements',
    responses: { 204: { description: 'Deleted.' } },
    errorCodes: ['invalid_session'],
  },
  {
    method: 'delete',
    path: '/cloud',
    operationId: 'deleteCloudCopy',
    summary: 'Delete every record and all media, and change the syncEpoch',
    responses: { 204: { description: 'Deleted. Requests with the previous syncEpoch get 409.' } },
    errorCodes: ['invalid_session'],
  },
  {
    method: 'put',
    path: '/entitlement',
    operationId: 'claimEntitlement',
    summary: 'Verify a proof of purchase and bind the purchase to the account',
    description: 'A purchase belongs to one account at a time; the newest claim moves it.',
    request: { body: createJsonBody(purchaseProofSchema) },
    responses: { 200: createJsonResponse('The account has Pro.', entitlementSchema) },
    errorCodes: [
      ...BODY_ERRORS,
      'invalid_session',
      'invalid_proof',
      'rate_limited',
      'store_not_configured',
    ],
  },
  {
    method: 'post',
    path: '/sync/push',
    operationId: 'pushRecords',
    summary: 'Store changed records',
    description:
      'Each record gets its own result, so an invalid record never blocks the others. Send a live box in one request with its Space, Location, photos and label. At the end of the request every live photo and label without a live box becomes a tombstone with updatedAt 0 and the nil UUID as changeId, so that any surviving copy wins; if it was pushed in this request its result is still `accepted`. Media that no live record names is deleted.',
    request: { headers: syncHeadersSchema, body: createJsonBody(pushRequestSchema) },
    responses: { 200: createJsonResponse('The results are committed.', pushResponseSchema) },
    errorCodes: [...SYNC_ERRORS, ...BODY_ERRORS, 'precondition_failed'],
  },
  {
    method: 'get',
    path: '/sync/pull',
    operationId: 'pullRecords',
    summary: 'Read one page of the records stored after a cursor',
    description:
      'Returns 410 when `since` is not 0 and the purgedThrough of the server exceeds both `since` and `purgedThrough`; the device then pulls from 0.',
    request: { headers: syncHeadersSchema, query: pullQuerySchema },
    responses: { 200: createJsonResponse('One page.', pullResponseSchema) },
    errorCodes: [...SYNC_ERRORS, 'cursor_expired'],
  },
  {
    method: 'put',
    path: '/media/{photoId}',
    operationId: 'uploadMedia',
    summary: 'Upload the JPEG that a live record names',
    description: `Push the record first. The body starts with FF D8 FF and has at most ${MAX_MEDIA_BYTES} bytes. Media is immutable: a repeated upload succeeds and keeps the first bytes.`,
    request: {
      headers: syncHeadersSchema,
      params: mediaParametersSchema,
      body: { required: true, content: JPEG_CONTENT },
    },
    responses: { 204: { description: 'The bytes are stored.' } },
    errorCodes: [...SYNC_ERRORS, ...BODY_ERRORS, 'media_not_referenced', 'media_quota_exceeded'],
  },
  {
    method: 'get',
    path: '/media/{photoId}',
    operationId: 'downloadMedia',
    summary: 'Download a JPEG',
    request: { headers: syncHeadersSchema, params: mediaParametersSchema },
    responses: { 200: { description: 'The uploaded bytes.', content: JPEG_CONTENT } },
    errorCodes: [...SYNC_ERRORS, 'media_not_found'],
  },
];
