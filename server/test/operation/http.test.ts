import { expect } from 'vitest';

import { createOpenApiDocument } from '../../dev/openapi/document.js';
import { OPERATIONS } from '../../dev/openapi/operations.js';
import committedDocument from '../../openapi.json';
import { createRouter } from '../../src/routes.js';
import { expectError } from '../support/apiClient.js';
import { test } from '../support/fixtures.js';

test('openapi.json matches the schemas (run `npm run generate`)', () => {
  expect(committedDocument).toEqual(createOpenApiDocument());
});

test('openapi.json documents exactly the routes of the router', ({ database }) => {
  const router = createRouter({ database, config: { SIGN_IN_LIMIT_PER_ADDRESS: 1 } });

  const routes = router.stack.map(
    ({ route }) => `${Object.keys(route.methods)} ${route.path.replace(/:(\w+)/, '{$1}')}`,
  );

  expect(routes.sort()).toEqual(OPERATIONS.map(({ method, path }) => `${method} ${path}`).sort());
});

test('sends security headers', async ({ server }) => {
  const { headers } = await server.http.get('/health').expect(200, { status: 'ok' });

  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
  });
  expect(headers).not.toHaveProperty('x-powered-by');
});

test('sends no CORS header', async ({ server }) => {
  const { headers } = await server.http.get('/health').set('Origin', 'http://localhost:8081');

  expect(headers).not.toHaveProperty('access-control-allow-origin');
});

test('returns 404 in the error shape for an unknown route', async ({ server }) => {
  expectError(await server.http.get('/boxes'), 404, 'route_not_found');
});

test.for([
  { name: 'truncated JSON', type: 'json', body: '{"email":', status: 400, code: 'invalid_request' },
  {
    name: 'an oversized body',
    type: 'json',
    body: ' '.repeat(40_000),
    status: 413,
    code: 'payload_too_large',
  },
  { name: 'a form', type: 'form', body: 'email=a', status: 415, code: 'unsupported_media_type' },
  {
    name: 'an unknown charset',
    type: 'application/json; charset=latin1',
    body: '{}',
    status: 415,
    code: 'unsupported_media_type',
  },
])('returns $status for $name', async ({ type, body, status, code }, { server }) => {
  expectError(await server.http.post('/auth/request').type(type).send(body), status, code);
});
