import { screen, waitFor } from '@testing-library/react-native';
import { createQrPayload } from '../../../src/matching/qrPayload';
import { fillField, pressButtons } from '../../support/controls';
import { findButton, openScan } from './support';

async function openScanWithoutCamera() {
  const app = await openScan({ prepareFakes: ({ camera }) => camera.setPermission('denied') });
  await screen.findByText('Camera access is off');
  return app;
}

async function submitText(text) {
  await fillField('Label text', text);
  await pressButtons('Find the box');
}

describe('text', () => {
  test('finds a box by typed text without a camera', async () => {
    await openScanWithoutCamera();

    await pressButtons('Type the label');
    await submitText('kitchen 2');

    expect(await findButton(/^Plates.*Text · 100%/)).toBeOnTheScreen();
  });

  test('matches again after misread text is corrected', async () => {
    await openScan({ prepareFakes: ({ textRecognizer }) => textRecognizer.setLines(['K1TCN Z']) });

    await pressButtons('Correct the text: K1TCN Z');
    expect(screen.getByLabelText('Label text')).toHaveDisplayValue('K1TCN Z');
    await submitText('KITCHEN 2');

    expect(await findButton(/^Plates/)).toBeOnTheScreen();
  });

  test('passes typed text without a match to Search', async () => {
    await openScanWithoutCamera();
    await pressButtons('Type the label');
    await submitText('camping');

    await pressButtons('No match — try Search');

    expect(await screen.findByLabelText('Search boxes')).toHaveDisplayValue('camping');
  });
});

describe('library photo', () => {
  test('finds a box by its QR code', async () => {
    const { services, seeded } = await openScanWithoutCamera();
    services.qrCodeReader.setPayloads([createQrPayload(seeded)]);

    await pressButtons('Choose a photo');

    expect(await findButton(/^Camping gear/)).toBeOnTheScreen();
  });

  test('leaves no temporary file', async () => {
    const { services } = await openScanWithoutCamera();

    await pressButtons('Choose a photo');

    await screen.findByText('No label matches this photo');
    expect(services.fileStorage.listTemporaryUris()).toEqual([]);
  });

  test('matches its text when QR reading fails', async () => {
    const { services } = await openScanWithoutCamera();
    jest
      .spyOn(services.qrCodeReader, 'readPayloads')
      .mockRejectedValue(new Error('No Play Services'));
    services.textRecognizer.setLines(['KITCHEN 2']);

    await pressButtons('Choose a photo');

    expect(await findButton(/^Plates/)).toBeOnTheScreen();
  });

  test.each([
    { payloads: [], expectedTitle: 'No label matches this photo' },
    { payloads: ['box:unknown'], expectedTitle: 'Label not registered on this device' },
  ])('shows $expectedTitle for the QR codes $payloads', async ({ payloads, expectedTitle }) => {
    const { services } = await openScanWithoutCamera();
    services.qrCodeReader.setPayloads(payloads);

    await pressButtons('Choose a photo');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  async function pickUnreadablePhoto() {
    const { services } = await openScanWithoutCamera();
    jest
      .spyOn(services.frameExtractor, 'extractFrame')
      .mockRejectedValue(new Error('Invalid image'));
    await pressButtons('Choose a photo');
    return services;
  }

  test('reports an unreadable photo', async () => {
    await pickUnreadablePhoto();

    expect(await screen.findByText(/couldn’t be opened/)).toBeOnTheScreen();
  });

  test('deletes the copy of an unreadable photo', async () => {
    const { fileStorage } = await pickUnreadablePhoto();

    await screen.findByText(/couldn’t be opened/);
    expect(fileStorage.listTemporaryUris()).toEqual([]);
  });

  test('resumes scanning when the picker is cancelled', async () => {
    const { services } = await openScan();
    services.photoPicker.queueResult({ status: 'cancelled' });

    await pressButtons('Choose a photo');

    expect(await screen.findByText('Point at a label')).toBeOnTheScreen();
  });

  test('is not offered when library access is denied', async () => {
    await openScan({ prepareFakes: ({ photoPicker }) => photoPicker.denyPermission('library') });
    await findButton('Type the label');

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Choose a photo' })).not.toBeOnTheScreen(),
    );
  });
});
