import { MAX_PHOTO_COUNT } from '../../../src/config/limits';
import { deleteBoxes } from '../../../src/database/boxDeletion';
import { listBoxIds } from '../../../src/database/boxQueries';
import { toBoxInput } from '../../../src/database/boxRepository';
import { addMissingQrLabels } from '../../../src/database/labelRepository';
import {
  deleteLocation,
  listLocations,
  updateLocation,
} from '../../../src/database/locationRepository';
import { deleteSpace, listSpaces, updateSpace } from '../../../src/database/spaceRepository';
import type { Box } from '../../../src/types/records';
import { seedBox, seedLocation, seedSpace } from '../../factories';
import { addPhoto, editBox, readBox, saveImageLabel } from '../support/deviceActions';
import type { TestDevice } from '../support/testDevice';
import type { EditLog } from './editLog';

interface EditContext {
  device: TestDevice;
  log: EditLog;
  targetIndex: number;
  /** Unique within the history. */
  text: string;
}

/** Builds an edit of one of the listed records. It does nothing when there is none. */
function createRecordEdit<Target>(
  listTargets: (device: TestDevice) => Promise<Target[]>,
  edit: (context: EditContext, target: Target) => Promise<void>,
) {
  return async (context: EditContext) => {
    const targets = await listTargets(context.device);
    if (targets.length > 0) await edit(context, targets[context.targetIndex % targets.length]);
  };
}

const listAllBoxIds = (device: TestDevice) => listBoxIds(device, {});

function createBoxEdit(edit: (context: EditContext, box: Box) => Promise<void>) {
  return createRecordEdit(listAllBoxIds, async (context, boxId) => {
    const box = await readBox(context.device, boxId);
    await edit(context, box);
    const editedBox = await readBox(context.device, boxId);
    if (editedBox.updatedAt !== box.updatedAt) context.log.boxes.set(boxId, editedBox);
  });
}

function createTextEdit(field: 'description' | 'notes') {
  return createBoxEdit(async ({ device, log, text }, box) => {
    await editBox(device, box.id, { [field]: text });
    log.textBoxIds.delete(box[field]);
    log.textBoxIds.set(text, box.id);
  });
}

function logBoxDeletion(log: EditLog, boxId: string) {
  log.boxes.set(boxId, null);
  log.deletedBoxIds.add(boxId);
}

/** Everything that a user can change, through the real repositories. */
export const EDITS = {
  editDescription: createTextEdit('description'),
  editNotes: createTextEdit('notes'),

  moveBox: createBoxEdit(async ({ device }, box) => {
    const location = (await listLocations(device)).find(({ id }) => id !== box.locationId);
    if (location) await editBox(device, box.id, { locationId: location.id });
  }),

  addPhoto: createBoxEdit(async ({ device, log, text }, box) => {
    if (box.photos.length >= MAX_PHOTO_COUNT) return;
    await addPhoto(device, box.id, text);
    const { photos } = await readBox(device, box.id);
    log.photoBoxIds.set(photos[photos.length - 1].id, box.id);
  }),

  removePhoto: createBoxEdit(async ({ device, log }, box) => {
    await editBox(device, box.id, { photos: toBoxInput(box).photos.slice(1) });
    log.photoBoxIds.delete(box.photos[0]?.id);
  }),

  reorderPhotos: createBoxEdit(({ device }, box) =>
    editBox(device, box.id, { photos: toBoxInput(box).photos.reverse() }),
  ),

  registerLabel: createBoxEdit(async ({ device, log, text }, box) => {
    await saveImageLabel(device, box.id, text);
    log.labelFileNames.set(box.id, (await readBox(device, box.id)).label!.fileName);
  }),

  async printLabels({ device }: EditContext) {
    await addMissingQrLabels(device, await listAllBoxIds(device));
  },

  createBox: createRecordEdit(listLocations, async ({ device, log, text }, location) => {
    const boxId = await seedBox(device, { name: text, locationId: location.id });
    log.boxes.set(boxId, await readBox(device, boxId));
  }),

  deleteBox: createRecordEdit(listAllBoxIds, async ({ device, log }, boxId) => {
    await deleteBoxes(device, [boxId]);
    logBoxDeletion(log, boxId);
  }),

  createLocation: createRecordEdit(listSpaces, async ({ device, log, text }, space) => {
    log.containerNames.set(await seedLocation(device, { spaceId: space.id, name: text }), text);
  }),

  renameLocation: createRecordEdit(listLocations, async ({ device, log, text }, location) => {
    await updateLocation(device, location.id, { name: text, note: '' });
    log.containerNames.set(location.id, text);
  }),

  deleteLocation: createRecordEdit(listLocations, async ({ device, log }, location) => {
    if (location.boxCount > 0) return;
    await deleteLocation(device, location.id);
    log.containerNames.set(location.id, null);
  }),

  async createSpace({ device, log, text }: EditContext) {
    log.containerNames.set(await seedSpace(device, { name: text }), text);
  },

  renameSpace: createRecordEdit(listSpaces, async ({ device, log, text }, space) => {
    await updateSpace(device, space.id, { name: text });
    log.containerNames.set(space.id, text);
  }),

  deleteSpace: createRecordEdit(listSpaces, async ({ device, log }, space) => {
    const boxIds = await listBoxIds(device, { spaceId: space.id });
    const containers = [space, ...(await listLocations(device, space.id))];
    await deleteSpace(device, space.id);
    for (const boxId of boxIds) logBoxDeletion(log, boxId);
    for (const container of containers) log.containerNames.set(container.id, null);
  }),
};

export type EditName = keyof typeof EDITS;
