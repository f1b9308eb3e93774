import { ZodError } from 'zod';
import { seedBox } from '../../test/factories';
import { addFakeImage } from '../../test/fakes/imageEncoder';
import { readRow, updateRow } from '../../test/support/storedRows';
import { openTestContext } from '../../test/support/testContext';
import { deleteBoxes } from './boxDeletion';
import { getBox } from './boxQueries';
import { RecordNotFoundError } from './errors';
import { addMissingQrLabels, listLabels, saveLabel } from './labelRepository';
import { boxes, labelReferences } from './schema';

const QR_LABEL = { method: 'qr' };
const TEXT_LABEL = { method: 'text', text: 'Kitchen, 2' };
const ICON_LABEL = { method: 'visual', iconKey: 'gift', visualHash: '0123456789012345' };

let context;
let boxId;

const buildPhotoLabel = () => ({
  method: 'visual',
  visualHash: 'fedcba9876543210',
  imageUri: addFakeImage(context.fileStorage),
});

beforeEach(async () => {
  context = await openTestContext();
  boxId = await seedBox(context);
});

describe('saveLabel', () => {
  it('stores the payload of a QR label', async () => {
    await saveLabel(context, boxId, QR_LABEL);

    expect(await listLabels(context)).toMatchObject([
      { boxId, method: 'qr', qrPayload: `box:${boxId}` },
    ]);
  });

  it('stores label text with its normalised form', async () => {
    await saveLabel(context, boxId, TEXT_LABEL);

    expect(await listLabels(context)).toMatchObject([
      { text: 'Kitchen, 2', normalizedText: 'KITCHEN 2' },
    ]);
  });

  it('stores the image of a photographed label', async () => {
    await saveLabel(context, boxId, buildPhotoLabel());

    const [label] = await listLabels(context);
    expect(await context.fileStorage.hasFile(label.fileName)).toBe(true);
  });

  it('replaces every field of the old label', async () => {
    await saveLabel(context, boxId, TEXT_LABEL);

    await saveLabel(context, boxId, ICON_LABEL);

    expect(await listLabels(context)).toMatchObject([
      { ...ICON_LABEL, text: null, normalizedText: null },
    ]);
  });

  it('deletes the image of the old label', async () => {
    await saveLabel(context, boxId, buildPhotoLabel());

    await saveLabel(context, boxId, QR_LABEL);

    expect(await context.fileStorage.listFiles()).toEqual([]);
  });

  it('queues a replaced image for sync under a new media id', async () => {
    await saveLabel(context, boxId, buildPhotoLabel());
    await updateRow(context, labelReferences, boxId, { dirty: false, uploadState: 'synced' });
    const original = await readRow(context, labelReferences, boxId);

    await saveLabel(context, boxId, buildPhotoLabel());

    const replaced = await readRow(context, labelReferences, boxId);
    expect(replaced).toMatchObject({
      dirty: true,
      uploadState: 'local',
      updatedAt: original.updatedAt + 1,
    });
    expect(replaced.referenceImageId).not.toBe(original.referenceImageId);
  });

  it('marks the box dirty', async () => {
    await updateRow(context, boxes, boxId, { dirty: false });

    await saveLabel(context, boxId, QR_LABEL);

    expect(await readRow(context, boxes, boxId)).toMatchObject({ dirty: true });
  });

  it.each([QR_LABEL, ICON_LABEL, TEXT_LABEL])(
    'writes nothing for an unchanged $method label',
    async (label) => {
      await saveLabel(context, boxId, label);
      const original = await getBox(context, boxId);

      await saveLabel(context, boxId, label);

      expect(await getBox(context, boxId)).toEqual(original);
    },
  );

  it('keeps the old label and only its files when the commit fails', async () => {
    await saveLabel(context, boxId, buildPhotoLabel());
    const originalLabels = await listLabels(context);
    const originalFiles = await context.fileStorage.listFiles();
    context.connection.setFailingStatements(/^commit/);

    await expect(saveLabel(context, boxId, buildPhotoLabel())).rejects.toThrow();

    expect(await listLabels(context)).toEqual(originalLabels);
    expect(await context.fileStorage.listFiles()).toEqual(originalFiles);
  });

  it('rejects a hash that is not 64-bit hexadecimal', async () => {
    await expect(saveLabel(context, boxId, { ...ICON_LABEL, visualHash: 'abc' })).rejects.toThrow(
      ZodError,
    );
  });

  it('rejects a deleted box', async () => {
    await deleteBoxes(context, [boxId]);

    await expect(saveLabel(context, boxId, QR_LABEL)).rejects.toThrow(RecordNotFoundError);
  });
});

describe('addMissingQrLabels', () => {
  it('gives each unlabelled box its own QR label', async () => {
    const boxIds = [boxId, await seedBox(context)];

    await addMissingQrLabels(context, boxIds);

    const payloads = (await listLabels(context)).map((label) => label.qrPayload);
    expect(payloads.sort()).toEqual(boxIds.map((id) => `box:${id}`).sort());
  });

  it('leaves a labelled box unchanged', async () => {
    await saveLabel(context, boxId, TEXT_LABEL);
    const original = await getBox(context, boxId);

    await addMissingQrLabels(context, [boxId]);

    expect(await getBox(context, boxId)).toEqual(original);
  });

  it('replaces a label tombstone', async () => {
    await saveLabel(context, boxId, TEXT_LABEL);
    await updateRow(context, labelReferences, boxId, { deleted: true });

    await addMissingQrLabels(context, [boxId]);

    expect(await listLabels(context)).toMatchObject([QR_LABEL]);
  });

  it('skips a deleted box', async () => {
    await deleteBoxes(context, [boxId]);

    await addMissingQrLabels(context, [boxId]);

    expect(await readRow(context, labelReferences, boxId)).toBeUndefined();
  });
});
