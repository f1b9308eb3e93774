import { seedBox } from '../factories';
import {
  editBox,
  listBoxNames,
  listPushedTypes,
  readBox,
  readPhotoSubjects,
} from './support/deviceActions';
import { createDevicesWithImages, createSyncedDevices } from './support/scenarios';
import { createTestCloud, EMAIL } from './support/testCloud';
import { createDevice, createEnabledDevice, runCycles } from './support/testDevice';

const OTHER_EMAIL = 'grace@example.com';

describe('turning sync on and off', () => {
  it('makes no call while nobody is signed in', async () => {
    const device = await createDevice(createTestCloud());
    await seedBox(device);
    await device.engine.applyProStatus(true);

    expect(await device.engine.runCycle()).toBe('stopped');

    expect(device.transport.routes).toEqual([]);
  });

  it('merges the boxes that a device held before it signed in', async () => {
    const { cloud, phone } = await createSyncedDevices();
    const laptop = await createDevice(cloud);
    await seedBox(laptop, { name: 'Books' });

    await laptop.signIn();
    await laptop.engine.enableSync();
    await runCycles(laptop, phone);

    expect(await listBoxNames(phone)).toEqual(['Camping gear', 'Books']);
    expect(await listBoxNames(laptop)).toEqual(['Camping gear', 'Books']);
  });

  it('sends only the edits that were made while it was off', async () => {
    const { phone, boxId } = await createSyncedDevices();
    await phone.engine.disableSync();
    await editBox(phone, boxId, { shelf: 'Floor' });
    expect(await phone.engine.runCycle()).toBe('stopped');

    await phone.engine.enableSync();
    await runCycles(phone);

    expect(listPushedTypes(phone)).toEqual([['box']]);
  });
});

describe('signing out', () => {
  it('revokes the session and keeps the local records', async () => {
    const { phone } = await createSyncedDevices();

    await phone.engine.signOut();

    expect(phone.transport.routes).toEqual(['POST /auth/logout']);
    expect(await listBoxNames(phone)).toEqual(['Camping gear']);
  });

  it('succeeds offline', async () => {
    const { phone } = await createSyncedDevices();
    phone.transport.isOffline = true;

    await phone.engine.signOut();

    expect(await phone.tokenStorage.getToken()).toBeNull();
    expect(await phone.engine.getState()).toMatchObject({ userId: null, status: 'off' });
  });
});

describe('a 401', () => {
  async function expireSession() {
    const devices = await createSyncedDevices();
    await editBox(devices.phone, devices.boxId, { shelf: 'Floor' });
    devices.cloud.setFault('unauthorized');
    await runCycles(devices.phone);
    devices.cloud.setFault('none');
    return devices;
  }

  it('pauses sync and asks for sign-in', async () => {
    const { phone } = await expireSession();

    expect(await phone.engine.runCycle()).toBe('stopped');
    expect(await phone.engine.getState()).toMatchObject({ stopReason: 'signInRequired' });
  });

  it('resumes after the same account signs in', async () => {
    const { phone, tablet, boxId } = await expireSession();

    await phone.signIn();
    await runCycles(phone, tablet);

    expect(await readBox(tablet, boxId)).toMatchObject({ shelf: 'Floor' });
  });

  it('does not resume after another account signs in', async () => {
    const { phone } = await expireSession();

    await phone.signIn(OTHER_EMAIL);

    expect(await phone.engine.getState()).toMatchObject({ email: OTHER_EMAIL, status: 'off' });
  });
});

it('asks for sign-in when a device backup did not restore the token', async () => {
  const { phone } = await createSyncedDevices();
  await phone.tokenStorage.deleteToken();

  await runCycles(phone);

  expect(await phone.engine.getState()).toMatchObject({ stopReason: 'signInRequired' });
});

describe('another account signing in', () => {
  async function switchAccount() {
    const devices = await createDevicesWithImages();
    await devices.phone.engine.signOut();
    await devices.phone.signIn(OTHER_EMAIL);
    return devices;
  }

  it('uploads nothing without confirmation', async () => {
    const { cloud, phone } = await switchAccount();

    expect(await phone.engine.enableSync()).toBe('confirmationRequired');
    await runCycles(phone);

    expect(cloud.listRecords(OTHER_EMAIL)).toEqual([]);
    expect(await phone.engine.getState()).toMatchObject({ ownerEmail: EMAIL });
  });

  it('uploads every record and image after confirmation', async () => {
    const { cloud, phone, boxId } = await switchAccount();
    const laptop = await createEnabledDevice(cloud, OTHER_EMAIL);

    await phone.engine.enableSync({ isAccountChangeConfirmed: true });
    await runCycles(phone, laptop);

    expect(await readPhotoSubjects(laptop, boxId)).toEqual(['tent']);
  });

  it('downloads the records that it stored before the cursor of the first account', async () => {
    const { cloud, phone, boxId } = await createSyncedDevices();
    const laptop = await createEnabledDevice(cloud, OTHER_EMAIL);
    await seedBox(laptop, { name: 'Books' });
    await runCycles(laptop);
    cloud.advanceTime();
    await editBox(phone, boxId, { shelf: 'Floor' });
    await runCycles(phone);

    await phone.signIn(OTHER_EMAIL);
    await phone.engine.enableSync({ isAccountChangeConfirmed: true });
    await runCycles(phone);

    expect(await listBoxNames(phone)).toEqual(['Camping gear', 'Books']);
  });
});

describe('deleting the cloud copy while the other device is offline', () => {
  async function deleteCloudCopy() {
    const devices = await createDevicesWithImages();
    await editBox(devices.tablet, devices.boxId, { shelf: 'Floor' });
    await devices.phone.engine.deleteCloudCopy();
    await runCycles(devices.phone, devices.tablet);
    return devices;
  }

  it.each(['phone', 'tablet'])('turns sync off on the %s and keeps its data', async (name) => {
    const { [name]: device, boxId } = await deleteCloudCopy();

    expect(await device.engine.getState()).toMatchObject({
      status: 'off',
      stopReason: 'cloudCopyDeleted',
    });
    expect(await readPhotoSubjects(device, boxId)).toEqual(['tent']);
  });

  it('leaves the server empty', async () => {
    const { cloud } = await deleteCloudCopy();

    expect(cloud.listRecords()).toEqual([]);
  });

  it('uploads everything when sync is turned on again', async () => {
    const { cloud, tablet, boxId } = await deleteCloudCopy();
    const laptop = await createEnabledDevice(cloud);

    await tablet.engine.enableSync();
    await runCycles(tablet, laptop);

    expect(await readBox(laptop, boxId)).toEqual(await readBox(tablet, boxId));
  });
});

it('keeps sync on when deleting the cloud copy fails', async () => {
  const { phone } = await createSyncedDevices();
  phone.transport.isOffline = true;

  await expect(phone.engine.deleteCloudCopy()).rejects.toMatchObject({ code: 'unreachable' });

  expect(await phone.engine.getState()).toMatchObject({ enabled: true, stopReason: null });
});

it('signs both devices out and keeps their records when the account is deleted', async () => {
  const { phone, tablet } = await createSyncedDevices();

  await phone.engine.deleteAccount();
  await runCycles(tablet);

  for (const device of [phone, tablet]) {
    expect(await device.engine.getState()).toMatchObject({ userId: null });
    expect(await listBoxNames(device)).toEqual(['Camping gear']);
  }
});
