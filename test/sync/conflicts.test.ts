import { deleteBoxes } from '../../src/database/boxDeletion';
import {
  dismissBoxConflict,
  listBoxConflicts,
  restoreBoxConflict,
} from '../../src/sync/conflicts/conflictRepository';
import { seedBox } from '../factories';
import { addPhoto, editBox, readBox } from './support/deviceActions';
import { createSyncedDevices } from './support/scenarios';
import { createEnabledDevice, runCycles } from './support/testDevice';
import { dropRequest, dropResponse, PULL, PUSH, runBeforeRequest } from './support/testTransport';

async function editOnBothDevices(
  earlierEdit: object = { description: 'Tent, stove' },
  laterEdit: object = { description: 'Tent, lamp' },
) {
  const devices = await createSyncedDevices();
  const { cloud, phone, tablet, boxId } = devices;
  await editBox(phone, boxId, earlierEdit);
  cloud.advanceTime();
  await editBox(tablet, boxId, laterEdit);
  return devices;
}

describe('both devices edit the contents of one box', () => {
  const lostText = { field: 'description', text: 'Tent, stove', currentText: 'Tent, lamp' };

  it('keeps the local text when it loses', async () => {
    const { phone, tablet, boxId } = await editOnBothDevices();

    await runCycles(tablet, phone);

    expect(await listBoxConflicts(phone, boxId)).toMatchObject([
      { ...lostText, origin: 'thisDevice' },
    ]);
  });

  it('keeps the remote text when it loses', async () => {
    const { phone, tablet, boxId } = await editOnBothDevices();

    await runCycles(phone, tablet);

    expect(await listBoxConflicts(tablet, boxId)).toMatchObject([
      { ...lostText, origin: 'otherDevice' },
    ]);
  });

  it('keeps a losing text that lands between the pull and the push', async () => {
    const { phone, tablet, boxId } = await editOnBothDevices();
    const pushFromPhone = () => runCycles(phone);
    tablet.transport.interceptOnce(PUSH, runBeforeRequest(pushFromPhone));

    await runCycles(tablet);

    expect(await listBoxConflicts(tablet, boxId)).toMatchObject([lostText]);
  });

  it('keeps the local text when a push response carries the winner', async () => {
    const { cloud, phone, tablet, boxId } = await editOnBothDevices();
    const laptop = await createEnabledDevice(cloud);
    const pushFromLaptop = () => seedBox(laptop).then(() => runCycles(laptop));
    for (const push of [pushFromLaptop, pushFromLaptop, () => runCycles(tablet)]) {
      phone.transport.interceptOnce(PUSH, runBeforeRequest(push));
    }
    phone.transport.interceptOnce(PULL, dropRequest, 3);

    await runCycles(phone);

    expect(await listBoxConflicts(phone, boxId)).toMatchObject([lostText]);
  });
});

describe('a conflict is recorded', () => {
  it('for the field that the loser changed, and not for the one that the winner changed', async () => {
    const { phone, tablet, boxId } = await editOnBothDevices({ notes: 'Damp' }, { shelf: 'Floor' });

    await runCycles(tablet, phone);

    expect(await listBoxConflicts(phone, boxId)).toMatchObject([{ field: 'notes', text: 'Damp' }]);
  });

  it('when a later photo overwrites a text edit', async () => {
    const { phone, tablet, boxId } = await editOnBothDevices({ notes: 'Damp' }, {});
    await addPhoto(tablet, boxId, 'tent');

    await runCycles(phone, tablet);

    expect(await listBoxConflicts(tablet, boxId)).toMatchObject([{ text: 'Damp' }]);
  });
});

describe('no conflict is recorded', () => {
  it('when the loser changed no text', async () => {
    const { cloud, phone, tablet, boxId } = await createSyncedDevices();
    await addPhoto(phone, boxId, 'tent');
    cloud.advanceTime();
    await editBox(tablet, boxId, { description: 'Lamp' });

    await runCycles(tablet, phone);

    expect(await listBoxConflicts(phone, boxId)).toEqual([]);
  });

  it('when the other device edited after pulling', async () => {
    const { phone, tablet, boxId } = await createSyncedDevices();
    await editBox(phone, boxId, { description: 'Stove' });
    await runCycles(phone, tablet);
    await editBox(tablet, boxId, { description: 'Lamp' });

    await runCycles(tablet, phone);

    expect(await listBoxConflicts(phone, boxId)).toEqual([]);
  });

  it('for an earlier local edit whose push response was lost', async () => {
    const { phone, boxId } = await createSyncedDevices();
    await editBox(phone, boxId, { description: 'Stove' });
    phone.transport.interceptOnce(PUSH, dropResponse);
    await runCycles(phone);
    await editBox(phone, boxId, { description: 'Lamp' });

    await runCycles(phone);

    expect(await listBoxConflicts(phone, boxId)).toEqual([]);
  });
});

describe('a recorded conflict', () => {
  async function createConflictOnPhone() {
    const devices = await editOnBothDevices();
    await runCycles(devices.tablet, devices.phone);
    const [conflict] = await listBoxConflicts(devices.phone, devices.boxId);
    return { ...devices, conflict };
  }

  it('reaches the other device when it is restored', async () => {
    const { phone, tablet, boxId, conflict } = await createConflictOnPhone();

    await restoreBoxConflict(phone, conflict.id);
    await runCycles(phone, tablet);

    expect(await readBox(tablet, boxId)).toMatchObject({ description: 'Tent, stove' });
    expect(await listBoxConflicts(phone, boxId)).toEqual([]);
  });

  it('leaves the box unchanged when it is dismissed', async () => {
    const { phone, boxId, conflict } = await createConflictOnPhone();

    await dismissBoxConflict(phone, conflict.id);

    expect(await readBox(phone, boxId)).toMatchObject({ description: 'Tent, lamp' });
    expect(await listBoxConflicts(phone, boxId)).toEqual([]);
  });

  it('is erased when the other device deletes the box', async () => {
    const { phone, tablet, boxId } = await createConflictOnPhone();
    await deleteBoxes(tablet, [boxId]);

    await runCycles(tablet, phone);

    expect(await listBoxConflicts(phone, boxId)).toEqual([]);
  });
});
