import { deleteBoxes } from '../../src/database/boxDeletion';
import { deleteLocation } from '../../src/database/locationRepository';
import {
  dismissBoxConflict,
  listBoxConflicts,
  restoreBoxConflict,
} from '../../src/sync/conflicts/conflictRepository';
import { seedLocation } from '../factories';
import { addPhoto, editBox, readBox } from './support/deviceActions';
import { createSyncedDevices, editOnBothDevices } from './support/scenarios';
import { runCycles } from './support/testDevice';

describe('a text that lost to a later edit', () => {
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

describe('a move that lost to a later edit', () => {
  async function createConflictOnPhone() {
    const { cloud, phone, tablet, boxId } = await createSyncedDevices();
    const locationId = await seedLocation(phone, { name: 'Loft' });
    await editBox(phone, boxId, { locationId });
    cloud.advanceTime();
    await addPhoto(tablet, boxId, 'tent');
    await runCycles(tablet, phone);
    const [conflict] = await listBoxConflicts(phone, boxId);
    return { phone, boxId, locationId, conflict };
  }

  it('is listed with the names of both Locations', async () => {
    const { conflict } = await createConflictOnPhone();

    expect(conflict).toMatchObject({
      field: 'location',
      text: 'Maple Street › Loft',
      currentText: 'Maple Street › Garage',
    });
  });

  it('moves the box when it is restored', async () => {
    const { phone, boxId, conflict } = await createConflictOnPhone();

    await restoreBoxConflict(phone, conflict.id);

    expect(await readBox(phone, boxId)).toMatchObject({ locationName: 'Loft' });
  });

  it('is not listed once its Location is deleted', async () => {
    const { phone, boxId, locationId } = await createConflictOnPhone();

    await deleteLocation(phone, locationId);

    expect(await listBoxConflicts(phone, boxId)).toEqual([]);
  });
});
