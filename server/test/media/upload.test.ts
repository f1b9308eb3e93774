import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { expect, vi } from 'vitest';

import { MAX_MEDIA_BYTES } from '../../src/limits.js';
import { expectError } from '../support/apiClient.js';
import { test } from '../support/fixtures.js';
import {
  createJpeg,
  createTombstone,
  pushBoxWithPhoto,
  uploadBoxWithPhoto,
} from '../support/records.js';

test('delivers an upload to a second device', async ({ server, device }) => {
  const { photo, bytes } = await uploadBoxWithPhoto(device);
  const secondDevice = await server.signIn(device.account.email);

  await secondDevice
    .downloadMedia(photo.id)
    .expect('Content-Type', 'image/jpeg')
    .expect(200, bytes);
  expect((await secondDevice.pull()).missingMediaIds).toEqual([]);
});

test('returns 404 for a download before the upload', async ({ device }) => {
  const { photo } = await pushBoxWithPhoto(device);

  expectError(await device.downloadMedia(photo.id), 404, 'media_not_found');
});

test('keeps the first bytes on a repeated upload', async ({ device, mediaStore }) => {
  const { photo, bytes } = await uploadBoxWithPhoto(device);

  await device.uploadMedia(photo.id, createJpeg()).expect(204);

  await device.downloadMedia(photo.id).expect(200, bytes);
  expect(await mediaStore.listKeys()).toHaveLength(1);
});

test('rejects bytes that no live record names', async ({ device, mediaStore }) => {
  expectError(await device.uploadMedia(randomUUID(), createJpeg()), 404, 'media_not_referenced');
  expect(await mediaStore.listKeys()).toEqual([]);
});

test.for([
  { name: 'a PNG', contentType: 'image/jpeg', bytes: Buffer.from('89504e470d0a1a0a', 'hex') },
  { name: 'an empty body', contentType: 'image/jpeg', bytes: Buffer.alloc(0) },
  { name: 'another Content-Type', contentType: 'image/png', bytes: createJpeg() },
])('returns 415 for $name', async ({ contentType, bytes }, { device }) => {
  const { photo } = await pushBoxWithPhoto(device);

  const response = await device.uploadMedia(photo.id, bytes).type(contentType);

  expectError(response, 415, 'unsupported_media_type');
});

test.for(['..%2Fother', '%E0%A4%A', '%00'])(
  'returns 400 for the media id %s',
  async (mediaId, { device }) => {
    expectError(await device.uploadMedia(mediaId, createJpeg()), 400, 'invalid_request');
    expectError(await device.downloadMedia(mediaId), 400, 'invalid_request');
  },
);

test('accepts a JPEG of the maximum size', async ({ device }) => {
  const { photo } = await pushBoxWithPhoto(device);

  await device.uploadMedia(photo.id, createJpeg(MAX_MEDIA_BYTES)).expect(204);
});

test('returns 413 for an excessive Content-Length before the body arrives', async ({ device }) => {
  const upload = device.startUpload(randomUUID(), { 'Content-Length': MAX_MEDIA_BYTES + 1 });
  upload.flushHeaders();

  const [response] = await once(upload, 'response');
  upload.destroy();

  expect(response.statusCode).toBe(413);
});

test('returns 413 for an excessive chunked body', async ({ device }) => {
  const upload = device.startUpload(randomUUID(), { 'Transfer-Encoding': 'chunked' });

  const [response] = await once(upload.end(createJpeg(MAX_MEDIA_BYTES + 1)), 'response');

  expect(response.statusCode).toBe(413);
});

test('rejects an upload beyond the quota until other media is deleted', async ({
  startInstance,
}) => {
  const server = await startInstance({ environment: { MAX_ACCOUNT_MEDIA_BYTES: '1999' } });
  const device = await server.signInWithPro();
  const { box } = await uploadBoxWithPhoto(device, createJpeg(1000));
  const { photo } = await pushBoxWithPhoto(device);

  expectError(await device.uploadMedia(photo.id, createJpeg(1000)), 413, 'media_quota_exceeded');

  await device.push(createTombstone(box));
  await device.uploadMedia(photo.id, createJpeg(1000)).expect(204);
});

test('returns 503 and keeps the media missing when the MediaStore fails', async ({
  device,
  mediaStore,
}) => {
  const { photo } = await pushBoxWithPhoto(device);
  vi.spyOn(mediaStore, 'putObject').mockRejectedValueOnce(new Error('No space left on device'));

  expectError(await device.uploadMedia(photo.id, createJpeg()), 503, 'service_unavailable');
  expect((await device.pull()).missingMediaIds).toEqual([photo.id]);
});
