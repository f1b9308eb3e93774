import type { BoxInput } from '../../../src/database/inputSchemas';
import { seedBox } from '../../factories';
import { addPhoto, editBox, saveImageLabel } from './deviceActions';
import { createTestCloud, type TestCloudOptions } from './testCloud';
import { createEnabledDevice, runCycles } from './testDevice';

/** Two devices of one account that both hold one box, with empty request logs. */
export async function createSyncedDevices(options?: TestCloudOptions) {
  const cloud = createTestCloud(options);
  const phone = await createEnabledDevice(cloud);
  const tablet = await createEnabledDevice(cloud);
  const boxId = await seedBox(phone, { name: 'Camping gear', description: 'Tent' });
  await runCycles(phone, tablet);
  phone.transport.reset();
  tablet.transport.reset();
  cloud.advanceTime();
  return { cloud, phone, tablet, boxId };
}

/** As `createSyncedDevices`; the box has the photo "tent" and the label image "sticker". */
export async function createDevicesWithImages(options?: TestCloudOptions) {
  const devices = await createSyncedDevices(options);
  const { cloud, phone, tablet, boxId } = devices;
  await addPhoto(phone, boxId, 'tent');
  await saveImageLabel(phone, boxId, 'sticker');
  await runCycles(phone, tablet);
  phone.transport.reset();
  cloud.advanceTime();
  return devices;
}

/** As `createSyncedDevices`, with an unsent edit on the phone and a later one on the tablet. */
export async function editOnBothDevices(
  earlierEdit: Partial<BoxInput> = { description: 'Tent, stove' },
  laterEdit: Partial<BoxInput> = { description: 'Tent, lamp' },
) {
  const devices = await createSyncedDevices();
  const { cloud, phone, tablet, boxId } = devices;
  await editBox(phone, boxId, earlierEdit);
  cloud.advanceTime();
  await editBox(tablet, boxId, laterEdit);
  return devices;
}
