import { randomUUID } from 'node:crypto';
import { deleteBoxes } from '../../src/database/boxDeletion';
import { listBoxSummaries } from '../../src/database/boxQueries';
import { deleteSpace, listSpaces } from '../../src/database/spaceRepository';
import { seedBox } from '../factories';
import {
  addPhoto,
  editBox,
  readBox,
  readPhotoSubjects,
  saveImageLabel,
} from './support/deviceActions';
import { startServerEnvironment } from './support/serverEnvironment';
import { createEnabledDevice, runCycles } from './support/testDevice';

let environment;
beforeAll(async () => (environment = await startServerEnvironment()));
afterAll(() => environment?.stop());

async function createDevices() {
  const email = `${randomUUID()}@example.com`;
  const phone = await createEnabledDevice(environment, email);
  const tablet = await createEnabledDevice(environment, email);
  const boxId = await seedBox(phone);
  await addPhoto(phone, boxId, 'tent');
  await saveImageLabel(phone, boxId, 'sticker');
  return { phone, tablet, boxId };
}

it('gives a new device every box, photo and kind of label', async () => {
  const { phone, tablet } = await createDevices();
  const visualHash = '0123456789abcdef';
  await seedBox(phone, { label: { method: 'qr' } });
  await seedBox(phone, { label: { method: 'text', text: 'Küche 2' } });
  await seedBox(phone, { label: { method: 'visual', iconKey: 'bonfire', visualHash } });

  await runCycles(phone, tablet);

  expect(await listBoxSummaries(tablet, {})).toEqual(await listBoxSummaries(phone, {}));
});

it('syncs the longest texts that the editor accepts', async () => {
  const { phone, tablet, boxId } = await createDevices();
  const texts = {
    name: '📦'.repeat(60),
    shelf: '📦'.repeat(40),
    description: '📦'.repeat(2000),
    notes: '"\\\n\'冬'.repeat(400),
  };
  await editBox(phone, boxId, texts);

  await runCycles(phone, tablet);

  expect(await readBox(tablet, boxId)).toMatchObject(texts);
});

it('syncs the deletion of a Space', async () => {
  const { phone, tablet, boxId } = await createDevices();
  await runCycles(phone, tablet);
  await deleteSpace(phone, (await readBox(phone, boxId)).spaceId);

  await runCycles(phone, tablet);

  expect(await listSpaces(tablet)).toEqual([]);
  expect(await tablet.fileStorage.listFiles()).toEqual([]);
});

it('restores the photo of a deleted box that was edited later', async () => {
  const { phone, tablet, boxId } = await createDevices();
  await runCycles(phone, tablet);
  await deleteBoxes(phone, [boxId]);
  // Far above the error of a measured clock offset, and below the server's limit.
  tablet.clock.skewMs = 60_000;
  await editBox(tablet, boxId, { shelf: 'Floor' });

  await runCycles(phone, tablet, phone);

  expect(await readPhotoSubjects(phone, boxId)).toEqual(['tent']);
});
