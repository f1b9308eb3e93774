import { randomUUID } from 'node:crypto';
import { startServerEnvironment } from '../support/serverEnvironment';
import { createTestCloud, DAY_MS } from '../support/testCloud';
import { buildProof } from '../support/testDevice';
import {
  buildBoxRecord,
  buildNextVersion,
  buildPhotoRecord,
  buildTombstone,
} from './recordBuilders';
import { createClient, createFreeSession, createProSession, requestCode } from './sessions';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0x00, 0x80);

function expectErrorCode(call, code) {
  return expect(call).rejects.toMatchObject({ code });
}

describe.each([
  ['the fake backend', createTestCloud],
  ['the real server', startServerEnvironment],
])('%s', (_name, startEnvironment) => {
  let environment;
  beforeAll(async () => (environment = await startEnvironment()));
  afterAll(() => environment?.stop?.());

  describe('sign-in', () => {
    it('ignores the case and surrounding spaces of an email address', async () => {
      const { api, email, code } = await requestCode(environment);
      const { account } = await api.verifySignInCode(` ${email.toUpperCase()} `, code);
      expect(account.email).toBe(email);
    });

    it('refuses a malformed email address', () =>
      expectErrorCode(createClient(environment).requestSignInCode('ada'), 'invalid_request'));

    it('refuses an incorrect code', async () => {
      const { api, email } = await requestCode(environment);
      await expectErrorCode(api.verifySignInCode(email, 'incorrect'), 'invalid_code');
    });

    it('accepts a code once', async () => {
      const { api, email, code } = await requestCode(environment);
      await api.verifySignInCode(email, code);
      await expectErrorCode(api.verifySignInCode(email, code), 'invalid_code');
    });

    it.each(['revokeSession', 'deleteAccount'])('refuses the token after %s', async (method) => {
      const session = await createFreeSession(environment);
      await session[method]();
      await expectErrorCode(session.getAccount(), 'invalid_session');
    });
  });

  describe('entitlement', () => {
    it('requires Pro for sync and media', async () => {
      const session = await createFreeSession(environment);
      await expectErrorCode(session.pull(), 'pro_required');
      await expectErrorCode(session.download(randomUUID()), 'pro_required');
    });

    it('refuses an expired proof', async () => {
      const session = await createFreeSession(environment);
      const proof = buildProof(randomUUID(), environment.getCurrentTime() - DAY_MS);
      await expectErrorCode(session.claimEntitlement(proof), 'invalid_proof');
    });

    it('moves a purchase to the account that claimed it last', async () => {
      const proof = buildProof(randomUUID());
      const session = await createFreeSession(environment);
      await session.claimEntitlement(proof);
      await (await createFreeSession(environment)).claimEntitlement(proof);
      await expectErrorCode(session.pull(), 'pro_required');
    });
  });

  describe('with a box and its photo record', () => {
    const box = buildBoxRecord();
    const photo = buildPhotoRecord(box.id);
    let session;
    let cursor;

    beforeEach(async () => {
      session = await createProSession(environment);
      ({ cursor } = await session.push([box, photo]));
    });

    it('returns them in pages, with the missing media on the last', async () => {
      const firstPage = await session.pull(0, 1);
      const lastPage = await session.pull(firstPage.cursor, 1);
      expect(firstPage).toMatchObject({ records: [box], hasMore: true, missingMediaIds: [] });
      expect(lastPage).toMatchObject({ records: [photo], hasMore: false, cursor });
      expect(lastPage.missingMediaIds).toEqual([photo.id]);
    });

    it('hides them from another account', async () => {
      expect(await (await createProSession(environment)).pull()).toMatchObject({ records: [] });
    });

    it('accepts a repeated push without storing it', async () => {
      expect(await session.push([box])).toMatchObject({
        results: [{ status: 'accepted' }],
        cursor,
      });
    });

    it('returns the winner for an older version', async () => {
      const winner = buildNextVersion(box);
      await session.push([winner]);
      expect((await session.push([box])).results).toEqual([{ status: 'superseded', winner }]);
    });

    it('breaks a tie in favour of the greater changeId', async () => {
      const winner = { ...box, changeId: 'ffffffff-ffff-ffff-ffff-ffffffffffff' };
      await session.push([winner]);
      expect((await session.pull(cursor)).records).toEqual([winner]);
    });

    it('returns one result for each record of a push', async () => {
      const futureBox = { ...buildBoxRecord(), updatedAt: environment.getCurrentTime() + DAY_MS };
      const invalidBoxes = ['\0', '\ud800', 'x'.repeat(61)].map((name) => buildBoxRecord(name));
      const { results } = await session.push([...invalidBoxes, futureBox, box, box]);
      expect(results.map((result) => result.code ?? result.status)).toEqual([
        ...invalidBoxes.map(() => 'invalid_record'),
        'updated_at_in_future',
        'accepted',
        'duplicate_record',
      ]);
    });

    it('refuses a push of more than 500 records', () =>
      expectErrorCode(session.push(Array(501).fill(box)), 'invalid_request'));

    it('stores a conditional push only while its cursor is current', async () => {
      const newBox = buildBoxRecord();
      await session.push([newBox], cursor);
      await expectErrorCode(session.push([buildBoxRecord()], cursor), 'precondition_failed');
      expect((await session.pull(cursor)).records).toEqual([newBox]);
    });

    it('returns the bytes of the first upload', async () => {
      await session.upload(photo.id, JPEG_BYTES);
      await session.upload(photo.id, Uint8Array.of(...JPEG_BYTES, 1));
      expect(await session.download(photo.id)).toEqual(JPEG_BYTES);
    });

    it('refuses an upload that is not a JPEG', () =>
      expectErrorCode(session.upload(photo.id, Uint8Array.of(1, 2, 3)), 'unsupported_media_type'));

    it('refuses an upload that no record names', () =>
      expectErrorCode(session.upload(randomUUID(), JPEG_BYTES), 'media_not_referenced'));

    it('tombstones the photo with updatedAt 0 when the box is deleted', async () => {
      await session.push([buildTombstone(box)]);
      expect((await session.pull(cursor)).records).toContainEqual(
        expect.objectContaining({ id: photo.id, updatedAt: 0, deleted: true, fields: null }),
      );
    });

    it('deletes the bytes when the box is deleted', async () => {
      await session.upload(photo.id, JPEG_BYTES);
      await session.push([buildTombstone(box)]);
      await expectErrorCode(session.download(photo.id), 'media_not_found');
    });

    it('starts empty under a new syncEpoch after the cloud copy is deleted', async () => {
      await session.deleteCloudCopy();
      const { syncEpoch } = await session.getAccount();
      await expectErrorCode(session.pull(), 'sync_epoch_mismatch');
      expect(await session.pullRecords(syncEpoch, { since: 0 })).toMatchObject({ records: [] });
    });
  });
});
