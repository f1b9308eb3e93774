import { createErrorResponse } from '../../dev/fakeBackend/responses';
import { deleteBoxes } from '../../src/database/boxDeletion';
import { photos } from '../../src/database/schema';
import { TRANSFER_PHASE_DURATION_MS } from '../../src/sync/media/runTransfers';
import {
  addPhoto,
  editBox,
  readLabelSubject,
  readPhotoSubjects,
  saveImageLabel,
} from './support/deviceActions';
import { createSyncedDevices } from './support/scenarios';
import { runCycles } from './support/testDevice';
import {
  DOWNLOAD,
  dropRequest,
  dropResponse,
  PULL,
  runBeforeResponse,
  UPLOAD,
} from './support/testTransport';

async function addPhotos(device, boxId, subjects) {
  for (const subject of subjects) await addPhoto(device, boxId, subject);
}

async function readUploadState(device) {
  const [photo] = await device.database.runQuery((executor) => executor.select().from(photos));
  return photo.uploadState;
}

it('keeps all the photos that were added on both devices, beyond five', async () => {
  const { phone, tablet, boxId } = await createSyncedDevices();
  await addPhotos(phone, boxId, ['a', 'b', 'c']);
  await addPhotos(tablet, boxId, ['d', 'e', 'f']);

  await runCycles(phone, tablet, phone);

  const subjects = await readPhotoSubjects(phone, boxId);
  expect(await readPhotoSubjects(tablet, boxId)).toEqual(subjects);
  expect(subjects.sort()).toEqual(['a', 'b', 'c', 'd', 'e', 'f']);
});

it('keeps only the later label and its image when both devices register one', async () => {
  const { cloud, phone, tablet, boxId } = await createSyncedDevices();
  await saveImageLabel(phone, boxId, 'earlier');
  cloud.advanceTime();
  await saveImageLabel(tablet, boxId, 'later');

  await runCycles(phone, tablet, phone);

  expect(await readLabelSubject(phone, boxId)).toBe('later');
  expect(await phone.fileStorage.listFiles()).toEqual(await tablet.fileStorage.listFiles());
});

it('deletes the files of a photo that the other device removed', async () => {
  const { phone, tablet, boxId } = await createSyncedDevices();
  await addPhoto(phone, boxId, 'tent');
  await runCycles(phone, tablet);
  await editBox(phone, boxId, { photos: [] });

  await runCycles(phone, tablet);

  expect(await readPhotoSubjects(tablet, boxId)).toEqual([]);
  expect(await tablet.fileStorage.listFiles()).toEqual([]);
});

describe('upload', () => {
  it('moves uploadState from local through uploading to synced', async () => {
    const { phone, boxId } = await createSyncedDevices();
    await addPhoto(phone, boxId, 'tent');
    const states = [];
    const recordState = async () => states.push(await readUploadState(phone));
    phone.transport.interceptOnce(UPLOAD, runBeforeResponse(recordState));

    await recordState();
    await runCycles(phone);
    await recordState();

    expect(states).toEqual(['local', 'uploading', 'synced']);
  });

  it('is retried after a failure', async () => {
    const { phone, tablet, boxId } = await createSyncedDevices();
    await addPhoto(phone, boxId, 'tent');
    phone.transport.interceptOnce(UPLOAD, dropRequest);
    expect(await phone.engine.runCycle()).toBe('failed');
    expect(await readUploadState(phone)).toBe('failed');

    await runCycles(phone, tablet);

    expect(await readPhotoSubjects(tablet, boxId)).toEqual(['tent']);
  });

  it('is confirmed by the next pull after a lost response', async () => {
    const { phone, boxId } = await createSyncedDevices();
    await addPhoto(phone, boxId, 'tent');
    phone.transport.interceptOnce(UPLOAD, dropResponse);

    await runCycles(phone, phone);

    expect(await readUploadState(phone)).toBe('synced');
  });

  it('continues past a file that the server refuses', async () => {
    const { phone, boxId } = await createSyncedDevices();
    await addPhotos(phone, boxId, ['a', 'b', 'c', 'd', 'e']);
    phone.transport.interceptOnce(UPLOAD, async () =>
      createErrorResponse('unsupported_media_type'),
    );

    await runCycles(phone);

    expect(await phone.engine.getState()).toMatchObject({
      lastError: 'rejected',
      pendingUploadCount: 1,
    });
  });

  it('leaves the rest of a slow queue to the next cycle', async () => {
    const { cloud, phone, boxId } = await createSyncedDevices();
    await addPhotos(phone, boxId, ['a', 'b', 'c', 'd', 'e']);
    phone.transport.interceptOnce(UPLOAD, (forwardRequest) => {
      cloud.advanceTime(TRANSFER_PHASE_DURATION_MS);
      return forwardRequest();
    });

    expect(await phone.engine.runCycle()).toBe('incomplete');
    expect(await phone.engine.runCycle()).toBe('complete');
  });

  it('reports its progress', async () => {
    const { phone, boxId } = await createSyncedDevices();
    await addPhotos(phone, boxId, ['a', 'b', 'c', 'd']);

    await runCycles(phone);

    const expectedProgress = { phase: 'upload', completedCount: 1, totalCount: 4 };
    expect(phone.events.progress).toContainEqual(expectedProgress);
  });
});

describe('download', () => {
  it('is not requested until the other device has uploaded the file', async () => {
    const { phone, tablet, boxId } = await createSyncedDevices();
    await addPhoto(phone, boxId, 'tent');
    phone.transport.interceptOnce(UPLOAD, dropRequest);

    await runCycles(phone, tablet);

    expect(await readPhotoSubjects(tablet, boxId)).toEqual([null]);
    expect(tablet.transport.routes).toEqual([PULL]);
  });

  it('is retried after a full disk', async () => {
    const { phone, tablet, boxId } = await createSyncedDevices();
    await addPhoto(phone, boxId, 'tent');
    tablet.fileStorage.failWrites();
    await runCycles(phone, tablet);
    expect(await tablet.engine.getState()).toMatchObject({ lastError: 'device' });

    tablet.fileStorage.restoreWrites();
    await runCycles(tablet);

    expect(await readPhotoSubjects(tablet, boxId)).toEqual(['tent']);
  });

  it('leaves no file when its box is deleted meanwhile', async () => {
    const { phone, tablet, boxId } = await createSyncedDevices();
    await addPhoto(phone, boxId, 'tent');
    const deleteBox = () => deleteBoxes(tablet, [boxId]);
    tablet.transport.interceptOnce(DOWNLOAD, runBeforeResponse(deleteBox));

    await runCycles(phone, tablet);

    expect(await tablet.fileStorage.listFiles()).toEqual([]);
  });

  it('replaces the files that a device backup did not restore', async () => {
    const { phone, boxId } = await createSyncedDevices();
    await addPhoto(phone, boxId, 'tent');
    await runCycles(phone);
    await Promise.all((await phone.fileStorage.listFiles()).map(phone.fileStorage.deleteFile));

    phone.restart();
    await runCycles(phone);

    expect(await readPhotoSubjects(phone, boxId)).toEqual(['tent']);
  });
});
