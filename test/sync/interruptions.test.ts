import { updateLocation } from '../../src/database/locationRepository';
import {
  addPhoto,
  editBox,
  listBoxNames,
  readBox,
  readPhotoSubjects,
} from './support/deviceActions';
import { createSyncedDevices } from './support/scenarios';
import { createEnabledDevice, runCycles } from './support/testDevice';
import { dropRequest, dropResponse, PULL, PUSH, runBeforeResponse } from './support/testTransport';

it('reports an unreachable server with the count of waiting changes', async () => {
  const { phone, boxId } = await createSyncedDevices();
  phone.transport.isOffline = true;
  await addPhoto(phone, boxId, 'tent');

  expect(await phone.engine.runCycle()).toBe('failed');

  expect(await phone.engine.getState()).toMatchObject({
    status: 'error',
    lastError: 'unreachable',
    pendingChangeCount: 1,
    pendingUploadCount: 1,
  });
});

it('clears a server error after the next successful cycle', async () => {
  const { cloud, phone } = await createSyncedDevices();
  cloud.setFault('serverError');
  await runCycles(phone);
  expect(await phone.engine.getState()).toMatchObject({ status: 'error', lastError: 'server' });

  cloud.setFault('none');
  await runCycles(phone);

  expect(await phone.engine.getState()).toMatchObject({ status: 'idle', lastError: null });
});

it('sends an offline edit after a restart', async () => {
  const { phone, tablet, boxId } = await createSyncedDevices();
  await editBox(phone, boxId, { shelf: 'Floor' });
  phone.transport.interceptOnce(PUSH, dropRequest);
  await runCycles(phone);

  phone.restart();
  await runCycles(phone, tablet);

  expect(await readBox(tablet, boxId)).toMatchObject({ shelf: 'Floor' });
});

describe('a lost push response', () => {
  it('is acknowledged by the next pull', async () => {
    const { phone, boxId } = await createSyncedDevices();
    await editBox(phone, boxId, { shelf: 'Floor' });
    phone.transport.interceptOnce(PUSH, dropResponse);

    await runCycles(phone, phone);

    expect(phone.transport.pushes).toHaveLength(1);
    expect(await phone.engine.getState()).toMatchObject({ pendingChangeCount: 0 });
  });

  it('does not revert a later edit from the other device', async () => {
    const { phone, tablet, boxId } = await createSyncedDevices();
    await editBox(phone, boxId, { shelf: 'Earlier' });
    phone.transport.interceptOnce(PUSH, dropResponse);
    await runCycles(phone, tablet);
    await editBox(tablet, boxId, { shelf: 'Later' });

    await runCycles(tablet, phone);

    expect(await readBox(phone, boxId)).toMatchObject({ shelf: 'Later' });
  });
});

describe('an interrupted pull', () => {
  /** The pages hold the Space, the photo, the box and the Location, and the last one fails. */
  async function interruptFirstPull() {
    const { cloud, phone, boxId } = await createSyncedDevices({ pageSize: 1 });
    const { locationId } = await readBox(phone, boxId);
    await addPhoto(phone, boxId, 'tent');
    await runCycles(phone);
    await editBox(phone, boxId, { shelf: 'Floor' });
    await runCycles(phone);
    await updateLocation(phone, locationId, { name: 'Loft', note: '' });
    await runCycles(phone);

    const device = await createEnabledDevice(cloud);
    device.transport.interceptOnce(PULL, dropRequest, 3);
    await runCycles(device);
    device.transport.reset();
    return { device, boxId };
  }

  it('hides a box until its Location arrives', async () => {
    const { device } = await interruptFirstPull();

    expect(await listBoxNames(device)).toEqual([]);
  });

  it('resumes from its cursor after a restart', async () => {
    const { device, boxId } = await interruptFirstPull();

    device.restart();
    await runCycles(device);

    expect(device.transport.routes.filter((route) => route === PULL)).toHaveLength(1);
    expect(await readPhotoSubjects(device, boxId)).toEqual(['tent']);
  });

  it('fetches a page again when storing it failed', async () => {
    const { phone, tablet, boxId } = await createSyncedDevices();
    await addPhoto(phone, boxId, 'tent');
    tablet.connection.setFailingStatements(/insert into "photos"/);
    await runCycles(phone, tablet);
    expect(await tablet.engine.getState()).toMatchObject({ lastError: 'device' });

    tablet.connection.setFailingStatements(null);
    await runCycles(tablet);

    expect(await readPhotoSubjects(tablet, boxId)).toEqual(['tent']);
  });
});

describe('a running cycle', () => {
  it('is followed by one cycle for all the calls made meanwhile', async () => {
    const { phone } = await createSyncedDevices();
    let laterCycles;
    const requestCycles = async () => {
      laterCycles = [phone.engine.runCycle(), phone.engine.runCycle()];
    };
    phone.transport.interceptOnce(PULL, runBeforeResponse(requestCycles));

    await runCycles(phone);
    await Promise.all(laterCycles);

    expect(phone.transport.routes).toEqual([PULL, PULL]);
  });

  it('continues when the Pro status is reported unchanged', async () => {
    const { phone } = await createSyncedDevices();

    const [result] = await Promise.all([
      phone.engine.runCycle(),
      phone.engine.applyProStatus(true),
    ]);

    expect(result).toBe('complete');
  });

  it('sends nothing more once sync is turned off', async () => {
    const { phone, boxId } = await createSyncedDevices();
    await editBox(phone, boxId, { shelf: 'Floor' });
    let disabling;
    const disableSync = async () => {
      disabling = phone.engine.disableSync();
    };
    phone.transport.interceptOnce(PULL, runBeforeResponse(disableSync));

    expect(await phone.engine.runCycle()).toBe('stopped');
    await disabling;

    expect(phone.transport.routes).toEqual([PULL]);
    expect(await phone.engine.getState()).toMatchObject({ status: 'off', lastError: null });
  });
});
