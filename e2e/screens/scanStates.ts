import { getCandidates, openScan, pickLibraryPhoto, submitTypedLabel } from '../scanning/actions';
import {
  renderMarkerOutline,
  renderQrCode,
  renderText,
  renderTiltedIcon,
} from '../scanning/labelImages';
import { pressButton } from '../support/controls';
import type { ScreenState } from './catalogue';

const parameters = { sample: 'free' } as const;

/** Opens Scan with an image in view, and waits for `expectedText`. */
function scanImage(renderImage: () => Promise<Buffer>, expectedText: string): ScreenState['reach'] {
  return async ({ page, camera }) => {
    await camera.showImage(await renderImage(), { sizePx: 290 });
    await openScan(page);
    await page.getByText(expectedText).waitFor();
  };
}

export const states: ScreenState[] = [
  { name: 'no-labels', reach: scanImage(renderMarkerOutline, 'No labels yet') },
  {
    name: 'no-match',
    parameters,
    reach: scanImage(() => renderText('THIS SIDE\nUP'), 'No match — try Search'),
  },
  {
    name: 'unknown-code',
    parameters,
    reach: scanImage(() => renderQrCode('box:unknown'), 'Label not registered on this device'),
  },
  {
    name: 'candidates',
    parameters: { sample: 'home', entitlement: 'lifetime' },
    reach: scanImage(() => renderTiltedIcon('shirt'), '2 possible boxes'),
  },
  {
    name: 'candidate-longest',
    parameters: { sample: 'longest' },
    async reach({ page, camera }) {
      await camera.showImage(await renderTiltedIcon('gift'));
      await openScan(page);
      await getCandidates(page).waitFor();
    },
  },
  {
    name: 'text-correction',
    parameters,
    async reach(fixtures) {
      await scanImage(() => renderText('BABY THNGS'), '1 possible box')(fixtures);
      await pressButton(fixtures.page, /^Correct the text/);
      await fixtures.page.getByRole('textbox').waitFor();
    },
  },
  {
    name: 'text-without-match',
    parameters,
    async reach({ page }) {
      await openScan(page);
      await submitTypedLabel(page, 'GARDEN 4');
      await page.getByText('No label matches this text').waitFor();
    },
  },
  {
    name: 'photo-without-match',
    parameters,
    async reach({ page }) {
      await openScan(page);
      await pickLibraryPhoto(page, await renderQrCode('parcel 123'));
      await page.getByText('No label matches this photo').waitFor();
    },
  },
  {
    name: 'camera-denied',
    isCameraDenied: true,
    reach: scanImage(renderMarkerOutline, 'Camera access is off'),
  },
  {
    name: 'camera-prompt',
    async reach({ page }) {
      await page.context().clearPermissions();
      await page.evaluate(() => {
        navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
      });
      await openScan(page);
      await page.getByText('Allow the camera').waitFor();
    },
  },
  {
    name: 'camera-failed',
    async reach({ page }) {
      await page.evaluate(() => {
        navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Camera in use'));
      });
      await openScan(page);
      await page.getByText('The camera isn’t responding').waitFor();
    },
  },
];
