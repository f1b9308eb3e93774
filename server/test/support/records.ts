import { randomBytes, randomUUID } from 'node:crypto';

const CREATED_AT = Date.UTC(2024, 0, 1);

function createRecord(type, fields, id = randomUUID()) {
  return { type, id, updatedAt: CREATED_AT, changeId: randomUUID(), deleted: false, fields };
}

export function createSpace() {
  return createRecord('space', { name: 'Home', createdAt: CREATED_AT });
}

export function createLocation(space) {
  return createRecord('location', { spaceId: space.id, name: 'Garage', note: null, sortOrder: 0 });
}

export function createBox(fields = {}) {
  return createRecord('box', {
    locationId: randomUUID(),
    name: 'Camping gear',
    shelf: 'Top shelf',
    description: 'Tent, stove',
    notes: '',
    createdAt: CREATED_AT,
    ...fields,
  });
}

export function createBoxes(boxCount, fields = {}) {
  return Array.from({ length: boxCount }, () => createBox(fields));
}

export function createPhoto(box) {
  return createRecord('photo', { boxId: box.id, sortOrder: 0, width: 2048, height: 1536 });
}

export function createLabel(box, fields = {}) {
  const defaultFields = {
    method: 'visual',
    qrPayload: null,
    iconKey: null,
    referenceImageId: randomUUID(),
    visualHash: '0123456789abcdef',
    text: null,
    normalizedText: null,
  };
  return createRecord('labelReference', { ...defaultFields, ...fields }, box.id);
}

/** Returns the next version of `record`. */
export function editRecord(record, fields = {}) {
  return {
    ...record,
    updatedAt: record.updatedAt + 1000,
    changeId: randomUUID(),
    fields: { ...record.fields, ...fields },
  };
}

export function createTombstone(record) {
  const keepsFields = record.type === 'space' || record.type === 'location';
  return { ...editRecord(record), deleted: true, fields: keepsFields ? record.fields : null };
}

export function createJpeg(byteCount = 1000) {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), randomBytes(byteCount - 3)]);
}

/** Pushes a box with one photo, without the photo's bytes. */
export async function pushBoxWithPhoto(device) {
  const box = createBox();
  const photo = createPhoto(box);
  await device.push(box, photo);
  return { box, photo };
}

/** Pushes a box with one photo and uploads the photo's bytes. */
export async function uploadBoxWithPhoto(device, bytes = createJpeg()) {
  const { box, photo } = await pushBoxWithPhoto(device);
  await device.uploadMedia(photo.id, bytes).expect(204);
  return { box, photo, bytes };
}
