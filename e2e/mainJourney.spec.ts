import path from 'node:path';
import { getCandidates, openScan, saveLabel, screenshotQrLabel } from './scanning/actions';
import { openApp, reloadApp } from './support/app';
import { fillField, pressButton } from './support/controls';
import { expect, test } from './support/test';

const PHOTO_PATH = path.join(__dirname, '../dev/samples/photos/tent.jpg');

test('records a box, labels it, and finds it by its QR code after a restart', async ({
  page,
  camera,
}) => {
  await openApp(page);

  await test.step('create a Space and a Location', async () => {
    await pressButton(page, 'Create your first Space');
    await fillField(page, 'Name', 'Maple Street');
    await pressButton(page, 'Save');
    await pressButton(page, 'Add Location');
    await fillField(page, 'Name', 'Garage');
    await pressButton(page, 'Save');
  });

  await test.step('create a box with a photo', async () => {
    await pressButton(page, 'Add Box');
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, 'Library');
    await (await fileChooser).setFiles(PHOTO_PATH);
    await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
    await fillField(page, 'Name', 'Camping gear');
    await fillField(page, 'Shelf', 'Rack B');
    await fillField(page, 'Notes', 'Gas canister is empty.');
    await pressButton(page, 'Save');
  });

  await test.step('point the camera at the QR label that the app draws', async () => {
    await pressButton(page, /Set up label/);
    await camera.showImage(await screenshotQrLabel(page));
    await saveLabel(page);
  });

  await reloadApp(page);
  await openScan(page);

  const candidate = getCandidates(page);
  await expect(candidate).toHaveAccessibleName('Camping gear, Garage › Rack B, QR · 100%');
  await expect(candidate.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await candidate.click();
  await expect(page.getByRole('heading', { name: 'Camping gear' })).toBeVisible();
  await expect(page.getByText('Gas canister is empty.')).toBeVisible();
});
