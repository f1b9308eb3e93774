import { getBox, listBoxSummaries } from '../../../src/database/boxQueries';
import { toBoxInput, updateBox } from '../../../src/database/boxRepository';
import type { BoxInput } from '../../../src/database/inputSchemas';
import { saveLabel } from '../../../src/database/labelRepository';
import type { Box } from '../../../src/types/records';
import { addFakeImage, decodeFakeImage } from '../../fakes/imageEncoder';
import type { TestDevice } from './testDevice';

export async function readBox(device: TestDevice, boxId: string): Promise<Box> {
  const box = await getBox(device, boxId);
  if (!box) throw new Error(`Box not found: boxId=${boxId}`);
  return box;
}

export async function editBox(device: TestDevice, boxId: string, changes: Partial<BoxInput>) {
  const original = toBoxInput(await readBox(device, boxId));
  await updateBox(device, boxId, { original, edited: { ...original, ...changes } });
}

export async function addPhoto(device: TestDevice, boxId: string, subject: string) {
  const { photos } = toBoxInput(await readBox(device, boxId));
  const uri = addFakeImage(device.fileStorage, { subject });
  await editBox(device, boxId, { photos: [...photos, { uri }] });
}

export function saveImageLabel(device: TestDevice, boxId: string, subject: string) {
  const imageUri = addFakeImage(device.fileStorage, { subject });
  return saveLabel(device, boxId, { method: 'visual', visualHash: '0123456789abcdef', imageUri });
}

/** Returns null for an image that is not downloaded. */
async function readImageSubject(device: TestDevice, fileName: string | null | undefined) {
  return fileName ? decodeFakeImage(await device.fileStorage.readFile(fileName)).subject : null;
}

export async function readPhotoSubjects(device: TestDevice, boxId: string) {
  const { photos } = await readBox(device, boxId);
  return Promise.all(photos.map((photo) => readImageSubject(device, photo.fileName)));
}

export async function readLabelSubject(device: TestDevice, boxId: string) {
  return readImageSubject(device, (await readBox(device, boxId)).label?.fileName);
}

export async function listBoxNames(device: TestDevice) {
  return (await listBoxSummaries(device, {})).map((box) => box.name);
}

/** Returns the record types of each push that `device` has sent. */
export function listPushedTypes(device: TestDevice) {
  return device.transport.pushes.map((push) => push.records.map((record) => record.type));
}
