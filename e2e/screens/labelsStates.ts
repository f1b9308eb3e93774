import type { Page } from '@playwright/test';
import { openShowLabel } from '../scanning/actions';
import { renderMarkerOutline, renderQrCode, renderText } from '../scanning/labelImages';
import { setDevOptions } from '../support/app';
import { pressButton } from '../support/controls';
import type { ScreenState } from './catalogue';

async function openOutlineCamera(page: Page) {
  await openShowLabel(page, 'Cables', 'Outline/Icon');
  await pressButton(page, 'Photograph my own label');
}

async function photographOutline(page: Page) {
  await openOutlineCamera(page);
  await pressButton(page, 'Take photo');
}

/** A state of the free sample that is reached once `expectedText` is on screen. */
function defineState(
  name: string,
  expectedText: string,
  navigate: ScreenState['reach'],
): ScreenState {
  return {
    name,
    parameters: { sample: 'free' },
    async reach(fixtures) {
      await navigate(fixtures);
      await fixtures.page.getByText(expectedText).waitFor();
    },
  };
}

export const states: ScreenState[] = [
  defineState('qr', 'Use this label', ({ page }) => openShowLabel(page, 'Cables')),
  defineState('icon-empty', 'Pick a shape', ({ page }) =>
    openShowLabel(page, 'Cables', 'Outline/Icon'),
  ),
  defineState('icon-duplicate', 'Also on', async ({ page }) => {
    await openShowLabel(page, 'Cables', 'Outline/Icon');
    await page.getByRole('radio', { name: 'Campfire' }).click();
  }),
  defineState('region-preview', 'Is this your label?', async ({ page, camera }) => {
    await camera.showImage(await renderMarkerOutline());
    await photographOutline(page);
  }),
  defineState('stored-photo', 'Scan this shape', async ({ page, camera }) => {
    await camera.showImage(await renderMarkerOutline());
    await photographOutline(page);
    await pressButton(page, 'Use this label');
    await pressButton(page, 'Show Label');
    await page.getByText('Label saved').waitFor({ state: 'hidden' });
  }),
  defineState('refused-no-shape', 'No clear shape found', ({ page }) => photographOutline(page)),
  defineState('refused-qr-code', 'There’s a QR code in the photo', async ({ page, camera }) => {
    await camera.showImage(await renderQrCode('parcel 123'), { sizePx: 240 });
    await photographOutline(page);
  }),
  {
    ...defineState('camera-denied', 'Open Settings', ({ page }) => openOutlineCamera(page)),
    isCameraDenied: true,
  },
  defineState('text-invalid', 'A label needs', async ({ page }) => {
    await openShowLabel(page, 'Cables', 'Text');
    await pressButton(page, 'Use this label');
  }),
  defineState('text-camera', 'Fit the words', async ({ page, camera }) => {
    await camera.showImage(await renderText('KITCHEN 2'), { sizePx: 260 });
    await openShowLabel(page, 'Cables', 'Text');
    await pressButton(page, 'Read with the camera');
  }),
  defineState('text-similar', 'Similar to', async ({ page }) => {
    await openShowLabel(page, 'Cables', 'Text');
    await page.getByRole('textbox').fill('BABY THINGS 2');
  }),
  {
    ...defineState('text-longest', 'current label', ({ page }) =>
      openShowLabel(page, 'Kitchen equipment'),
    ),
    parameters: { sample: 'longest' },
  },
  defineState('replace', 'Replace label', async ({ page }) => {
    await openShowLabel(page, 'Camping gear', 'QR');
    await pressButton(page, 'Use this label');
  }),
  defineState('save-failed', 'Couldn’t save', async ({ page }) => {
    await openShowLabel(page, 'Cables');
    await setDevOptions(page, { storage: 'full' });
    await pressButton(page, 'Use this label');
  }),
];
