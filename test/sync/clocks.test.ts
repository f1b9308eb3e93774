import { deleteBoxes } from '../../src/database/boxDeletion';
import { listBoxConflicts } from '../../src/sync/conflicts/conflictRepository';
import { seedBox } from '../factories';
import { addPhoto, editBox, readBox, readPhotoSubjects } from './support/deviceActions';
import { createSyncedDevices } from './support/scenarios';
import { DAY_MS } from './support/testCloud';
import { runCycles } from './support/testDevice';
import { PULL, runBeforeResponse } from './support/testTransport';

it('picks the same winner on both devices for equal timestamps', async () => {
  const { phone, tablet, boxId } = await createSyncedDevices();
  await editBox(phone, boxId, { shelf: 'Phone' });
  await editBox(tablet, boxId, { shelf: 'Tablet' });

  await runCycles(phone, tablet, phone);

  expect(await readBox(phone, boxId)).toEqual(await readBox(tablet, boxId));
});

it('lets the later edit win when it is pushed first', async () => {
  const { cloud, phone, tablet, boxId } = await createSyncedDevices();
  await editBox(phone, boxId, { shelf: 'Earlier' });
  cloud.advanceTime();
  await editBox(tablet, boxId, { shelf: 'Later' });

  await runCycles(tablet, phone, tablet);

  expect(await readBox(phone, boxId)).toMatchObject({ shelf: 'Later' });
  expect(await readBox(tablet, boxId)).toMatchObject({ shelf: 'Later' });
});

it('takes no clock offset from a pull during which the app was suspended', async () => {
  const { cloud, phone, tablet, boxId } = await createSyncedDevices();
  async function deleteDuringSuspension() {
    cloud.advanceTime();
    await deleteBoxes(tablet, [boxId]);
    cloud.advanceTime(DAY_MS);
  }
  phone.transport.interceptOnce(PULL, runBeforeResponse(deleteDuringSuspension));
  await runCycles(phone);
  await editBox(phone, boxId, { shelf: 'Floor' });

  await runCycles(tablet, phone);

  expect(await readBox(phone, boxId)).toMatchObject({ shelf: 'Floor' });
});

describe('a clock a day ahead', () => {
  it('syncs a box and its photo under the server time', async () => {
    const { cloud, phone, tablet } = await createSyncedDevices();
    phone.clock.skewMs = DAY_MS;
    const boxId = await seedBox(phone);
    await addPhoto(phone, boxId, 'tent');

    await runCycles(phone, tablet);

    expect(await readBox(tablet, boxId)).toMatchObject({ updatedAt: cloud.getCurrentTime() });
    expect(await readPhotoSubjects(tablet, boxId)).toEqual(['tent']);
  });

  it('keeps a photo that was accepted while its new box was rejected', async () => {
    const { phone, tablet } = await createSyncedDevices();
    const boxId = await seedBox(phone);
    await addPhoto(phone, boxId, 'tent');
    phone.clock.skewMs = DAY_MS;
    await editBox(phone, boxId, { shelf: 'Floor' });

    await runCycles(phone, tablet);

    expect(await readPhotoSubjects(tablet, boxId)).toEqual(['tent']);
  });

  it('keeps its text as a conflict when the corrected timestamp loses', async () => {
    const { phone, tablet, boxId } = await createSyncedDevices();
    tablet.clock.skewMs = 60_000;
    await editBox(tablet, boxId, { shelf: 'Tablet' });
    phone.clock.skewMs = DAY_MS;
    await editBox(phone, boxId, { shelf: 'Phone' });

    await runCycles(tablet, phone);

    expect(await listBoxConflicts(phone, boxId)).toMatchObject([{ text: 'Phone' }]);
  });

  it('loses to a later edit once its offset is known', async () => {
    const { cloud, phone, tablet, boxId } = await createSyncedDevices();
    phone.clock.skewMs = DAY_MS;
    await runCycles(phone);
    await editBox(phone, boxId, { shelf: 'Earlier' });
    cloud.advanceTime();
    await editBox(tablet, boxId, { shelf: 'Later' });
    cloud.advanceTime();

    await runCycles(tablet, phone);

    expect(await readBox(phone, boxId)).toMatchObject({ shelf: 'Later' });
  });
});

describe('a clock a day behind', () => {
  it('replaces the version that it edited', async () => {
    const { phone, tablet, boxId } = await createSyncedDevices();
    tablet.clock.skewMs = -DAY_MS;
    await editBox(tablet, boxId, { shelf: 'Floor' });

    await runCycles(tablet, phone);

    expect(await readBox(phone, boxId)).toMatchObject({ shelf: 'Floor' });
  });

  it('wins over an earlier edit once its offset is known', async () => {
    const { cloud, phone, tablet, boxId } = await createSyncedDevices();
    tablet.clock.skewMs = -DAY_MS;
    await runCycles(tablet);
    await editBox(phone, boxId, { shelf: 'Earlier' });
    cloud.advanceTime();
    await editBox(tablet, boxId, { shelf: 'Later' });

    await runCycles(phone, tablet, phone);

    expect(await readBox(phone, boxId)).toMatchObject({ shelf: 'Later' });
  });
});
