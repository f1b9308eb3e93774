import { act, screen } from '@testing-library/react-native';
import { pressButtons } from '../../support/controls';
import { renderIconPng } from '../../support/scanning';
import { openShowLabel } from './support';

const PREVIEW_TITLE = 'Is this your label?';

/** Opens the camera of Outline/Icon on `iconKey`, or on a blank surface. */
async function openOutlineCamera(iconKey) {
  const app = await openShowLabel('Outline/Icon');
  if (iconKey)
    await act(async () => app.services.frameExtractor.setPngBase64(await renderIconPng(iconKey)));
  await pressButtons('Photograph my own label');
  return app;
}

describe('outline', () => {
  test('moves a confirmed photo from the cache into storage', async () => {
    const { waitForSavedLabel, services } = await openOutlineCamera('gift');

    await pressButtons('Take photo');
    await screen.findByText(PREVIEW_TITLE);
    await pressButtons('Use this label');

    const { fileName } = await waitForSavedLabel();
    expect(await services.fileStorage.hasFile(fileName)).toBe(true);
    expect(services.fileStorage.listTemporaryUris()).toEqual([]);
  });

  test('ignores Back while the photo is being saved', async () => {
    const { services } = await openOutlineCamera('gift');
    jest.spyOn(services.imageEncoder, 'encodeJpeg').mockReturnValue(new Promise(() => {}));
    await pressButtons('Take photo', 'Use this label');

    await pressButtons('Back');

    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
    expect(screen.getByText(PREVIEW_TITLE)).toBeOnTheScreen();
  });

  test('deletes the first photo after a retake', async () => {
    const { services } = await openOutlineCamera('gift');
    await pressButtons('Take photo');

    await pressButtons('Retake', 'Take photo');

    await screen.findByText(PREVIEW_TITLE);
    expect(services.fileStorage.listTemporaryUris()).toHaveLength(1);
  });

  test('discards a photo that is read after the camera was closed', async () => {
    const { services } = await openOutlineCamera('gift');
    let finishReading;
    jest
      .spyOn(services.qrCodeReader, 'readPayloads')
      .mockReturnValue(new Promise((resolve) => (finishReading = resolve)));
    await pressButtons('Take photo');

    await pressButtons('Close');
    await act(async () => finishReading([]));

    expect(screen.queryByText(PREVIEW_TITLE)).toBeNull();
    expect(services.fileStorage.listTemporaryUris()).toEqual([]);
  });

  test('names another box with the same shape', async () => {
    await openOutlineCamera('paw');

    await pressButtons('Take photo');

    expect(await screen.findByText(/on “Dog things”/)).toBeOnTheScreen();
  });

  test('refuses a photo without a shape', async () => {
    await openOutlineCamera();

    await pressButtons('Take photo');

    expect(await screen.findByText('No clear shape found')).toBeOnTheScreen();
  });

  test('deletes a refused photo', async () => {
    const { services } = await openOutlineCamera();

    await pressButtons('Take photo');

    await screen.findByText('No clear shape found');
    expect(services.fileStorage.listTemporaryUris()).toEqual([]);
  });

  test('refuses a photo that holds a QR code', async () => {
    const { services } = await openOutlineCamera('gift');
    services.qrCodeReader.setPayloads(['parcel 123']);

    await pressButtons('Take photo');

    expect(await screen.findByText('There’s a QR code in the photo')).toBeOnTheScreen();
  });
});

describe('text', () => {
  test('puts the recognised lines in the field without saving them', async () => {
    const { getStoredLabel, services } = await openShowLabel('Text');
    services.textRecognizer.setLines(['GARDN', '~', 'TOOLS']);

    await pressButtons('Read with the camera', 'Read text');

    expect(await screen.findByLabelText('Label text')).toHaveDisplayValue('GARDN TOOLS');
    expect(await getStoredLabel()).toBeUndefined();
  });

  test('stays on the camera when no text is found', async () => {
    await openShowLabel('Text');

    await pressButtons('Read with the camera', 'Read text');

    expect(await screen.findByText('No text found')).toBeOnTheScreen();
  });

  test('reads a library photo when the camera is denied', async () => {
    const { services } = await openShowLabel('Text');
    services.camera.setPermission('denied');
    services.textRecognizer.setLines(['GARDEN']);

    await pressButtons('Read with the camera');
    await screen.findByText('Open Settings');
    await pressButtons('Choose a photo');

    expect(await screen.findByLabelText('Label text')).toHaveDisplayValue('GARDEN');
  });
});
