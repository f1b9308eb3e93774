import { act, fireEvent, screen } from '@testing-library/react-native';
import { createQrPayload } from '../../../src/matching/qrPayload';
import { seedBox, seedLocation, seedSpace } from '../../factories';
import { pressButtons } from '../../support/controls';
import { renderIconPng } from '../../support/scanning';
import { findButton, openScan, PAW_LABEL } from './support';

const UNREGISTERED_TITLE = 'Label not registered on this device';

async function scanSeededQrCode(options) {
  const app = await openScan(options);
  await app.scanQrCode(createQrPayload(app.seeded));
  return app;
}

test('lists a QR match for review instead of opening it', async () => {
  await scanSeededQrCode();

  expect(await findButton('Camping gear, Garage › Top shelf, QR · 100%')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Show Label' })).toBeNull();
});

test('keeps the candidates while one is open in Box Detail', async () => {
  await scanSeededQrCode();

  await pressButtons(/^Camping gear/);
  expect(await findButton('Show Label')).toBeOnTheScreen();
  await pressButtons('Back');

  expect(await screen.findByText('1 possible box')).toBeOnTheScreen();
});

test('plays one haptic for a code that stays in view', async () => {
  const { services, seeded } = await scanSeededQrCode();

  await act(async () => services.camera.getPreviewProps().onQrCodeScanned(createQrPayload(seeded)));

  await findButton(/^Camping gear/);
  expect(services.haptics.playedFeedback).toEqual(['impact']);
});

test('resumes scanning after Scan again', async () => {
  const { services } = await scanSeededQrCode();

  await pressButtons('Scan again');
  services.textRecognizer.setLines(['KITCHEN 2']);

  expect(await findButton(/^Plates/)).toBeOnTheScreen();
  expect(screen.getByText('1 possible box')).toBeOnTheScreen();
});

test('resumes scanning after the sheet is dismissed', async () => {
  const { services } = await scanSeededQrCode();

  fireEvent(await screen.findByLabelText('Scan Label'), 'accessibilityEscape');
  services.textRecognizer.setLines(['KITCHEN 2']);

  expect(await findButton(/^Plates/)).toBeOnTheScreen();
  expect(screen.queryByText('Camping gear')).toBeNull();
});

test('finds a relabelled box by its old QR code', async () => {
  await scanSeededQrCode({ seed: (context) => seedBox(context, { label: PAW_LABEL }) });

  expect(await findButton(/QR · 100%$/)).toBeOnTheScreen();
});

test('names the Space of a candidate when there are several', async () => {
  await scanSeededQrCode({
    async seed(context) {
      await seedSpace(context);
      const spaceId = await seedSpace(context, { name: 'Unit 14' });
      return seedBox(context, { locationId: await seedLocation(context, { spaceId }) });
    },
  });

  expect(await findButton(/Top shelf, Unit 14/)).toBeOnTheScreen();
});

test('lists the icon match and the text match of one frame', async () => {
  await openScan({
    async prepareFakes({ frameExtractor, textRecognizer }) {
      frameExtractor.setPngBase64(await renderIconPng('paw'));
      textRecognizer.setLines(['FRAGILE', 'KITCHEN 2']);
    },
  });

  expect(await findButton(/^Dog things.*Icon/)).toBeOnTheScreen();
  expect(await findButton(/^Plates.*Text · 100%/)).toBeOnTheScreen();
});

test('reports a QR label of an unknown box', async () => {
  const { scanQrCode } = await openScan();

  await scanQrCode(createQrPayload('unknown'));

  expect(screen.getByText(UNREGISTERED_TITLE)).toBeOnTheScreen();
});

test('reports an unknown QR label that only the still shows', async () => {
  await openScan({ prepareFakes: ({ qrCodeReader }) => qrCodeReader.setPayloads(['box:unknown']) });

  expect(await screen.findByText(UNREGISTERED_TITLE)).toBeOnTheScreen();
});

test('reports an unknown QR label whose caption matches another box', async () => {
  await openScan({
    prepareFakes({ qrCodeReader, textRecognizer }) {
      qrCodeReader.setPayloads(['box:unknown']);
      textRecognizer.setLines(['Kitchen 3']);
    },
  });

  await findButton(/^Plates/);

  expect(screen.getByText(UNREGISTERED_TITLE)).toBeOnTheScreen();
});

test('ignores a QR code that is not a box label', async () => {
  const { scanQrCode } = await openScan();

  await scanQrCode('https://courier.example/track/1');

  expect(screen.queryByText(UNREGISTERED_TITLE)).toBeNull();
  expect(screen.getByText('Point at a label')).toBeOnTheScreen();
});

test('shows a notice when no box has a label', async () => {
  await openScan({ seed: seedBox });

  expect(await screen.findByText('No labels yet')).toBeOnTheScreen();
});
