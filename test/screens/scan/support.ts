import { act, screen } from '@testing-library/react-native';
import { BUILT_IN_ICONS } from '../../../src/matching/builtInIcons';
import { seedBox } from '../../factories';
import { renderApp } from '../../renderApp';
import { pressControl } from '../../support/controls';

export const PAW_LABEL = { method: 'visual', iconKey: 'paw', visualHash: BUILT_IN_ICONS.paw.hash };

/** Seeds one box for each label method and returns the id of the QR box. */
export async function seedLabelledBoxes(context) {
  await seedBox(context, { name: 'Dog things', label: PAW_LABEL });
  await seedBox(context, { name: 'Plates', label: { method: 'text', text: 'KITCHEN 2' } });
  return seedBox(context, { name: 'Camping gear', label: { method: 'qr' } });
}

export const findButton = (name) => screen.findByRole('button', { name });

/** `prepareFakes` receives the services before the app starts. */
export async function openScan({ seed = seedLabelledBoxes, prepareFakes } = {}) {
  const app = await renderApp({
    async seed(context, services) {
      await prepareFakes?.(services);
      return seed(context);
    },
  });
  await pressControl('tab', 'Scan');
  await findButton('Type the label');

  async function scanQrCode(payload) {
    await screen.findByText('Point at a label');
    await act(async () => app.services.camera.getPreviewProps().onQrCodeScanned(payload));
  }

  return { ...app, scanQrCode };
}
