import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSyncEngine } from '../../../src/sync/syncEngine';
import { seedBox } from '../../factories';
import type { EntitlementScenario } from '../../fakes/billing';
import { renderApp } from '../../renderApp';
import { fillField, pressButtons, pressControl } from '../../support/controls';
import { createTestCloud, EMAIL, type TestCloud } from '../../sync/support/testCloud';
import { createEnabledDevice, runCycles } from '../../sync/support/testDevice';
import { createTestTransport } from '../../sync/support/testTransport';

interface Options {
  entitlement?: EntitlementScenario;
  /** The app's state at launch. */
  session?: 'signedOut' | 'signedIn' | 'syncEnabled';
}

/** Opens Settings in an app whose account has one box, created on `otherDevice`. */
export async function openSettings({
  entitlement = 'lifetime',
  session = 'signedOut',
}: Options = {}) {
  const cloud = createTestCloud();
  const transport = createTestTransport(cloud.fetch);
  const otherDevice = await createEnabledDevice(cloud);
  const boxId = await seedBox(otherDevice, { name: 'Camping gear', description: 'Tent' });
  await runCycles(otherDevice);
  cloud.advanceTime();

  const app = await renderApp({
    entitlement,
    services: { fetch: transport.fetch, getCurrentTime: cloud.getCurrentTime },
    async seed(context, services) {
      if (session === 'signedOut') return;
      const engine = createSyncEngine({
        ...services,
        ...context,
        getPurchaseProof: async () => null,
      });
      await engine.requestSignInCode(EMAIL);
      await engine.verifySignInCode(EMAIL, await cloud.readSignInCode(EMAIL));
      if (session === 'syncEnabled') await engine.enableSync();
      transport.reset();
    },
  });
  await pressControl('tab', 'Settings');

  async function setConnected(isConnected: boolean) {
    transport.isOffline = !isConnected;
    await act(async () => app.services.network.setConnected(isConnected));
  }

  return { ...app, cloud, transport, otherDevice, boxId, setConnected };
}

/** As `openSettings`, after the first cycle of enabled sync. */
export async function openSyncedSettings() {
  const app = await openSettings({ session: 'syncEnabled' });
  await screen.findByText(/^Up to date/);
  return app;
}

export async function toggleSync(isOn: boolean) {
  const toggle = await screen.findByRole('switch', { name: 'Sync' });
  await act(async () => void fireEvent(toggle, 'valueChange', isOn));
}

export async function submitEmail(email = EMAIL) {
  await fillField('Email', email);
  await pressButtons('Send code');
}

export async function submitCode(cloud: TestCloud, email = EMAIL) {
  await screen.findByText('Check your email');
  await fillField('Code', await cloud.readSignInCode(email));
}

export async function signIn(cloud: TestCloud, email = EMAIL) {
  await submitEmail(email);
  await submitCode(cloud, email);
}

export async function openBoxDetail() {
  await pressControl('tab', 'Boxes');
  await pressButtons(/^Camping gear/);
}

/** Edits the box and returns to Settings. */
export async function saveContents(contents: string) {
  await openBoxDetail();
  await pressButtons('Edit');
  await fillField('Contents', contents);
  await pressButtons('Save', 'Back');
  await pressControl('tab', 'Settings');
}
