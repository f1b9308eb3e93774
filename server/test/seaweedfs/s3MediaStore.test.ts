import { randomUUID } from 'node:crypto';

import { CreateBucketCommand } from '@aws-sdk/client-s3';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { createS3Client, createS3MediaStore } from '../../src/media/s3MediaStore.js';
import { testMediaStoreContract } from '../support/mediaStoreContract.js';
import { createJpeg } from '../support/records.js';
import { startSeaweedFs } from './seaweedFs.js';

let seaweedFs;

async function openStore(overrides = {}) {
  const config = { ...seaweedFs.config, S3_BUCKET: `media-${randomUUID()}` };
  await createS3Client(config).send(new CreateBucketCommand({ Bucket: config.S3_BUCKET }));
  return createS3MediaStore({ ...config, ...overrides });
}

beforeAll(async () => {
  seaweedFs = await startSeaweedFs();
  const waitOptions = { timeout: 55_000, interval: 500 };
  const store = await vi.waitFor(openStore, waitOptions);

  // The gateway accepts requests some seconds before SeaweedFS completes concurrent writes.
  const writeObject = () => store.putObject(randomUUID(), createJpeg());
  await vi.waitFor(() => Promise.all(Array.from({ length: 5 }, writeObject)), waitOptions);
});

afterAll(() => seaweedFs?.stop());

testMediaStoreContract(openStore);

test('lists more keys than one page of 1,000', async () => {
  const store = await openStore();
  const keys = Array.from({ length: 1001 }, () => randomUUID());
  for (const key of keys) await store.putObject(key, createJpeg(10));

  expect((await store.listKeys()).sort()).toEqual(keys.sort());
});

test('reports an incorrect secret as an error, not as a missing object', async () => {
  const store = await openStore({ S3_SECRET_ACCESS_KEY: 'incorrect' });

  await expect(store.getObject(randomUUID())).rejects.toMatchObject({
    name: 'SignatureDoesNotMatch',
  });
});
