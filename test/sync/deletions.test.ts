import { deleteBoxes } from '../../src/database/boxDeletion';
import { deleteLocation, listLocations } from '../../src/database/locationRepository';
import { deleteSpace } from '../../src/database/spaceRepository';
import { seedBox, seedLocation } from '../factories';
import {
  addPhoto,
  editBox,
  listBoxNames,
  readBox,
  readLabelSubject,
  readPhotoSubjects,
} from './support/deviceActions';
import { createDevicesWithImages } from './support/scenarios';
import { DAY_MS } from './support/testCloud';
import { createEnabledDevice, runCycles } from './support/testDevice';
import { dropRequest, PULL, PUSH, runBeforeRequest } from './support/testTransport';

async function expectImagesIntact(device, boxId) {
  expect(await readPhotoSubjects(device, boxId)).toEqual(['tent']);
  expect(await readLabelSubject(device, boxId)).toBe('sticker');
}

describe('a box deleted on one device', () => {
  it('is removed with its files from the other device and the server', async () => {
    const { cloud, phone, tablet, boxId } = await createDevicesWithImages();
    await deleteBoxes(phone, [boxId]);

    await runCycles(phone, tablet);

    expect(await listBoxNames(tablet)).toEqual([]);
    expect(await tablet.fileStorage.listFiles()).toEqual([]);
    expect(cloud.getAccount().cloudCopy.mediaBytes.size).toBe(0);
  });

  it('is removed without a push when the last page of the pull is empty', async () => {
    const { phone, tablet, boxId } = await createDevicesWithImages();
    await deleteBoxes(phone, [boxId]);
    tablet.transport.interceptOnce(PULL, async (forwardRequest) => {
      const page = await (await forwardRequest()).json();
      return Response.json({ ...page, hasMore: true });
    });

    await runCycles(phone, tablet);

    expect(tablet.transport.routes).not.toContain(PUSH);
  });

  it('stays deleted after an earlier edit on the other', async () => {
    const { cloud, phone, tablet, boxId } = await createDevicesWithImages();
    await addPhoto(tablet, boxId, 'stove');
    cloud.advanceTime();
    await deleteBoxes(phone, [boxId]);

    await runCycles(tablet, phone, tablet);

    expect(await listBoxNames(phone)).toEqual([]);
    expect(await listBoxNames(tablet)).toEqual([]);
  });
});

describe('a box deleted on one device and changed later on the other', () => {
  async function deleteBoxOnPhone() {
    const devices = await createDevicesWithImages();
    await deleteBoxes(devices.phone, [devices.boxId]);
    devices.cloud.advanceTime();
    return devices;
  }

  it('returns with its images when the deletion is pushed first', async () => {
    const { phone, tablet, boxId } = await deleteBoxOnPhone();
    await editBox(tablet, boxId, { shelf: 'Floor' });

    await runCycles(phone, tablet, phone);

    await expectImagesIntact(phone, boxId);
  });

  it('returns with its images when the edit is pushed first', async () => {
    const { phone, tablet, boxId } = await deleteBoxOnPhone();
    await editBox(tablet, boxId, { shelf: 'Floor' });

    await runCycles(tablet, phone);

    await expectImagesIntact(phone, boxId);
  });

  it('returns with its images when the deletion arrives between a pull and a push', async () => {
    const { phone, tablet, boxId } = await deleteBoxOnPhone();
    await editBox(tablet, boxId, { shelf: 'Floor' });
    const pushDeletion = () => runCycles(phone);
    tablet.transport.interceptOnce(PUSH, runBeforeRequest(pushDeletion));

    await runCycles(tablet, phone);

    await expectImagesIntact(phone, boxId);
  });

  it('returns with both photos when the change is a new photo', async () => {
    const { phone, tablet, boxId } = await deleteBoxOnPhone();
    await addPhoto(tablet, boxId, 'stove');

    await runCycles(phone, tablet, phone);

    expect(await readPhotoSubjects(phone, boxId)).toEqual(['tent', 'stove']);
  });
});

describe('a box added to a parent that the other device deleted', () => {
  it('keeps the Location visible until the box is deleted', async () => {
    const { phone, tablet } = await createDevicesWithImages();
    const locationId = await seedLocation(phone, { name: 'Loft' });
    await runCycles(phone, tablet);
    await deleteLocation(phone, locationId);
    const boxId = await seedBox(tablet, { locationId });

    await runCycles(phone, tablet, phone);
    expect(await readBox(phone, boxId)).toMatchObject({ locationName: 'Loft' });

    await deleteBoxes(phone, [boxId]);
    await runCycles(phone, tablet);
    expect(await listLocations(tablet)).toMatchObject([{ name: 'Garage' }]);
  });

  it('reaches a new device after the tombstones of its Space have expired', async () => {
    const { cloud, phone, tablet, boxId } = await createDevicesWithImages();
    await deleteSpace(phone, (await readBox(phone, boxId)).spaceId);
    await seedBox(tablet, { name: 'Books' });
    tablet.transport.interceptOnce(PUSH, dropRequest);
    await runCycles(phone, tablet);
    cloud.advanceTime(45 * DAY_MS);
    const newDevice = await createEnabledDevice(cloud);

    await runCycles(tablet, newDevice);

    expect(await listBoxNames(newDevice)).toEqual(['Books']);
  });
});

describe('a device that was offline for 45 days', () => {
  async function deleteSpaceAndPurge() {
    const devices = await createDevicesWithImages({ pageSize: 2 });
    const { cloud, phone, boxId } = devices;
    await deleteSpace(phone, (await readBox(phone, boxId)).spaceId);
    await seedBox(phone, { name: 'Books' });
    await runCycles(phone);
    cloud.advanceTime(45 * DAY_MS);
    return devices;
  }

  it('removes what was deleted meanwhile, although its tombstones are purged', async () => {
    const { tablet } = await deleteSpaceAndPurge();

    await runCycles(tablet);

    expect(await listBoxNames(tablet)).toEqual(['Books']);
    expect(await tablet.fileStorage.listFiles()).toEqual([]);
  });

  it('removes nothing before the last page, and finishes after a restart', async () => {
    const { tablet, boxId } = await deleteSpaceAndPurge();
    tablet.transport.interceptOnce(PULL, dropRequest, 2);
    await runCycles(tablet);
    await expectImagesIntact(tablet, boxId);

    tablet.restart();
    await runCycles(tablet);

    expect(await listBoxNames(tablet)).toEqual(['Books']);
  });

  it('sends an unsent edit together with the parents and images of its box', async () => {
    const { phone, tablet, boxId } = await deleteSpaceAndPurge();
    await editBox(tablet, boxId, { shelf: 'Floor' });

    await runCycles(tablet, phone);

    await expectImagesIntact(phone, boxId);
  });

  it('keeps a box that is edited during the pull', async () => {
    const { phone, tablet, boxId } = await deleteSpaceAndPurge();
    const editShelf = () => editBox(tablet, boxId, { shelf: 'Floor' });
    tablet.transport.interceptOnce(PULL, runBeforeRequest(editShelf), 2);

    await runCycles(tablet, phone);

    await expectImagesIntact(phone, boxId);
  });

  it('sends an unsent Location together with its Space', async () => {
    const { phone, tablet } = await deleteSpaceAndPurge();
    await seedLocation(tablet, { name: 'Loft' });

    await runCycles(tablet, phone);

    expect(await listLocations(phone)).toContainEqual(expect.objectContaining({ name: 'Loft' }));
  });
});
