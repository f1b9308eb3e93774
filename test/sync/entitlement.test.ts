import { deleteBoxes } from '../../src/database/boxDeletion';
import { seedBox } from '../factories';
import { addPhoto, editBox, listBoxNames, readBox } from './support/deviceActions';
import { createSyncedDevices } from './support/scenarios';
import { createTestCloud, DAY_MS } from './support/testCloud';
import { buildProof, createEnabledDevice, runCycles } from './support/testDevice';
import { PULL } from './support/testTransport';

/** The phone has pushed a deletion that the tablet has not pulled when the subscription ends. */
async function createLapsedDevices() {
  const cloud = createTestCloud();
  const phone = await createEnabledDevice(cloud);
  const tablet = await createEnabledDevice(cloud);
  phone.store.proof = buildProof('monthly', cloud.getCurrentTime() + DAY_MS);
  await seedBox(phone, { name: 'Kept' });
  const deletedBoxId = await seedBox(phone, { name: 'Deleted' });
  await runCycles(phone, tablet);
  await deleteBoxes(phone, [deletedBoxId]);
  await runCycles(phone);

  cloud.advanceTime(DAY_MS);
  phone.store.proof = null;
  tablet.store.proof = null;
  return { cloud, phone, tablet };
}

describe('a 403', () => {
  it('is resolved by the proof of a renewed subscription', async () => {
    const { cloud, phone } = await createLapsedDevices();
    phone.store.proof = buildProof('monthly', cloud.getCurrentTime() + DAY_MS);

    expect(await phone.engine.runCycle()).toBe('complete');
  });

  it('turns sync off when it is repeated after the proof', async () => {
    const { cloud, phone } = await createSyncedDevices();
    cloud.setFault('forbidden');

    await runCycles(phone, phone);

    expect(phone.transport.routes).toEqual([PULL, 'PUT /entitlement', PULL]);
    expect(await phone.engine.getState()).toMatchObject({ status: 'off', stopReason: 'proEnded' });
  });

  it('turns sync off and keeps the local records when there is no proof', async () => {
    const { phone } = await createLapsedDevices();

    await runCycles(phone);

    expect(await phone.engine.getState()).toMatchObject({ status: 'off', stopReason: 'proEnded' });
    expect(await listBoxNames(phone)).toEqual(['Kept']);
  });

  it('is retried when the store is unreachable', async () => {
    const { phone } = await createLapsedDevices();
    phone.store.isReachable = false;

    expect(await phone.engine.runCycle()).toBe('failed');
  });

  it('is retried when it comes from a proxy', async () => {
    const { phone } = await createSyncedDevices();
    phone.transport.interceptOnce(PULL, async () => new Response('Blocked', { status: 403 }));

    expect(await phone.engine.runCycle()).toBe('failed');
  });
});

it('keeps sync on when a renewal is reported while the lapse is being stored', async () => {
  const { engine } = (await createSyncedDevices()).phone;

  await Promise.all([engine.applyProStatus(false), engine.applyProStatus(true)]);

  expect(await engine.getState()).toMatchObject({ enabled: true, stopReason: null });
});

describe('Pro returning after 45 days', () => {
  it('merges what both devices did in the meantime', async () => {
    const { cloud, phone, tablet } = await createLapsedDevices();
    await runCycles(phone, tablet);
    await seedBox(phone, { name: 'Phone' });
    await seedBox(tablet, { name: 'Tablet' });
    cloud.advanceTime(45 * DAY_MS);

    phone.store.proof = buildProof('lifetime');
    await phone.engine.applyProStatus(true);
    await tablet.engine.applyProStatus(true);
    await runCycles(phone, tablet, phone);

    expect(await listBoxNames(phone)).toEqual(['Kept', 'Phone', 'Tablet']);
    expect(await listBoxNames(tablet)).toEqual(['Kept', 'Phone', 'Tablet']);
  });

  it('does not upload to a cloud copy that was deleted in the meantime', async () => {
    const { cloud, phone, tablet } = await createLapsedDevices();
    await phone.engine.applyProStatus(false);
    await tablet.engine.deleteCloudCopy();
    cloud.advanceTime(45 * DAY_MS);

    phone.store.proof = buildProof('lifetime');
    await phone.engine.applyProStatus(true);
    await runCycles(phone);

    expect(await phone.engine.getState()).toMatchObject({ stopReason: 'cloudCopyDeleted' });
    expect(cloud.listRecords()).toEqual([]);
  });
});

describe('a full account', () => {
  async function exceedQuota() {
    const devices = await createSyncedDevices();
    devices.cloud.setFault('storageFull');
    await addPhoto(devices.phone, await seedBox(devices.phone, { name: 'Books' }), 'novels');
    await runCycles(devices.phone);
    return devices;
  }

  it('keeps new records queued and reports the storage limit', async () => {
    const { phone } = await exceedQuota();

    expect(await phone.engine.getState()).toMatchObject({
      stopReason: 'storageLimit',
      pendingChangeCount: 1,
    });
  });

  it('still syncs edits of stored records', async () => {
    const { phone, tablet, boxId } = await exceedQuota();
    await editBox(phone, boxId, { shelf: 'Floor' });

    await runCycles(phone, tablet);

    expect(await readBox(tablet, boxId)).toMatchObject({ shelf: 'Floor' });
  });

  it('sends the queue once the quota allows it', async () => {
    const { cloud, phone } = await exceedQuota();
    cloud.setFault('none');

    await runCycles(phone);

    expect(await phone.engine.getState()).toMatchObject({
      stopReason: null,
      pendingChangeCount: 0,
      pendingUploadCount: 0,
    });
  });
});
