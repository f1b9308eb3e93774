import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { expect, test } from 'vitest';

import { parseProductionConfig } from '../../src/config.js';
import { createPurchaseVerifiers } from '../../src/entitlements/createPurchaseVerifiers.js';
import { createAppStoreSigner } from '../support/appStoreSigner.js';
import { createTemporaryDirectory } from '../support/resources.js';

const EXAMPLE_ENVIRONMENT = parseEnv(
  readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'),
);
const { rootCertificate } = await createAppStoreSigner();
const SERVICE_ACCOUNT_JSON = JSON.stringify({
  client_email: 'play@example.com',
  private_key: 'key',
});

function parseConfig(overrides = {}) {
  return parseProductionConfig({
    ...EXAMPLE_ENVIRONMENT,
    HASH_SECRET: 's'.repeat(32),
    ...overrides,
  });
}

async function writeTemporaryFile(content) {
  const path = join(await createTemporaryDirectory(), 'file');
  writeFileSync(path, content);
  return path;
}

test('requires a secret that .env.example does not supply', () => {
  expect(() => parseProductionConfig(EXAMPLE_ENVIRONMENT)).toThrow('HASH_SECRET: Required');
});

test('applies the defaults to empty variables', () => {
  expect(parseConfig({ PORT: '', S3_BUCKET: '' })).toMatchObject({
    PORT: 4000,
    MEDIA_DIRECTORY: 'data/media',
    s3: null,
  });
});

test('names every missing variable at once', () => {
  expect(() => parseProductionConfig({})).toThrow(
    /DATABASE_URL.*HASH_SECRET.*TRUSTED_PROXY_COUNT.*SMTP_URL.*MAIL_FROM/s,
  );
});

test.for([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['HASH_SECRET', 'too-short'],
  ['DATABASE_URL', 'mysql://user:password@localhost'],
  ['SMTP_URL', 'localhost:25'],
  ['APP_STORE_ROOT_CERTIFICATE', 'missing.cer'],
  ['APP_STORE_ROOT_CERTIFICATE', 'package.json'],
  ['PLAY_STORE_SERVICE_ACCOUNT', 'package.json'],
])('names %s without quoting its invalid value %s', ([name, value]) => {
  const parseInvalidConfig = () => parseConfig({ [name]: value });

  expect(parseInvalidConfig).toThrow(`${name}: `);
  expect(parseInvalidConfig).not.toThrow(value);
});

test('rejects incomplete S3 settings instead of using the directory', () => {
  expect(() => parseConfig({ S3_REGION: 'us-east-1' })).toThrow(
    /S3_BUCKET.*S3_ENDPOINT.*S3_ACCESS_KEY_ID.*S3_SECRET_ACCESS_KEY/s,
  );
});

test('creates no verifier by default', () => {
  expect(createPurchaseVerifiers(parseConfig())).toEqual({});
});

test.for([
  [
    'a DER certificate',
    'appStore',
    'APP_STORE_ROOT_CERTIFICATE',
    Buffer.from(rootCertificate.rawData),
  ],
  ['a PEM certificate', 'appStore', 'APP_STORE_ROOT_CERTIFICATE', rootCertificate.toString('pem')],
  ['a JSON key', 'playStore', 'PLAY_STORE_SERVICE_ACCOUNT', SERVICE_ACCOUNT_JSON],
  [
    'a JSON key with a BOM',
    'playStore',
    'PLAY_STORE_SERVICE_ACCOUNT',
    `\ufeff${SERVICE_ACCOUNT_JSON}`,
  ],
])('reads %s for the %s verifier', async ([, store, name, content]) => {
  const config = parseConfig({ [name]: await writeTemporaryFile(content) });

  expect(Object.keys(createPurchaseVerifiers(config))).toEqual([store]);
});
