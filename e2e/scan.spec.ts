import type { Page } from '@playwright/test';
import {
  getCandidates,
  openScan,
  openShowLabel,
  pickLibraryPhoto,
  screenshotQrLabel,
} from './scanning/actions';
import { renderQrCode, renderText, renderTiltedIcon, stackImages } from './scanning/labelImages';
import { openApp } from './support/app';
import { pressButton } from './support/controls';
import { expect, test } from './support/test';

async function getSampleQrLabel(page: Page) {
  await openShowLabel(page, 'Christmas lights');
  const qrLabel = await screenshotQrLabel(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  return qrLabel;
}

test.beforeEach(({ page }) => openApp(page, { sample: 'free' }));

test('lists a QR code before the text of another box in the same frame', async ({
  page,
  camera,
}) => {
  await camera.showImage(
    await stackImages(await getSampleQrLabel(page), await renderText('BABY THINGS')),
  );

  await openScan(page);

  await expect(getCandidates(page)).toHaveText([
    /Christmas lights.*QR · 100%/,
    /Baby keepsakes.*Text · \d+%/,
  ]);
});

test('scans by all three methods with the network off', async ({ page, camera }) => {
  const labels = [
    { boxName: 'Christmas lights', image: await getSampleQrLabel(page) },
    { boxName: 'Camping gear', image: await renderTiltedIcon('bonfire') },
    { boxName: 'Baby keepsakes', image: await renderText('BABY THINGS') },
  ];
  // The preview downloads its two recognisers on first use; a phone has them installed.
  await camera.showImage(await stackImages(labels[0].image, labels[2].image));
  await openScan(page);
  await expect(getCandidates(page)).toHaveCount(2);

  await page.context().setOffline(true);

  for (const { boxName, image } of labels) {
    await camera.showImage(image);
    // The camera delivers a few more frames of the previous image.
    await expect(async () => {
      await pressButton(page, 'Scan again');
      await expect(getCandidates(page)).toHaveText([new RegExp(boxName)], { timeout: 3000 });
    }).toPass();
  }
});

test('reports a QR label of an unknown box', async ({ page, camera }) => {
  await camera.showImage(await renderQrCode('box:7f3c0000-0000-4000-8000-000000000000'));

  await openScan(page);

  await expect(page.getByText('Label not registered on this device')).toBeVisible();
});

test.describe('with the camera denied', () => {
  test.use({ permissions: [] });

  test('explains and offers Open Settings', async ({ page }) => {
    await openScan(page);

    await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  });

  test('finds a box from a library photo of its QR label', async ({ page }) => {
    const qrLabel = await getSampleQrLabel(page);
    await openScan(page);
    await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();

    await pickLibraryPhoto(page, qrLabel);

    await expect(getCandidates(page)).toHaveText([/Christmas lights/]);
  });
});
